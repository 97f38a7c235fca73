import { PRODUCTS, type Plan, type ProductId } from '@sayline/contracts';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { purchases } from '../database/schema/billing';

export interface Entitlement {
  plan: Plan;
  productId: ProductId | null;
  expiresAt: Date | null;
}

/** The plan in force now. */
export async function getEntitlement(database: Queryable, userId: string): Promise<Entitlement> {
  const [purchase] = await database
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), gt(purchases.expiresAt, sql`now()`)))
    .orderBy(desc(purchases.expiresAt));
  if (!purchase) {
    return { plan: 'free', productId: null, expiresAt: null };
  }
  const { productId, expiresAt } = purchase;
  return { plan: PRODUCTS[productId].plan, productId, expiresAt };
}

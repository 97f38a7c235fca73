import { PRODUCTS, type Plan, type ProductId } from '@sayline/contracts';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { purchases, type PurchaseRow } from '../database/schema/billing';
import type { TeamRow } from '../database/schema/teams';
import { findMembership, type Membership } from '../teams/membership';

export interface Entitlement {
  plan: Plan;
  expiresAt: Date | null;
  /** The subscription that the user pays for, which a member's seat can outrank. */
  productId: ProductId | null;
  /** Also set after the team's plan has expired. */
  membership: Membership | undefined;
}

function isTeamsPurchase(purchase: PurchaseRow): boolean {
  return PRODUCTS[purchase.productId].plan === 'teams';
}

const selectActivePurchases = definePreparedQuery('select_active_purchases', database =>
  database
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.userId, sql.placeholder('userId')),
        gt(purchases.expiresAt, sql.placeholder('now')),
      ),
    )
    .orderBy(desc(purchases.expiresAt)),
);

/** The latest expiry comes first. */
function listActivePurchases(database: Queryable, userId: string): Promise<PurchaseRow[]> {
  return selectActivePurchases(database, { userId, now: new Date() });
}

async function findTeamPurchase(
  database: Queryable,
  team: TeamRow,
): Promise<PurchaseRow | undefined> {
  return (await listActivePurchases(database, team.ownerId)).find(isTeamsPurchase);
}

export async function isTeamActive(database: Queryable, team: TeamRow): Promise<boolean> {
  return (await findTeamPurchase(database, team)) !== undefined;
}

/** The plan in force now. */
export async function getEntitlement(database: Queryable, userId: string): Promise<Entitlement> {
  const membership = await findMembership(database, userId);
  const ownPurchases = await listActivePurchases(database, userId);
  const ownPurchase = ownPurchases.find(isTeamsPurchase) ?? ownPurchases[0];
  const teamPurchase = membership && (await findTeamPurchase(database, membership.team));
  const purchase = teamPurchase ?? ownPurchase;
  return {
    plan: purchase ? PRODUCTS[purchase.productId].plan : 'free',
    expiresAt: purchase?.expiresAt ?? null,
    productId: ownPurchase?.productId ?? null,
    membership,
  };
}

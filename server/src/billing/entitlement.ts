import { PRODUCTS, type Plan, type ProductId } from '@sayline/contracts';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { users } from '../database/schema/accounts';
import { purchases, type PurchaseRow } from '../database/schema/billing';
import { teams, teamSeats, type TeamRow } from '../database/schema/teams';
import type { Membership } from '../teams/membership';

export interface Entitlement {
  plan: Plan;
  expiresAt: Date | null;
  /** The subscription that the user pays for, which a member's seat can outrank. */
  productId: ProductId | null;
  /** Also set after the team's plan has expired. */
  membership: Membership | undefined;
}

type ActivePurchase = Pick<PurchaseRow, 'userId' | 'productId' | 'expiresAt'>;

function isTeamsPurchase(purchase: ActivePurchase): boolean {
  return PRODUCTS[purchase.productId].plan === 'teams';
}

/** The user's seat, with each active purchase of the user or the team's owner, latest expiry first. */
const selectEntitlementRows = definePreparedQuery('select_entitlement_rows', database => {
  const { userId, productId, expiresAt } = purchases;
  return database
    .select({ team: teams, seatId: teamSeats.id, purchase: { userId, productId, expiresAt } })
    .from(users)
    .leftJoin(teamSeats, eq(teamSeats.userId, users.id))
    .leftJoin(teams, eq(teams.id, teamSeats.teamId))
    .leftJoin(
      purchases,
      and(
        sql`${userId} = any(array[${users.id}, ${teams.ownerId}])`,
        gt(expiresAt, sql.placeholder('now')),
      ),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .orderBy(desc(expiresAt));
});

type EntitlementRow = Awaited<ReturnType<typeof selectEntitlementRows>>[number];

function listPurchases(rows: EntitlementRow[], buyerId: string): ActivePurchase[] {
  return rows.flatMap(row => (row.purchase?.userId === buyerId ? [row.purchase] : []));
}

function findTeamPurchase(rows: EntitlementRow[], team: TeamRow): ActivePurchase | undefined {
  return listPurchases(rows, team.ownerId).find(isTeamsPurchase);
}

export async function isTeamActive(database: Queryable, team: TeamRow): Promise<boolean> {
  const rows = await selectEntitlementRows(database, { userId: team.ownerId, now: new Date() });
  return findTeamPurchase(rows, team) !== undefined;
}

/** The plan in force now. */
export async function getEntitlement(database: Queryable, userId: string): Promise<Entitlement> {
  const rows = await selectEntitlementRows(database, { userId, now: new Date() });
  const { team, seatId } = rows[0] ?? {};
  const ownPurchases = listPurchases(rows, userId);
  const ownPurchase = ownPurchases.find(isTeamsPurchase) ?? ownPurchases[0];
  const teamPurchase = team && findTeamPurchase(rows, team);
  const purchase = teamPurchase ?? ownPurchase;
  return {
    plan: purchase ? PRODUCTS[purchase.productId].plan : 'free',
    expiresAt: purchase?.expiresAt ?? null,
    productId: ownPurchase?.productId ?? null,
    membership: team && seatId ? { team, seatId } : undefined,
  };
}

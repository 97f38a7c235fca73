import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Entitlement } from '../billing/entitlement';
import { getFirstRow, type Queryable, type Transaction } from '../database/database';
import { teamSeats } from '../database/schema/teams';
import { deletedMemberUsage, usageEntries } from '../database/schema/usage';

export const CURRENT_MONTH = sql`date_trunc('month', now() at time zone 'UTC')::date`;

export function getNextMonthStart(): Date {
  const now = new Date();
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}

/** The seat that pays for the user's transcriptions, or null outside an active team. */
export function getPayingSeatId({ plan, membership }: Entitlement): string | null {
  return plan === 'teams' && membership ? membership.seatId : null;
}

export async function sumEntrySeconds(
  database: Queryable,
  condition: SQL | undefined,
): Promise<number> {
  const rows = await database
    .select({ seconds: sql<number>`coalesce(sum(${usageEntries.seconds}), 0)::int` })
    .from(usageEntries)
    .where(condition);
  return getFirstRow(rows).seconds;
}

/** This month's seconds of everyone who has held the seat. */
export async function getSeatUsedSeconds(database: Queryable, seatId: string): Promise<number> {
  const entrySeconds = await sumEntrySeconds(
    database,
    and(eq(usageEntries.seatId, seatId), eq(usageEntries.month, CURRENT_MONTH)),
  );
  const [deleted] = await database
    .select()
    .from(deletedMemberUsage)
    .where(and(eq(deletedMemberUsage.seatId, seatId), eq(deletedMemberUsage.month, CURRENT_MONTH)));
  return entrySeconds + (deleted?.seconds ?? 0);
}

/**
 * This month's seconds that count against the plan: a seat's for Teams, the user's own outside any
 * seat for Solo, and all of the user's for the free plan.
 */
export function getUsedSeconds(
  database: Queryable,
  userId: string,
  entitlement: Entitlement,
): Promise<number> {
  const seatId = getPayingSeatId(entitlement);
  if (seatId) {
    return getSeatUsedSeconds(database, seatId);
  }
  return sumEntrySeconds(
    database,
    and(
      eq(usageEntries.userId, userId),
      eq(usageEntries.month, CURRENT_MONTH),
      entitlement.plan === 'solo' ? isNull(usageEntries.seatId) : undefined,
    ),
  );
}

/** Call before deleting a user, whose entries would otherwise return their seconds to the seats. */
export async function preserveSeatUsage(transaction: Transaction, userId: string): Promise<void> {
  const seatTotals = transaction
    .select({
      seatId: teamSeats.id,
      month: usageEntries.month,
      seconds: sql<number>`sum(${usageEntries.seconds})`.as('seconds'),
    })
    .from(usageEntries)
    .innerJoin(teamSeats, eq(teamSeats.id, usageEntries.seatId))
    .where(and(eq(usageEntries.userId, userId), eq(usageEntries.month, CURRENT_MONTH)))
    .groupBy(teamSeats.id, usageEntries.month);
  await transaction
    .insert(deletedMemberUsage)
    .select(seatTotals)
    .onConflictDoUpdate({
      target: [deletedMemberUsage.seatId, deletedMemberUsage.month],
      set: { seconds: sql`${deletedMemberUsage.seconds} + excluded.seconds` },
    });
}

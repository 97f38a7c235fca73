import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Entitlement } from '../billing/entitlement';
import { getFirstRow, type Queryable, type Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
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

/** Prepares the sum of the seconds in the ledger entries that match `condition`. */
export function defineSecondsSum(
  name: string,
  condition: SQL | undefined,
): (database: Queryable, placeholderValues: Record<string, string>) => Promise<number> {
  const selectSum = definePreparedQuery(name, database =>
    database
      .select({ seconds: sql<number>`coalesce(sum(${usageEntries.seconds}), 0)::int` })
      .from(usageEntries)
      .where(condition),
  );
  return async (database, values) => getFirstRow(await selectSum(database, values)).seconds;
}

const IS_OF_CURRENT_MONTH = eq(usageEntries.month, CURRENT_MONTH);
const IS_OF_USER = eq(usageEntries.userId, sql.placeholder('userId'));

const sumUserSeconds = defineSecondsSum('sum_user_seconds', and(IS_OF_USER, IS_OF_CURRENT_MONTH));
const sumSeatlessSeconds = defineSecondsSum(
  'sum_seatless_seconds',
  and(IS_OF_USER, IS_OF_CURRENT_MONTH, isNull(usageEntries.seatId)),
);
const sumSeatSeconds = defineSecondsSum(
  'sum_seat_seconds',
  and(eq(usageEntries.seatId, sql.placeholder('seatId')), IS_OF_CURRENT_MONTH),
);

/** This month's seconds of everyone who has held the seat. */
export async function getSeatUsedSeconds(database: Queryable, seatId: string): Promise<number> {
  const entrySeconds = await sumSeatSeconds(database, { seatId });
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
  const sumSeconds = entitlement.plan === 'solo' ? sumSeatlessSeconds : sumUserSeconds;
  return sumSeconds(database, { userId });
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
    .where(and(eq(usageEntries.userId, userId), IS_OF_CURRENT_MONTH))
    .groupBy(teamSeats.id, usageEntries.month);
  await transaction
    .insert(deletedMemberUsage)
    .select(seatTotals)
    .onConflictDoUpdate({
      target: [deletedMemberUsage.seatId, deletedMemberUsage.month],
      set: { seconds: sql`${deletedMemberUsage.seconds} + excluded.seconds` },
    });
}

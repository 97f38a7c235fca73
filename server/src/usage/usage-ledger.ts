import { MONTHLY_LIMIT_MINUTES } from '@sayline/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/users';
import { getEntitlement } from '../billing/entitlement';
import { getFirstRow, type Queryable, type Transaction } from '../database/database';
import { usageEntries } from '../database/schema/usage';

const CURRENT_MONTH = sql`date_trunc('month', now() at time zone 'UTC')::date`;

export interface UsageCharge {
  userId: string;
  noteId: string;
  /** Identifies the charge within the note, so that a retry is not charged again. */
  chargeKey: string;
  seconds: number;
}

function matchCharge(noteId: string, chargeKey: string): SQL | undefined {
  return and(eq(usageEntries.noteId, noteId), eq(usageEntries.chargeKey, chargeKey));
}

export function getNextMonthStart(): Date {
  const now = new Date();
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}

export async function getUsedSeconds(database: Queryable, userId: string): Promise<number> {
  const rows = await database
    .select({ seconds: sql<number>`coalesce(sum(${usageEntries.seconds}), 0)::int` })
    .from(usageEntries)
    .where(and(eq(usageEntries.userId, userId), eq(usageEntries.month, CURRENT_MONTH)));
  return getFirstRow(rows).seconds;
}

export async function getRemainingSeconds(database: Queryable, userId: string): Promise<number> {
  const { plan } = await getEntitlement(database, userId);
  return Math.max(0, MONTHLY_LIMIT_MINUTES[plan] * 60 - (await getUsedSeconds(database, userId)));
}

/** Returns false, and charges nothing, when the charge is new and exceeds the remaining time. */
export async function chargeUsage(transaction: Transaction, charge: UsageCharge): Promise<boolean> {
  await lockUser(transaction, charge.userId);
  if (await transaction.$count(usageEntries, matchCharge(charge.noteId, charge.chargeKey))) {
    return true;
  }
  if (charge.seconds > (await getRemainingSeconds(transaction, charge.userId))) {
    return false;
  }
  await transaction.insert(usageEntries).values({ ...charge, month: CURRENT_MONTH });
  return true;
}

/** Replaces the seconds of an existing charge, without checking the limit. */
export async function settleUsage(
  transaction: Transaction,
  { noteId, chargeKey, seconds }: Omit<UsageCharge, 'userId'>,
): Promise<void> {
  await transaction.update(usageEntries).set({ seconds }).where(matchCharge(noteId, chargeKey));
}

/** Removes the note's charges whose key starts with `chargeKeyPrefix`. */
export async function refundUsage(
  transaction: Transaction,
  noteId: string,
  chargeKeyPrefix: string,
): Promise<void> {
  await transaction
    .delete(usageEntries)
    .where(
      and(
        eq(usageEntries.noteId, noteId),
        sql`starts_with(${usageEntries.chargeKey}, ${chargeKeyPrefix})`,
      ),
    );
}

/** The seconds already charged for the note under keys that start with `chargeKeyPrefix`. */
export async function getChargedSeconds(
  database: Queryable,
  noteId: string,
  chargeKeyPrefix: string,
): Promise<number> {
  const rows = await database
    .select({ seconds: sql<number>`coalesce(sum(${usageEntries.seconds}), 0)::int` })
    .from(usageEntries)
    .where(
      and(
        eq(usageEntries.noteId, noteId),
        sql`starts_with(${usageEntries.chargeKey}, ${chargeKeyPrefix})`,
      ),
    );
  return getFirstRow(rows).seconds;
}

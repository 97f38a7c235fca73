import { MONTHLY_LIMIT_MINUTES } from '@sayline/contracts';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/users';
import { getEntitlement, type Entitlement } from '../billing/entitlement';
import type { Queryable, Transaction } from '../database/database';
import { usageEntries } from '../database/schema/usage';
import { CURRENT_MONTH, defineSecondsSum, getPayingSeatId, getUsedSeconds } from './monthly-usage';

interface UsageCharge {
  userId: string;
  noteId: string;
  /** Identifies the charge within the note, so that a retry is not charged again. */
  chargeKey: string;
  seconds: number;
}

type Parameter = string | Placeholder;

function matchCharge(noteId: Parameter, chargeKey: Parameter): SQL | undefined {
  return and(eq(usageEntries.noteId, noteId), eq(usageEntries.chargeKey, chargeKey));
}

function matchChargePrefix(noteId: Parameter, chargeKeyPrefix: Parameter): SQL | undefined {
  return and(
    eq(usageEntries.noteId, noteId),
    sql`starts_with(${usageEntries.chargeKey}, ${chargeKeyPrefix})`,
  );
}

const sumChargeSeconds = defineSecondsSum(
  'sum_charge_seconds',
  matchCharge(sql.placeholder('noteId'), sql.placeholder('chargeKey')),
);
const sumPrefixSeconds = defineSecondsSum(
  'sum_prefix_seconds',
  matchChargePrefix(sql.placeholder('noteId'), sql.placeholder('chargeKeyPrefix')),
);

async function getRemainingPlanSeconds(
  database: Queryable,
  userId: string,
  entitlement: Entitlement,
): Promise<number> {
  const usedSeconds = await getUsedSeconds(database, userId, entitlement);
  return Math.max(0, MONTHLY_LIMIT_MINUTES[entitlement.plan] * 60 - usedSeconds);
}

export async function getRemainingSeconds(database: Queryable, userId: string): Promise<number> {
  return getRemainingPlanSeconds(database, userId, await getEntitlement(database, userId));
}

/**
 * Sets the seconds of the charge, which keeps the month and seat that it was first made in.
 * Returns false, and writes nothing, when the increase exceeds the remaining time.
 */
export async function chargeUsage(transaction: Transaction, charge: UsageCharge): Promise<boolean> {
  const { userId, noteId, chargeKey, seconds } = charge;
  await lockUser(transaction, userId);
  const entitlement = await getEntitlement(transaction, userId);
  const addedSeconds = seconds - (await sumChargeSeconds(transaction, { noteId, chargeKey }));
  if (addedSeconds > (await getRemainingPlanSeconds(transaction, userId, entitlement))) {
    return false;
  }
  await transaction
    .insert(usageEntries)
    .values({ ...charge, seatId: getPayingSeatId(entitlement), month: CURRENT_MONTH })
    .onConflictDoUpdate({
      target: [usageEntries.noteId, usageEntries.chargeKey],
      set: { seconds },
    });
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
  await transaction.delete(usageEntries).where(matchChargePrefix(noteId, chargeKeyPrefix));
}

/** The seconds already charged for the note under keys that start with `chargeKeyPrefix`. */
export function getChargedSeconds(
  database: Queryable,
  noteId: string,
  chargeKeyPrefix: string,
): Promise<number> {
  return sumPrefixSeconds(database, { noteId, chargeKeyPrefix });
}

import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../database/database';
import { users, type UserRow } from '../database/schema/accounts';
import { syncCounters } from '../database/schema/sync';
import { ApiError } from '../http/api-error';
import type { Identity } from './id-token-verifier';

/** Creates the user, or updates the email and name of the one with this Google subject. */
export async function upsertUser(transaction: Transaction, identity: Identity): Promise<UserRow> {
  const { subject, email, displayName } = identity;
  const user = getFirstRow(
    await transaction
      .insert(users)
      .values({ googleSubject: subject, email, displayName })
      .onConflictDoUpdate({ target: users.googleSubject, set: { email, displayName } })
      .returning(),
  );
  await transaction.insert(syncCounters).values({ userId: user.id }).onConflictDoNothing();
  return user;
}

/** Serializes the transactions that check a per-user limit or uniqueness rule. */
export async function lockUserIfExists(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

/** Like `lockUserIfExists`, but throws `unauthenticated` when the account was deleted. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUserIfExists(transaction, userId);
  if (!user) {
    throw new ApiError('unauthenticated', 'The account was deleted');
  }
  return user;
}

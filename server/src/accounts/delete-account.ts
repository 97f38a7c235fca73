import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../database/database';
import { users } from '../database/schema/accounts';
import { notes } from '../database/schema/notes';
import { invitations } from '../database/schema/teams';
import type { RouteHandler } from '../http/route-handler';
import { enqueueJob, MAX_JOB_ATTEMPTS, type Job } from '../jobs/job';
import { enqueueNoteObjectDeletion } from '../notes/note-objects';
import { leaveTeam } from '../teams/leave-team';
import { findMembership } from '../teams/membership';
import { preserveSeatUsage } from '../usage/monthly-usage';

const NOTES_PER_JOB = 500;

/** Keeps the request short for an account with many notes. */
export const deleteAccountObjectsJob: Job<{ noteIds: string[] }> = {
  name: 'delete_account_objects',
  pool: 'general',
  maxAttempts: MAX_JOB_ATTEMPTS,
  async run({ database }, { noteIds }) {
    for (const noteId of noteIds) {
      await enqueueNoteObjectDeletion(database, noteId);
    }
  },
};

async function deleteOwnedNotes(transaction: Transaction, userId: string): Promise<void> {
  const deletedRows = await transaction
    .delete(notes)
    .where(eq(notes.ownerId, userId))
    .returning({ id: notes.id });
  for (let offset = 0; offset < deletedRows.length; offset += NOTES_PER_JOB) {
    const noteIds = deletedRows.slice(offset, offset + NOTES_PER_JOB).map(note => note.id);
    await enqueueJob(transaction, deleteAccountObjectsJob, { noteIds });
  }
}

/** Foreign keys delete every row that is not named here. */
export const deleteAccount: RouteHandler<'deleteAccount'> = ({ database }, { user }) =>
  runTransaction(database, async transaction => {
    const isUser = eq(users.id, user.id);
    await transaction
      .select({ id: notes.id })
      .from(notes)
      .where(eq(notes.ownerId, user.id))
      .for('update');
    // Stronger than lockUser: it also blocks the insertion of a note, whose objects would be missed.
    await transaction.select({ id: users.id }).from(users).where(isUser).for('update');

    const membership = await findMembership(transaction, user.id);
    if (membership) {
      await leaveTeam(transaction, membership.team, user.id);
    }
    await preserveSeatUsage(transaction, user.id);
    await deleteOwnedNotes(transaction, user.id);
    await transaction.delete(invitations).where(eq(invitations.email, user.email));
    await transaction.delete(users).where(isUser);
  });

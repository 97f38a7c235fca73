import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { notes } from '../database/schema/notes';
import { teams, teamSeats, type TeamRow } from '../database/schema/teams';
import { describeEntity, recordAccessLost, recordChanges } from '../sync/record-changes';
import { listMemberIds, listTeamNoteIds, lockTeam } from './membership';

/** Makes the matching notes private again, and removes them from the other members' phones. */
async function withdrawNotes(
  transaction: Transaction,
  condition: SQL | undefined,
  memberIds: string[],
): Promise<void> {
  const withdrawnNotes = await transaction
    .update(notes)
    .set({ teamId: null, updatedAt: new Date() })
    .where(condition)
    .returning({ id: notes.id, ownerId: notes.ownerId });
  for (const memberId of memberIds) {
    const ownNoteEntities = withdrawnNotes
      .filter(note => note.ownerId === memberId)
      .map(note => describeEntity('note', note.id));
    const otherNoteIds = withdrawnNotes
      .filter(note => note.ownerId !== memberId)
      .map(note => note.id);
    await recordChanges(transaction, [memberId], ownNoteEntities);
    await recordAccessLost(transaction, [memberId], otherNoteIds);
  }
}

async function releaseSeat(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<void> {
  await transaction.update(teamSeats).set({ userId: null }).where(eq(teamSeats.userId, userId));
  await recordAccessLost(transaction, [userId], await listTeamNoteIds(transaction, teamId));
}

/**
 * Takes the user and their notes out of the team; the owner's leaving dissolves it. Does nothing
 * for a user who is not a member.
 */
export async function leaveTeam(
  transaction: Transaction,
  team: TeamRow,
  userId: string,
): Promise<void> {
  const isOwner = team.ownerId === userId;
  const isWithdrawn = and(
    eq(notes.teamId, team.id),
    isOwner ? undefined : eq(notes.ownerId, userId),
  );
  // Notes are locked before their team, as in every transaction that changes a note.
  await transaction.select({ id: notes.id }).from(notes).where(isWithdrawn).for('no key update');
  await lockTeam(transaction, team.id, 'update');
  const memberIds = await listMemberIds(transaction, team.id);
  if (!memberIds.includes(userId)) {
    return;
  }
  await withdrawNotes(transaction, isWithdrawn, memberIds.sort());
  if (isOwner) {
    await transaction.delete(teams).where(eq(teams.id, team.id));
  } else {
    await releaseSeat(transaction, team.id, userId);
  }
}

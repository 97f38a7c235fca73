import { runTransaction, type Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RouteHandler } from '../http/route-handler';
import { lockNote } from '../notes/note-access';
import { getNoteForReader } from '../notes/note-view';
import { updateNote } from '../notes/update-note';
import { listNoteReaderIds, recordAccessGained, recordAccessLost } from '../sync/record-changes';
import { assertTeamActive, lockTeamOfMember } from './team-access';

async function listTeammateIds(transaction: Transaction, note: NoteRow): Promise<string[]> {
  return (await listNoteReaderIds(transaction, note)).filter(id => id !== note.ownerId);
}

async function moveIntoTeam(transaction: Transaction, note: NoteRow): Promise<void> {
  const team = await lockTeamOfMember(transaction, note.ownerId, 'share');
  await assertTeamActive(transaction, team);
  const movedNote = await updateNote(transaction, note.id, { teamId: team.id });
  await recordAccessGained(transaction, await listTeammateIds(transaction, movedNote), [note.id]);
}

/** Needs no active plan: an owner can always make a note private again. */
async function moveOutOfTeam(transaction: Transaction, note: NoteRow): Promise<void> {
  await recordAccessLost(transaction, await listTeammateIds(transaction, note), [note.id]);
  await updateNote(transaction, note.id, { teamId: null });
}

export const setNoteTeam: RouteHandler<'setNoteTeam'> = async (context, { user, params, body }) => {
  await runTransaction(context.database, async transaction => {
    const note = await lockNote(transaction, params.noteId);
    const isInTeam = note.teamId !== null;
    if (body.isInTeam !== isInTeam) {
      await (body.isInTeam ? moveIntoTeam : moveOutOfTeam)(transaction, note);
    }
  });
  return { note: await getNoteForReader(context, user.id, params.noteId) };
};

import type { SyncChange } from '@sayline/contracts';
import type { Transaction } from '../database/local-database';
import { applyServerDeletion, type NoteFiles } from '../database/remove-note';
import { removeAnswer, saveServerAnswer } from '../database/tables/answers';
import { getNoteRow, saveServerNote } from '../database/tables/notes';
import { listDeletedNoteIds } from '../database/tables/outbox';
import { saveServerSegmentPage } from '../database/tables/segments';
import { rebuildTags, saveServerTag } from '../database/tables/tags';
import { removeTranslation, saveServerTranslation } from '../database/tables/translations';

function getNoteId(change: SyncChange): string | undefined {
  switch (change.type) {
    case 'note':
      return change.note.id;
    case 'segment_page':
      return change.noteId;
    case 'translation':
      return change.translation.noteId;
    case 'answer':
      return change.answer.noteId;
    default:
      return undefined;
  }
}

async function applyChange(tx: Transaction, files: NoteFiles, change: SyncChange): Promise<void> {
  switch (change.type) {
    case 'note':
      return saveServerNote(tx, change.note);
    case 'note_removed': {
      const row = await getNoteRow(tx.db, change.id);
      // The audio of a note that the server has not acknowledged exists only on this phone.
      return row?.isOnServer === false ? undefined : applyServerDeletion(tx, files, change.id);
    }
    case 'segment_page':
      return saveServerSegmentPage(tx, change);
    case 'translation':
      return saveServerTranslation(tx, change.translation);
    case 'translation_removed':
      return removeTranslation(tx, change.id);
    case 'answer':
      return saveServerAnswer(tx, change.answer);
    case 'answer_removed':
      return removeAnswer(tx, change.id);
    case 'tag':
      return saveServerTag(tx, { id: change.tag.id, name: change.tag.name, mergedIntoId: null });
    case 'tag_removed':
      return saveServerTag(tx, { id: change.id, name: null, mergedIntoId: change.mergedIntoId });
  }
}

function isTagChange(change: SyncChange): boolean {
  return change.type === 'tag' || change.type === 'tag_removed';
}

/** Stores the server's state. Pending local changes stay applied on top of it. */
export async function applyChanges(
  tx: Transaction,
  files: NoteFiles,
  changes: readonly SyncChange[],
): Promise<void> {
  const deletedNoteIds = await listDeletedNoteIds(tx.db);
  for (const change of changes) {
    const noteId = getNoteId(change);
    if (!noteId || !deletedNoteIds.has(noteId)) {
      await applyChange(tx, files, change);
    }
  }
  if (changes.some(isTagChange)) {
    await rebuildTags(tx);
  }
}

import { SEGMENT_PAGE_SIZE, type SyncChange } from '@sayline/contracts';
import { loadAnswerChanges } from '../answers/answer-view';
import type { ServerContext } from '../context';
import type { SyncChangeRow, SyncEntityType } from '../database/schema/sync';
import { listNotesForReader } from '../notes/note-view';
import { listSegments } from '../notes/segments';
import { loadTagChanges } from '../tags/tag-changes';
import { loadTranslationChanges } from '../translations/translation-view';

/** Returns the current state of the entities that `rows` name, as `userId` may see it. */
type ChangeLoader = (
  context: ServerContext,
  userId: string,
  rows: SyncChangeRow[],
) => Promise<SyncChange[]>;

function getEntityIds(rows: SyncChangeRow[]): string[] {
  return rows.map(row => row.entityId);
}

const loadNoteChanges: ChangeLoader = async (context, userId, rows) => {
  const readableNotes = await listNotesForReader(context, userId, getEntityIds(rows));
  const notesById = new Map(readableNotes.map(note => [note.id, note]));
  return getEntityIds(rows).map(id => {
    const note = notesById.get(id);
    return note ? { type: 'note', note } : { type: 'note_removed', id };
  });
};

const loadSegmentPageChanges: ChangeLoader = async ({ database }, _userId, rows) => {
  const changes: SyncChange[] = [];
  for (const { entityId: noteId, pageIndex } of rows) {
    const start = pageIndex * SEGMENT_PAGE_SIZE;
    const segments = await listSegments(database, noteId, {
      start,
      end: start + SEGMENT_PAGE_SIZE,
    });
    changes.push({ type: 'segment_page', noteId, pageIndex, segments });
  }
  return changes;
};

/**
 * Losing access to a note deletes the user's change rows for its contents, so only the note itself
 * needs an access check. Notes come last, so that a removal also covers contents in the same page.
 */
const CHANGE_LOADERS: [SyncEntityType, ChangeLoader][] = [
  ['tag', ({ database }, _userId, rows) => loadTagChanges(database, getEntityIds(rows))],
  ['segment_page', loadSegmentPageChanges],
  [
    'translation',
    ({ database }, _userId, rows) => loadTranslationChanges(database, getEntityIds(rows)),
  ],
  ['answer', ({ database }, _userId, rows) => loadAnswerChanges(database, getEntityIds(rows))],
  ['note', loadNoteChanges],
];

export async function loadChanges(
  context: ServerContext,
  userId: string,
  rows: SyncChangeRow[],
): Promise<SyncChange[]> {
  const changes: SyncChange[] = [];
  for (const [entityType, loadTypeChanges] of CHANGE_LOADERS) {
    const typeRows = rows.filter(row => row.entityType === entityType);
    if (typeRows.length > 0) {
      changes.push(...(await loadTypeChanges(context, userId, typeRows)));
    }
  }
  return changes;
}

import type { Note } from '@sayline/contracts';
import type { RouteRequest } from '../api/api-client';

type OutboxRouteName =
  | 'createNote'
  | 'updateNote'
  | 'deleteNote'
  | 'correctSegment'
  | 'createBookmark'
  | 'deleteBookmark'
  | 'createTag'
  | 'renameTag'
  | 'deleteTag'
  | 'setNoteTag'
  | 'updateSettings'
  | 'setAnswerPointChecked'
  | 'deleteAnswer';

/** An edit, stored as the idempotent request that delivers it. `type` names the route. */
export type OutboxChange = {
  [Name in OutboxRouteName]: { type: Name } & RouteRequest<Name>;
}[OutboxRouteName];

export function getChangeNoteId(change: OutboxChange): string | null {
  return 'params' in change && 'noteId' in change.params ? change.params.noteId : null;
}

/** With `durationSec`, the server refuses a note over the limit before its audio is uploaded. */
export function buildCreateNoteChange(note: Note, durationSec?: number): OutboxChange {
  const { title, source, mode, languageRequested, createdAt } = note;
  return {
    type: 'createNote',
    params: { noteId: note.id },
    body: { title, source, mode, languageRequested, createdAt, durationSec },
  };
}

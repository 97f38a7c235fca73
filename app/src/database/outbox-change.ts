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

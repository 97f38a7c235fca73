import type { Note, RouteOutput, routes } from '@sayline/contracts';
import type { TestUser } from '@sayline/dev/testing/server/test-user';

/** What the server has of `user`'s notes. */
export async function getServerNotes(user: TestUser): Promise<Note[]> {
  const { changes } = await user.call('getChanges', { query: {} });
  return changes.flatMap(change => (change.type === 'note' ? [change.note] : []));
}

/** The user's only note, with its segments and transcript. */
export async function getOnlyServerNote(
  user: TestUser,
): Promise<RouteOutput<typeof routes.getNote, 'response'>> {
  const [note, ...otherNotes] = await getServerNotes(user);
  if (!note || otherNotes.length > 0) {
    throw new Error(`Expected one note on the server, found ${note ? otherNotes.length + 1 : 0}`);
  }
  return user.call('getNote', { params: { noteId: note.id } });
}

import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function createBookmark() {
  const user = await server.signIn();
  const params = { noteId: await user.createNote(), bookmarkId: randomUUID() };
  await user.call('createBookmark', { params, body: { positionMs: 1500 } });
  const readBookmarks = async () => (await user.call('getNote', { params })).note.bookmarks;
  return { user, params, readBookmarks };
}

it('stores a repeated bookmark once', async () => {
  const { user, params, readBookmarks } = await createBookmark();

  await user.call('createBookmark', { params, body: { positionMs: 1500 } });

  expect(await readBookmarks()).toEqual([{ id: params.bookmarkId, positionMs: 1500 }]);
});

it('does not restore a deleted bookmark when its create is repeated', async () => {
  const { user, params, readBookmarks } = await createBookmark();
  await user.call('deleteBookmark', { params });

  await user.call('createBookmark', { params, body: { positionMs: 1500 } });

  expect(await readBookmarks()).toEqual([]);
});

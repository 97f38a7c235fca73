import { readFile } from 'node:fs/promises';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { expect, it } from 'vitest';

const server = await setUpTestServer();
const { database } = server.context;
const script = await readFile(new URL('after-restore.sql', import.meta.url), 'utf8');

async function listChangedNoteIds(user, cursor) {
  const { changes } = await user.call('getChanges', { query: { cursor } });
  return changes.map(change => change.note.id);
}

it('sends the restored notes and later ones to a phone whose cursor is ahead', async () => {
  const user = await server.signIn();
  const restoredIds = [await user.createNote(), await user.createNote()];
  const cursorAhead = '5000';

  await database.execute(script);
  const laterId = await user.createNote();

  expect(await listChangedNoteIds(user, cursorAhead)).toEqual([...restoredIds, laterId]);
});

it('sends only later changes once the phone has caught up', async () => {
  const user = await server.signIn();
  await user.createNote();
  await database.execute(script);
  const { cursor } = await user.call('getChanges');

  const laterId = await user.createNote();

  expect(await listChangedNoteIds(user, cursor)).toEqual([laterId]);
});

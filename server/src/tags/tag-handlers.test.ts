import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function createTag(user, name) {
  const tagId = randomUUID();
  await user.call('createTag', { params: { tagId }, body: { name } });
  return tagId;
}

function setTag(user, noteId, tagId, body = { isAttached: true }) {
  return user.call('setNoteTag', { params: { noteId, tagId }, body });
}

async function readTagIds(user, noteId) {
  return (await user.call('getNote', { params: { noteId } })).note.tagIds;
}

async function pullTagNames(user) {
  const changes = await user.pullChanges();
  return changes.filter(change => change.type === 'tag').map(change => change.tag.name);
}

it('keeps one tag for names that differ in case and surrounding spaces', async () => {
  const user = await server.signIn();

  await Promise.all(['Straße', ' straße ', 'STRASSE'].map(name => createTag(user, name)));

  expect(await pullTagNames(user)).toHaveLength(1);
});

it('attaches the surviving tag when an edit names the merged one', async () => {
  const user = await server.signIn();
  const noteId = await user.createNote();
  const survivorId = await createTag(user, 'lecture');
  const mergedId = await createTag(user, 'Lecture');

  await setTag(user, noteId, mergedId);

  expect(await readTagIds(user, noteId)).toEqual([survivorId]);
});

it("moves a tag's notes to the tag whose name it is given", async () => {
  const user = await server.signIn();
  const noteId = await user.createNote();
  const survivorId = await createTag(user, 'lecture');
  const tagId = await createTag(user, 'class');
  await setTag(user, noteId, tagId);

  await user.call('renameTag', { params: { tagId }, body: { name: 'LECTURE' } });

  expect(await readTagIds(user, noteId)).toEqual([survivorId]);
});

it('renames a tag to another case of its own name', async () => {
  const user = await server.signIn();
  const tagId = await createTag(user, 'lecture');

  await user.call('renameTag', { params: { tagId }, body: { name: 'Lecture' } });

  expect(await pullTagNames(user)).toEqual(['Lecture']);
});

it('ignores an edit to a deleted tag', async () => {
  const user = await server.signIn();
  const noteId = await user.createNote();
  const tagId = await createTag(user, 'lecture');
  await user.call('deleteTag', { params: { tagId } });

  await setTag(user, noteId, tagId);

  expect(await readTagIds(user, noteId)).toEqual([]);
});

it('keeps a tag off a note when an earlier attach arrives after the detach', async () => {
  const user = await server.signIn();
  const noteId = await user.createNote();
  const tagId = await createTag(user, 'lecture');
  await setTag(user, noteId, tagId, { isAttached: false, editedAt: '2020-01-02T00:00:00Z' });

  await setTag(user, noteId, tagId, { isAttached: true, editedAt: '2020-01-01T00:00:00Z' });

  expect(await readTagIds(user, noteId)).toEqual([]);
});

it.each(['createTag', 'renameTag'])("answers %s on another user's tag with 404", async name => {
  const tagId = await createTag(await server.signIn(), 'private');
  const otherUser = await server.signIn();

  const response = await otherUser.send(name, { params: { tagId }, body: { name: 'taken' } });

  expect(response.status).toBe(404);
});

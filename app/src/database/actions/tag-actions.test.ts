import { MAX_TAGS_PER_NOTE } from '@sayline/contracts';
import { buildNoteChanges, TEST_USER_ID } from '@sayline/dev/testing/app/fixtures';
import { openTestAccount } from '@sayline/dev/testing/app/open-test-account';
import { randomUUID } from 'node:crypto';
import { listTags } from '../tables/tags';

const [firstId, secondId] = [randomUUID(), randomUUID()];

async function openNotes() {
  const changes = [firstId, secondId].flatMap(id => buildNoteChanges({ id }));
  const context = await openTestAccount({ changes });
  return { ...context, getTags: () => context.database.read(listTags) };
}

it('reuses a tag whatever the case or surrounding spaces', async () => {
  const { actions, getTags } = await openNotes();

  await actions.addTag(firstId, 'Lecture');
  await actions.addTag(secondId, '  lecture ');

  expect(await getTags()).toMatchObject([{ name: 'Lecture', noteCount: 2 }]);
});

it('merges a tag into the one whose name it is given', async () => {
  const { actions, getNote, getTags } = await openNotes();
  const lecture = await actions.addTag(firstId, 'lecture');
  const talk = await actions.addTag(secondId, 'talk');

  await actions.renameTag(talk.id, 'LECTURE');

  expect(await getTags()).toEqual([{ ...lecture, noteCount: 2 }]);
  expect((await getNote(secondId)).tags).toEqual([lecture]);
});

it('detaches a tag that the note got through a merge', async () => {
  const { actions, getNote } = await openNotes();
  const lecture = await actions.addTag(firstId, 'lecture');
  const talk = await actions.addTag(firstId, 'talk');
  await actions.renameTag(talk.id, 'lecture');

  await actions.detachTag(firstId, lecture.id);

  expect((await getNote(firstId)).tags).toEqual([]);
});

it('removes a deleted tag from its notes', async () => {
  const { actions, getNote, getTags } = await openNotes();
  const tag = await actions.addTag(firstId, 'lecture');

  await actions.deleteTag(tag.id);

  expect(await getTags()).toEqual([]);
  expect((await getNote(firstId)).tags).toEqual([]);
});

it('shows one tag when another phone has created the same name', async () => {
  const { actions, getNote, getTags, pull } = await openNotes();
  await actions.addTag(firstId, 'lecture');
  const id = randomUUID();

  await pull([{ type: 'tag', tag: { id, ownerId: TEST_USER_ID, name: 'Lecture' } }]);

  expect(await getTags()).toEqual([{ id, name: 'Lecture', noteCount: 1 }]);
  expect((await getNote(firstId)).tagIds).toEqual([id]);
});

it('does not count a note that is in its Undo window', async () => {
  const { actions, getTags } = await openNotes();
  await actions.addTag(firstId, 'lecture');

  await actions.deleteNote(firstId);

  expect(await getTags()).toMatchObject([{ noteCount: 0 }]);
});

it("creates no tag when the note's limit refuses it", async () => {
  const { actions, getTags } = await openNotes();
  for (let index = 0; index < MAX_TAGS_PER_NOTE; index++) {
    await actions.addTag(firstId, `tag ${index}`);
  }

  await expect(actions.addTag(firstId, 'extra')).rejects.toMatchObject({
    code: 'count_limit_exceeded',
  });

  expect(await getTags()).toHaveLength(MAX_TAGS_PER_NOTE);
});

import { ApiError } from '@sayline/app/src/api/api-error';
import { notes as localNotes, outbox } from '@sayline/app/src/database/schema';
import { listAnswers } from '@sayline/app/src/database/tables/answers';
import { getAccount } from '@sayline/app/src/database/tables/account';
import { listRefusedChanges } from '@sayline/app/src/database/tables/outbox';
import { listTags } from '@sayline/app/src/database/tables/tags';
import { deleteExpiredNotes } from '@sayline/app/src/sync/delete-expired-notes';
import { pullChanges } from '@sayline/app/src/sync/pull-changes';
import { pushChanges } from '@sayline/app/src/sync/push-changes';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { importTestAudio } from '@sayline/dev/testing/app/open-test-account';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { isNotNull } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { openTestPhone } from './test-phone';

const server = await setUpTestServer();
const SEGMENTS = ['We need to send the schedule.', 'Please book the room.'];
const TAG_NAMES = ['lecture', ' LECTURE', 'idea', 'Idea', 'work'];

const selectItem = (items, index) => items[index % items.length];
const sortById = items => items.toSorted((a, b) => a.id.localeCompare(b.id));
const listNotes = async ({ database, noteReader }) =>
  (await database.read(db => noteReader.listNotes(db, { scope: 'own' }, 1000))).notes;

async function setUpPhones() {
  const user = await server.signIn({ plan: 'solo' });
  const noteIds = await Promise.all(
    [1, 2, 3].map(() => insertDoneNote(server.context, { ownerId: user.id, segments: SEGMENTS })),
  );
  await user.call('requestAnswer', {
    params: { noteId: noteIds[0] },
    body: { kind: 'action_items' },
  });
  await vi.waitFor(async () => {
    const { answers } = await user.call('getNote', { params: { noteId: noteIds[0] } });
    expect(answers[0].status).toBe('done');
  }, 30_000);
  const phones = [await openTestPhone(user), await openTestPhone(user)];
  await Promise.all(phones.map(pullChanges));
  return { user, phones, noteId: noteIds[0] };
}

async function deleteNow(phone, noteId) {
  await phone.actions.deleteNote(noteId);
  await phone.database.write(async ({ db }) => {
    await db.update(localNotes).set({ deleteAtMs: 0 }).where(isNotNull(localNotes.deleteAtMs));
  });
  await deleteExpiredNotes(phone);
}

async function syncAll(phones) {
  for (const operation of [pushChanges, pullChanges]) {
    for (const phone of phones) {
      await operation(phone);
    }
  }
}

function ignoreOffline(error) {
  if (!(error instanceof ApiError && error.code === 'offline')) {
    throw error;
  }
}

/** Each step gets a phone, a random `variant`, and a note, tag and answer where the phone has one. */
const STEPS = {
  createNote: ({ phone }) => importTestAudio(phone),
  deleteNote: ({ phone, note, variant }) => note && variant % 3 === 0 && deleteNow(phone, note.id),
  setTitle: ({ actions, note, variant }) =>
    note && actions.updateNote(note.id, { title: `Title ${variant}` }),
  setMode: ({ actions, note, variant }) =>
    note && actions.updateNote(note.id, { mode: selectItem(['quick', 'meeting'], variant) }),
  correct: ({ actions, note, variant }) =>
    note?.segmentCount && actions.correctSegment(note.id, variant % 2, `Text ${variant}.`),
  addBookmark: ({ actions, note, variant }) => note && actions.addBookmark(note.id, variant),
  deleteBookmark: ({ actions, note, variant }) =>
    note?.bookmarks.length &&
    actions.deleteBookmark(note.id, selectItem(note.bookmarks, variant).id),
  addTag: ({ actions, note, variant }) =>
    note && actions.addTag(note.id, selectItem(TAG_NAMES, variant)),
  attachTag: ({ actions, note, tag }) => note && tag && actions.attachTag(note.id, tag.id),
  detachTag: ({ actions, note, tag }) => note && tag && actions.detachTag(note.id, tag.id),
  renameTag: ({ actions, tag, variant }) =>
    tag && actions.renameTag(tag.id, selectItem(TAG_NAMES, variant)),
  deleteTag: ({ actions, tag, variant }) => tag && variant % 2 === 0 && actions.deleteTag(tag.id),
  checkPoint: ({ actions, answer, variant }) =>
    answer && actions.setAnswerPointChecked(answer.id, 0, variant % 2 === 0),
  deleteAnswer: ({ actions, answer, variant }) =>
    answer && variant % 3 === 0 && actions.deleteAnswer(answer.id),
  setVocabulary: ({ actions, variant }) =>
    actions.updateSettings({ vocabulary: [`term ${variant}`] }),
  push: ({ phone }) => pushChanges(phone).catch(ignoreOffline),
  pull: ({ phone }) => pullChanges(phone).catch(ignoreOffline),
  pushAndPull: ({ phone }) =>
    Promise.all([pushChanges, pullChanges].map(run => run(phone).catch(ignoreOffline))),
};

async function runStep(phone, { name, noteIndex, tagIndex, variant }) {
  const note = selectItem(await listNotes(phone), noteIndex);
  const tag = selectItem(await phone.database.read(listTags), tagIndex);
  const [answer] = note ? await phone.database.read(db => listAnswers(db, note.id)) : [];
  await STEPS[name]({ phone, actions: phone.actions, note, tag, answer, variant });
}

function describeNote({ id, title, mode, bookmarks, tagIds }, segments, answers) {
  return {
    id,
    title,
    mode,
    bookmarks: sortById(bookmarks),
    tagIds: tagIds.toSorted(),
    segments: segments.map(({ text, isCorrected }) => ({ text, isCorrected })),
    answers,
  };
}

async function readPhone(phone) {
  const { actions, database } = phone;
  const notes = (await listNotes(phone)).map(async note =>
    describeNote(
      note,
      await actions.loadSegments(note.id),
      await database.read(db => listAnswers(db, note.id)),
    ),
  );
  return {
    notes: sortById(await Promise.all(notes)),
    tags: sortById(await database.read(listTags)).map(({ id, name }) => ({ id, name })),
    vocabulary: (await database.read(getAccount)).user.vocabulary,
  };
}

async function readServer(user) {
  const changes = await user.pullChanges();
  const notes = changes
    .filter(change => change.type === 'note')
    .map(async change => {
      const detail = await user.call('getNote', { params: { noteId: change.note.id } });
      return describeNote(detail.note, detail.segments, detail.answers);
    });
  const tags = changes.filter(change => change.type === 'tag');
  return {
    notes: sortById(await Promise.all(notes)),
    tags: sortById(tags.map(({ tag: { id, name } }) => ({ id, name }))),
    vocabulary: (await user.call('getAccount')).user.vocabulary,
  };
}

it('ends with two phones equal to the server after random edits and lost messages', async () => {
  const index = fc.nat(59);
  const step = fc.record({
    phoneIndex: fc.nat(1),
    name: fc.constantFrom(...Object.keys(STEPS), 'addTag', 'push', 'pull'),
    noteIndex: index,
    tagIndex: index,
    variant: index,
  });
  const faults = fc.infiniteStream(
    fc.constantFrom('none', 'none', 'request_lost', 'response_lost'),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 80 }),
      faults,
      async (steps, faultStream) => {
        const { user, phones } = await setUpPhones();
        phones.forEach(phone => (phone.network.getFault = () => faultStream.next().value));

        for (const { phoneIndex, ...parameters } of steps) {
          await runStep(phones[phoneIndex], parameters);
        }
        phones.forEach(phone => (phone.network.getFault = () => 'none'));
        await syncAll(phones);

        const expected = await readServer(user);
        for (const phone of phones) {
          expect(await readPhone(phone)).toEqual(expected);
          expect(await phone.database.read(db => db.select().from(outbox))).toEqual([]);
          expect(await phone.database.read(listRefusedChanges)).toEqual([]);
        }
      },
    ),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
}, 300_000);

describe('two offline phones', () => {
  it('keep edits to different fields of one note', async () => {
    const { phones, noteId } = await setUpPhones();
    await phones[0].actions.updateNote(noteId, { title: 'Optics' });
    await phones[1].actions.updateNote(noteId, { mode: 'meeting' });

    await syncAll(phones);

    for (const phone of phones) {
      expect(await phone.getNote(noteId)).toMatchObject({ title: 'Optics', mode: 'meeting' });
    }
  });

  it('keep the later edit of one field, although it reaches the server first', async () => {
    const { phones, noteId } = await setUpPhones();
    await phones[1].actions.updateNote(noteId, { title: 'Earlier' });
    const earlierTimeMs = Date.now();
    await vi.waitUntil(() => Date.now() > earlierTimeMs);
    await phones[0].actions.updateNote(noteId, { title: 'Later' });

    await syncAll(phones);

    for (const phone of phones) {
      expect((await phone.getNote(noteId)).title).toBe('Later');
    }
  });

  it('let a deletion win over a later edit', async () => {
    const { phones, noteId } = await setUpPhones();
    await deleteNow(phones[0], noteId);
    await phones[1].actions.updateNote(noteId, { title: 'Edited' });

    await syncAll(phones);

    for (const phone of phones) {
      expect(await phone.getNote(noteId)).toBeNull();
    }
  });

  it('end with one tag when both create the same name', async () => {
    const { phones, noteId } = await setUpPhones();
    const tag = await phones[0].actions.addTag(noteId, 'Lecture');
    await phones[1].actions.addTag(noteId, ' lecture ');

    await syncAll(phones);

    for (const phone of phones) {
      expect(await phone.database.read(listTags)).toEqual([{ ...tag, noteCount: 1 }]);
    }
  });
});

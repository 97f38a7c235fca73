import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../database/database';
import { updateNote } from '../notes/update-note';

const server = await setUpTestServer();

async function createUserWithSegments(segmentCount) {
  const user = await server.signIn();
  const segments = Array.from({ length: segmentCount }, (_, index) => `Sentence ${index}.`);
  return { user, noteId: await insertDoneNote(server.context, { ownerId: user.id, segments }) };
}

it('returns nothing when nothing has changed since the cursor', async () => {
  const { user } = await createUserWithSegments(1);
  await user.pullChanges();

  expect(await user.pullChanges()).toEqual([]);
});

it("returns none of another user's changes", async () => {
  await createUserWithSegments(1);
  const otherUser = await server.signIn();

  expect(await otherUser.pullChanges()).toEqual([]);
});

it('delivers every segment of a transcript that spans several responses', async () => {
  const { user } = await createUserWithSegments(6050);

  const firstPage = await user.call('getChanges');
  const changes = await user.pullChanges();

  expect(firstPage.hasMore).toBe(true);
  expect(changes.flatMap(change => change.segments ?? [])).toHaveLength(6050);
});

it('resends only the page of a corrected segment', async () => {
  const { user, noteId } = await createUserWithSegments(250);
  await user.pullChanges();

  await user.call('correctSegment', {
    params: { noteId, segmentIndex: 100 },
    body: { text: 'Corrected.', transcriptRevision: 0 },
  });

  const pages = (await user.pullChanges()).filter(change => change.type === 'segment_page');
  expect(pages.map(page => page.pageIndex)).toEqual([1]);
});

it('reduces a deleted note to its id', async () => {
  const { user, noteId } = await createUserWithSegments(3);

  await user.call('deleteNote', { params: { noteId } });

  expect(await user.pullChanges()).toEqual([{ type: 'note_removed', id: noteId }]);
});

it('resends a note whose edit lost to a later one', async () => {
  const { user, noteId } = await createUserWithSegments(0);
  await user.call('updateNote', { params: { noteId }, body: { title: 'Winner' } });
  await user.pullChanges();

  await user.call('updateNote', {
    params: { noteId },
    body: { title: 'Loser', editedAt: '2020-01-01T00:00:00Z' },
  });

  expect(await user.pullChanges()).toMatchObject([{ note: { title: 'Winner' } }]);
});

it('delivers a change that commits after a later transaction has started', async () => {
  const { user, noteId } = await createUserWithSegments(0);
  const otherNoteId = await user.createNote();
  await user.pullChanges();
  let laterEdit;
  let changesBeforeCommit;

  await runTransaction(server.context.database, async transaction => {
    await updateNote(transaction, noteId, { title: 'Slow' });
    laterEdit = user.call('updateNote', {
      params: { noteId: otherNoteId },
      body: { title: 'Fast' },
    });
    changesBeforeCommit = await user.pullChanges();
  });
  await laterEdit;

  const changes = [...changesBeforeCommit, ...(await user.pullChanges())];
  expect(changes.map(change => change.note.title).sort()).toEqual(['Fast', 'Slow']);
});

it('holds back a note that gains segments while the page is being loaded', async () => {
  const { user, noteId } = await createUserWithSegments(0);
  const { database } = server.context;
  const waitingLocks = sql`select 1 from pg_locks where relation = 'notes'::regclass and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  let page;

  await runTransaction(database, async transaction => {
    await transaction.execute(sql`lock table notes`);
    page = user.call('getChanges');
    await expect
      .poll(async () => (await database.execute(waitingLocks)).rowCount, { timeout: 30_000 })
      .toBeGreaterThan(0);
    await updateNote(
      transaction,
      noteId,
      { segmentCount: 1 },
      { segmentRange: { start: 0, end: 1 } },
    );
  });

  expect(await page).toMatchObject({ changes: [], hasMore: true });
});

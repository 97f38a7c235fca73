import { createDeferred } from '@sayline/dev/testing/server/deferred';
import {
  rejectAsUnavailable,
  setUpLanguageModelServer,
} from '@sayline/dev/testing/server/language-model-server';
import { expect, it } from 'vitest';
import { runTransaction } from '../database/database';
import { requestTitle } from './title-job';

const { server, model, createOwnedNote } = await setUpLanguageModelServer();

async function createNoteAwaitingTitle(fields = {}) {
  const { user, params } = await createOwnedNote({
    title: 'New recording',
    hasCustomTitle: false,
    segments: ['Budget planning starts today.'],
    ...fields,
  });
  await runTransaction(server.context.database, transaction =>
    requestTitle(transaction, params.noteId),
  );
  return { user, params, readNote: async () => (await user.call('getNote', { params })).note };
}

it('titles a finished note from its content', async () => {
  const { readNote } = await createNoteAwaitingTitle();

  await server.runAllJobs();

  expect((await readNote()).title).toBe('Budget planning starts today');
});

it.each([
  ['that the user or a file named', { hasCustomTitle: true }],
  ['without speech', { segments: [] }],
])('does not ask the model about a note %s', async (_, fields) => {
  const { readNote } = await createNoteAwaitingTitle(fields);

  await server.runAllJobs();

  expect((await readNote()).title).toBe('New recording');
  expect(model.titleRequests).toEqual([]);
});

it('keeps a title that the user types while the model works', async () => {
  const heldReply = createDeferred();
  model.script.onTitle = () => heldReply.promise;
  const { user, params, readNote } = await createNoteAwaitingTitle();
  await expect.poll(() => model.titleRequests.length, { timeout: 10_000 }).toBe(1);

  await user.call('updateNote', { params, body: { title: 'Typed' } });
  heldReply.resolve();
  await server.runAllJobs();

  expect((await readNote()).title).toBe('Typed');
});

it.each([
  ['fails', rejectAsUnavailable],
  ['returns a blank title', () => ' '],
])('leaves the note as it is when the model %s', async (_, onTitle) => {
  model.script.onTitle = onTitle;
  const { readNote } = await createNoteAwaitingTitle();

  await server.runAllJobs();

  expect(await readNote()).toMatchObject({ title: 'New recording', status: 'done' });
});

import { createDeferred } from '@sayline/dev/testing/server/deferred';
import { setUpLanguageModelServer } from '@sayline/dev/testing/server/language-model-server';
import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../database/database';
import { updateNote } from '../notes/update-note';
import { refreshTranslations } from './refresh-translations';

const { server, model, createOwnedNote } = await setUpLanguageModelServer();

let note;

beforeEach(async () => {
  note = await createOwnedNote({ segments: ['One.', 'Two.', 'Three.'] });
});

function requestFrench() {
  const body = { targetLanguage: 'fr' };
  return note.user.call('requestTranslation', { params: note.params, body });
}

function correctSecondSegment(text) {
  return note.user.call('correctSegment', {
    params: { ...note.params, segmentIndex: 1 },
    body: { text, transcriptRevision: 0 },
  });
}

async function readTranslation() {
  const [{ status, segments }] = await note.readTranslations();
  return { status, texts: segments.map(segment => segment.text) };
}

describe('a finished translation', () => {
  beforeEach(async () => {
    await requestFrench();
    await server.runAllJobs();
    model.reset();
  });

  it('translates only a corrected segment again', async () => {
    await correctSecondSegment('Too.');
    await server.runAllJobs();

    expect(model.translationRequests).toMatchObject([{ lines: [{ index: 1 }] }]);
    expect(await readTranslation()).toEqual({
      status: 'done',
      texts: ['[fr] One.', '[fr] Too.', '[fr] Three.'],
    });
  });

  it('keeps the earlier text until the correction is translated', async () => {
    const heldReply = createDeferred();
    model.script.onTranslation = () => heldReply.promise;

    await correctSecondSegment('Too.');

    expect(await readTranslation()).toEqual({
      status: 'pending',
      texts: ['[fr] One.', '[fr] Two.', '[fr] Three.'],
    });
  });

  it('is removed when the transcript is replaced', async () => {
    const [{ id }] = await note.readTranslations();

    await runTransaction(server.context.database, async transaction => {
      await updateNote(transaction, note.params.noteId, { transcriptRevision: 1 });
      await refreshTranslations(transaction, note.params.noteId);
    });

    expect(await note.readTranslations()).toEqual([]);
    expect(await note.user.pullChanges()).toContainEqual({ type: 'translation_removed', id });
  });
});

it('translates a correction that is made while the model translates the old text', async () => {
  const heldReply = createDeferred();
  model.script.onTranslation = () => heldReply.promise;
  await requestFrench();
  await expect.poll(() => model.translationRequests.length, { timeout: 10_000 }).toBe(1);

  await correctSecondSegment('Too.');
  heldReply.resolve();
  await server.runAllJobs();

  expect(await readTranslation()).toEqual({
    status: 'done',
    texts: ['[fr] One.', '[fr] Too.', '[fr] Three.'],
  });
});

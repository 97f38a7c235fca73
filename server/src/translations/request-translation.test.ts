import { createMeetingTexts } from '@sayline/dev/models/language/test-session';
import { createDeferred } from '@sayline/dev/testing/server/deferred';
import {
  rejectAsUnavailable,
  setUpLanguageModelServer,
} from '@sayline/dev/testing/server/language-model-server';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { translatedSegments } from '../database/schema/translations';

const { server, model, createOwnedNote } = await setUpLanguageModelServer();

const SEGMENTS = ['One.', 'Two.', 'Three.'];
const LONG_SEGMENTS = createMeetingTexts(300);
const POLL_OPTIONS = { timeout: 10_000 };

function requestFrench({ user, params }) {
  return user.call('requestTranslation', { params, body: { targetLanguage: 'fr' } });
}

async function createTranslatedNote(segments = SEGMENTS) {
  const note = await createOwnedNote({ segments });
  await requestFrench(note);
  await server.runAllJobs();
  return note;
}

function getFrenchSegments(texts) {
  return texts.map((text, index) => ({ index, text: `[fr] ${text}` }));
}

describe('requesting a translation', () => {
  it('translates every segment once', async () => {
    const { readTranslations } = await createTranslatedNote(LONG_SEGMENTS);

    expect(await readTranslations()).toMatchObject([
      {
        status: 'done',
        progress: 1,
        modelVersion: 'scripted',
        segments: getFrenchSegments(LONG_SEGMENTS),
      },
    ]);
    expect(model.translationRequests.flatMap(request => request.lines)).toHaveLength(
      LONG_SEGMENTS.length,
    );
  });

  it('delivers the finished translation through sync', async () => {
    const { user, readTranslations } = await createTranslatedNote();

    const [translation] = await readTranslations();

    expect(await user.pullChanges()).toContainEqual({ type: 'translation', translation });
  });

  it('makes one translation for concurrent requests of one language', async () => {
    const { user, params, readTranslations } = await createOwnedNote({ segments: SEGMENTS });

    await Promise.all(
      ['fr', 'FR', 'fr-CA', 'fr'].map(targetLanguage =>
        user.call('requestTranslation', { params, body: { targetLanguage } }),
      ),
    );
    await server.runAllJobs();

    expect(await readTranslations()).toMatchObject([{ targetLanguage: 'fr' }]);
    expect(model.translationRequests).toHaveLength(1);
  });

  it.each([
    ['the detected language', {}, 'en', 'same_language'],
    ['a regional variant of it', {}, 'en-GB', 'same_language'],
    ['the language chosen by hand', { languageRequested: 'no' }, 'nb-NO', 'same_language'],
    ['an unknown language', {}, 'xx', 'language_unsupported'],
    ['a note that is still transcribing', { status: 'transcribing' }, 'fr', 'transcript_not_ready'],
    ['a note without speech', { segments: [] }, 'fr', 'transcript_empty'],
  ])('refuses %s', async (_, fields, targetLanguage, code) => {
    const { user, params } = await createOwnedNote({ segments: SEGMENTS, ...fields });

    const response = await user.send('requestTranslation', { params, body: { targetLanguage } });

    expect(response.body.code).toBe(code);
  });

  it('reports progress, and no segments, until the last batch is done', async () => {
    const heldReply = createDeferred();
    model.script.onTranslation = ({ lines }) =>
      lines[0].index === 0 ? heldReply.promise : undefined;
    const note = await createOwnedNote({ segments: LONG_SEGMENTS });

    await requestFrench(note);

    await expect
      .poll(async () => (await note.readTranslations())[0].progress, POLL_OPTIONS)
      .toBeGreaterThan(0.8);
    expect(await note.readTranslations()).toMatchObject([{ status: 'pending', segments: [] }]);
  });
});

describe('a batch that fails', () => {
  const failLastBatch = ({ lines }) =>
    lines.at(-1).index === 299 ? rejectAsUnavailable() : undefined;

  it('fails the translation', async () => {
    model.script.onTranslation = failLastBatch;

    const { readTranslations } = await createTranslatedNote(LONG_SEGMENTS);

    expect(await readTranslations()).toMatchObject([
      { status: 'failed', errorCode: 'model_unavailable', segments: [] },
    ]);
  });

  it('is the only one that a retry repeats', async () => {
    model.script.onTranslation = failLastBatch;
    const note = await createTranslatedNote(LONG_SEGMENTS);
    const failedRequest = model.translationRequests.at(-1);
    model.reset();

    await requestFrench(note);
    await server.runAllJobs();

    expect(model.translationRequests).toEqual([failedRequest]);
    expect(await note.readTranslations()).toMatchObject([
      { status: 'done', segments: getFrenchSegments(LONG_SEGMENTS) },
    ]);
  });
});

it('deleting the note stops its translation and leaves no text behind', async () => {
  const heldReply = createDeferred();
  model.script.onTranslation = ({ lines }) => (lines[0].index > 0 ? heldReply.promise : undefined);
  const note = await createOwnedNote({ segments: LONG_SEGMENTS });
  const { translation } = await requestFrench(note);
  await expect.poll(() => model.translationRequests.length, POLL_OPTIONS).toBe(5);

  await note.user.call('deleteNote', { params: note.params });
  heldReply.resolve();
  await server.runAllJobs();

  const isOfTranslation = eq(translatedSegments.translationId, translation.id);
  expect(await server.context.database.$count(translatedSegments, isOfTranslation)).toBe(0);
  expect(model.translationRequests).toHaveLength(5);
});

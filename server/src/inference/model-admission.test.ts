import { createDeferred } from '@sayline/dev/testing/server/deferred';
import { setUpLanguageModelServer } from '@sayline/dev/testing/server/language-model-server';
import { expect, it } from 'vitest';
import { modelRequestWindows } from '../database/schema/model-requests';
import { MAX_MODEL_REQUESTS_PER_MINUTE, MAX_PENDING_MODEL_JOBS } from './model-admission';

const { server, model, createOwnedNote } = await setUpLanguageModelServer();

const NOTE = { segments: ['The beta ships on Friday.'] };

function requestSummary({ user, params }) {
  return user.send('requestAnswer', { params, body: { kind: 'summary' } });
}

async function createNoteWithRequestCount(requestCount, startedAt = new Date()) {
  const note = await createOwnedNote(NOTE);
  await server.context.database
    .insert(modelRequestWindows)
    .values({ userId: note.user.id, requestCount, startedAt });
  return note;
}

it('counts answers and translations against one limit per minute', async () => {
  const note = await createNoteWithRequestCount(MAX_MODEL_REQUESTS_PER_MINUTE - 1);

  const lastAdmitted = await requestSummary(note);
  const refused = await note.user.send('requestTranslation', {
    params: note.params,
    body: { targetLanguage: 'fr' },
  });

  expect(lastAdmitted.status).toBe(202);
  expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

it('admits requests again after a minute', async () => {
  const note = await createNoteWithRequestCount(
    MAX_MODEL_REQUESTS_PER_MINUTE,
    new Date(Date.now() - 61_000),
  );

  const response = await requestSummary(note);

  expect(response.status).toBe(202);
});

it('limits the pending jobs of one user, also under concurrent requests', async () => {
  const reply = createDeferred();
  model.script.onPoints = () => reply.promise;
  const note = await createOwnedNote(NOTE);

  const responses = await Promise.all(Array.from({ length: 15 }, () => requestSummary(note)));
  const otherUserResponse = await requestSummary(await createOwnedNote(NOTE));

  expect(responses.filter(({ status }) => status === 202)).toHaveLength(MAX_PENDING_MODEL_JOBS);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  expect(otherUserResponse.status).toBe(202);
});

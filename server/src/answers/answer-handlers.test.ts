import { randomUUID } from 'node:crypto';
import { MAX_ANSWERS_PER_NOTE } from '@sayline/contracts';
import { createMeetingTexts } from '@sayline/dev/models/language/test-session';
import { createDeferred } from '@sayline/dev/testing/server/deferred';
import {
  rejectAsUnavailable,
  setUpLanguageModelServer,
} from '@sayline/dev/testing/server/language-model-server';
import { describe, expect, it } from 'vitest';
import { answers } from '../database/schema/answers';

const { server, model, createOwnedNote } = await setUpLanguageModelServer();

const SEGMENTS = ['Good morning.', 'The beta ships on Friday.', 'I will write the release notes.'];

async function createAnsweredNote(body) {
  const note = await createOwnedNote({ segments: SEGMENTS });
  const { answer } = await note.user.call('requestAnswer', { params: note.params, body });
  await server.runAllJobs();
  return { ...note, answerParams: { ...note.params, answerId: answer.id } };
}

describe('requesting an answer', () => {
  it('answers 202 with a pending answer', async () => {
    const { user, params } = await createOwnedNote({ segments: SEGMENTS });

    const response = await user.send('requestAnswer', { params, body: { kind: 'summary' } });

    expect(response).toMatchObject({ status: 202, body: { answer: { status: 'pending' } } });
  });

  it('cites the times of the supporting segments', async () => {
    const { readAnswers } = await createAnsweredNote({
      kind: 'question',
      prompt: ' When is the\nbeta? ',
    });

    expect(await readAnswers()).toMatchObject([
      {
        status: 'done',
        prompt: 'When is the beta?',
        answer: 'The beta ships on Friday.',
        points: [{ citations: [{ segmentIndex: 1, startMs: 5000 }], isChecked: false }],
        modelVersion: 'scripted',
      },
    ]);
  });

  it('is done without points when the recording does not say', async () => {
    const { readAnswers } = await createAnsweredNote({ kind: 'question', prompt: 'Who pays?' });

    expect(await readAnswers()).toMatchObject([{ status: 'done', answer: '', points: [] }]);
  });

  it('keeps the first and the last of many citations', async () => {
    const indexes = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
    model.script.onPoints = () => ({ items: [{ text: 'Packaging', indexes }], isCutOff: false });
    const { user, params, readAnswers } = await createOwnedNote({
      segments: createMeetingTexts(10),
    });

    await user.call('requestAnswer', { params, body: { kind: 'summary' } });
    await server.runAllJobs();

    const [{ points }] = await readAnswers();
    expect(points[0].citations.map(citation => citation.segmentIndex)).toEqual([0, 3, 6, 9]);
  });

  it('lists the newest answer first', async () => {
    const { user, params, readAnswers } = await createAnsweredNote({ kind: 'summary' });

    await user.call('requestAnswer', { params, body: { kind: 'key_points' } });

    expect((await readAnswers()).map(answer => answer.kind)).toEqual(['key_points', 'summary']);
  });

  it('delivers the finished answer through sync', async () => {
    const { user, readAnswers } = await createAnsweredNote({ kind: 'summary' });

    const [answer] = await readAnswers();

    expect(await user.pullChanges()).toContainEqual({ type: 'answer', answer });
  });

  it('asks the model once for concurrent requests with one id', async () => {
    const { user, params, readAnswers } = await createOwnedNote({ segments: SEGMENTS });
    const body = { id: randomUUID(), kind: 'summary' };

    await Promise.all([1, 2, 3].map(() => user.call('requestAnswer', { params, body })));
    await server.runAllJobs();

    expect(await readAnswers()).toHaveLength(1);
    expect(model.pointsRequests).toHaveLength(1);
  });

  it("does not reveal or restart another note's answer with the same id", async () => {
    const other = await createAnsweredNote({ kind: 'summary' });
    const { user, params } = await createOwnedNote({ segments: SEGMENTS });
    const body = { id: other.answerParams.answerId, kind: 'summary' };

    const response = await user.send('requestAnswer', { params, body });

    expect(response.status).toBe(404);
    expect(await other.readAnswers()).toMatchObject([{ status: 'done' }]);
  });

  it.each([
    [
      'a note that is still transcribing',
      { status: 'transcribing' },
      'Why?',
      'transcript_not_ready',
    ],
    ['a note without speech', { segments: [] }, 'Why?', 'transcript_empty'],
    ['a blank question', {}, ' \n ', 'invalid_request'],
    ['a question of 501 characters', {}, '🎉'.repeat(501), 'invalid_request'],
  ])('refuses %s', async (_, fields, prompt, code) => {
    const { user, params } = await createOwnedNote({ segments: SEGMENTS, ...fields });

    const response = await user.send('requestAnswer', {
      params,
      body: { kind: 'question', prompt },
    });

    expect(response.body.code).toBe(code);
  });

  it('refuses an answer beyond the limit of the note', async () => {
    const { user, params } = await createOwnedNote({ segments: SEGMENTS });
    const row = { ...params, kind: 'summary', prompt: '', status: 'done', transcriptRevision: 0 };
    await server.context.database
      .insert(answers)
      .values(Array.from({ length: MAX_ANSWERS_PER_NOTE }, () => ({ ...row, id: randomUUID() })));

    const response = await user.send('requestAnswer', { params, body: { kind: 'summary' } });

    expect(response.body.code).toBe('count_limit_exceeded');
  });
});

describe('an unavailable model', () => {
  it('fails the answer', async () => {
    model.script.onPoints = rejectAsUnavailable;

    const { readAnswers } = await createAnsweredNote({ kind: 'summary' });

    expect(await readAnswers()).toMatchObject([
      { status: 'failed', errorCode: 'model_unavailable' },
    ]);
  });

  it('goes unnoticed when it recovers by the next attempt', async () => {
    model.script.onPoints = () =>
      model.pointsRequests.length === 1 ? rejectAsUnavailable() : undefined;

    const { readAnswers } = await createAnsweredNote({ kind: 'summary' });

    expect(await readAnswers()).toMatchObject([{ status: 'done' }]);
  });

  it('is asked again when the request is repeated with its id', async () => {
    const body = { id: randomUUID(), kind: 'summary' };
    model.script.onPoints = rejectAsUnavailable;
    const { user, params, readAnswers } = await createAnsweredNote(body);
    model.reset();

    await user.call('requestAnswer', { params, body });
    await server.runAllJobs();

    expect(await readAnswers()).toMatchObject([{ id: body.id, status: 'done', errorCode: null }]);
  });
});

describe('checking off an action item', () => {
  it('keeps the later edit when an earlier one arrives after it', async () => {
    const { user, answerParams, readAnswers } = await createAnsweredNote({ kind: 'action_items' });
    const params = { ...answerParams, pointIndex: 0 };

    await user.call('setAnswerPointChecked', { params, body: { isChecked: true } });
    await user.call('setAnswerPointChecked', {
      params,
      body: { isChecked: false, editedAt: '2020-01-01T00:00:00Z' },
    });

    expect(await readAnswers()).toMatchObject([{ points: [{ isChecked: true }] }]);
  });

  it('answers 404 for an item that does not exist', async () => {
    const { user, answerParams } = await createAnsweredNote({ kind: 'action_items' });
    const params = { ...answerParams, pointIndex: 1 };

    const response = await user.send('setAnswerPointChecked', {
      params,
      body: { isChecked: true },
    });

    expect(response.status).toBe(404);
  });
});

describe('deletion', () => {
  it('removes the answer from the note and from sync', async () => {
    const { user, answerParams, readAnswers } = await createAnsweredNote({ kind: 'summary' });

    await user.call('deleteAnswer', { params: answerParams });

    expect(await readAnswers()).toEqual([]);
    expect(await user.pullChanges()).toContainEqual({
      type: 'answer_removed',
      id: answerParams.answerId,
    });
  });

  it('is not undone by a late repeat of the request', async () => {
    const body = { id: randomUUID(), kind: 'summary' };
    const { user, params, answerParams, readAnswers } = await createAnsweredNote(body);
    await user.call('deleteAnswer', { params: answerParams });

    const response = await user.send('requestAnswer', { params, body });

    expect(response.status).toBe(404);
    expect(await readAnswers()).toEqual([]);
  });

  it.each(['deleteAnswer', 'deleteNote'])('%s stops an answer that is in progress', async route => {
    const heldReply = createDeferred();
    model.script.onPoints = () => heldReply.promise;
    const { user, params } = await createOwnedNote({ segments: createMeetingTexts(1000) });
    const { answer } = await user.call('requestAnswer', { params, body: { kind: 'summary' } });
    await expect.poll(() => model.pointsRequests.length, { timeout: 10_000 }).toBe(4);

    await user.call(route, { params: { ...params, answerId: answer.id } });
    heldReply.resolve();
    await server.runAllJobs();

    expect(model.pointsRequests).toHaveLength(4);
    expect(await user.pullChanges()).not.toContainEqual(
      expect.objectContaining({ type: 'answer' }),
    );
  });
});

import { randomUUID } from 'node:crypto';
import { MAX_ANSWERS_PER_NOTE } from '@sayline/contracts';
import { and, eq, type SQL } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../database/database';
import { type AnswerRow, answers } from '../database/schema/answers';
import type { NoteRow } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { admitModelRequest, assertTranscriptReady } from '../inference/model-admission';
import { enqueueJob } from '../jobs/job';
import { lockNote } from '../notes/note-access';
import { claimFieldEdit } from '../sync/field-edits';
import { recordNoteChanges } from '../sync/record-changes';
import { answerJob } from './answer-job';
import { buildAnswer, isAnswerOfNote } from './answer-view';

type AnswerRequest = Pick<AnswerRow, 'id' | 'kind' | 'prompt'>;

function isAnswer(noteId: string, answerId: string): SQL | undefined {
  return and(eq(answers.noteId, noteId), eq(answers.id, answerId));
}

function createAnswerNotFoundError(answerId: string): ApiError {
  return new ApiError('not_found', `The note has no answer ${answerId}`);
}

/** Creates the answer or restarts a failed one. Any other existing answer is returned unchanged. */
async function startAnswer(
  transaction: Transaction,
  note: NoteRow,
  request: AnswerRequest,
): Promise<AnswerRow> {
  assertTranscriptReady(note);
  const [existing] = await transaction.select().from(answers).where(isAnswer(note.id, request.id));
  if (existing && existing.status !== 'failed') {
    return existing;
  }
  if (
    !existing &&
    (await transaction.$count(answers, isAnswerOfNote(note.id))) >= MAX_ANSWERS_PER_NOTE
  ) {
    throw new ApiError(
      'count_limit_exceeded',
      `A note holds at most ${MAX_ANSWERS_PER_NOTE} answers`,
    );
  }

  await admitModelRequest(transaction, note.ownerId);
  const [started] = await transaction
    .insert(answers)
    .values({ ...request, noteId: note.id, transcriptRevision: note.transcriptRevision })
    .onConflictDoUpdate({
      target: answers.id,
      set: { status: 'pending', errorCode: null },
      // The client chose the id, which can belong to another note's answer.
      setWhere: eq(answers.noteId, note.id),
    })
    .returning();
  if (!started) {
    throw createAnswerNotFoundError(request.id);
  }
  await enqueueJob(transaction, answerJob, { noteId: note.id, answerId: request.id });
  await recordNoteChanges(transaction, note, { answerIds: [request.id] });
  return started;
}

export const answerHandlers: RouteHandlers<
  'requestAnswer' | 'setAnswerPointChecked' | 'deleteAnswer'
> = {
  async requestAnswer({ database }, { params, body: { id = randomUUID(), kind, prompt = '' } }) {
    const request = { id, kind, prompt: kind === 'question' ? prompt : '' };
    const row = await runTransaction(database, async transaction =>
      startAnswer(transaction, await lockNote(transaction, params.noteId), request),
    );
    const answer = buildAnswer(row);
    if (!answer) {
      throw createAnswerNotFoundError(id);
    }
    return { answer };
  },

  setAnswerPointChecked: (
    { database },
    { user, params: { noteId, answerId, pointIndex }, body: { isChecked, editedAt } },
  ) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      const isTargetAnswer = isAnswer(noteId, answerId);
      const [answer] = await transaction.select().from(answers).where(isTargetAnswer);
      const point = answer?.kind === 'action_items' ? answer.points[pointIndex] : undefined;
      if (!answer || !point) {
        throw new ApiError('not_found', `Answer ${answerId} has no action item ${pointIndex}`);
      }
      const scope = { userId: user.id, noteId, editedAt };
      if (await claimFieldEdit(transaction, scope, `answer/${answerId}/${pointIndex}`)) {
        const points = answer.points.with(pointIndex, { ...point, isChecked });
        await transaction.update(answers).set({ points }).where(isTargetAnswer);
      }
      // Also when the edit lost, so that its phone pulls the winning value again.
      await recordNoteChanges(transaction, note, { answerIds: [answerId] });
    }),

  deleteAnswer: ({ database }, { params: { noteId, answerId } }) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      const { rowCount } = await transaction
        .update(answers)
        .set({ status: 'deleted', prompt: '', points: [] })
        .where(isAnswer(noteId, answerId));
      if (rowCount === 0) {
        throw createAnswerNotFoundError(answerId);
      }
      await recordNoteChanges(transaction, note, { answerIds: [answerId] });
    }),
};

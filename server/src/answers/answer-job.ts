import { type AnswerPoint, getTranscriptLanguage, type Segment } from '@sayline/contracts';
import { and, eq, type SQL } from 'drizzle-orm';
import { type Database, runTransaction } from '../database/database';
import { type AnswerRow, answers } from '../database/schema/answers';
import { defineModelJob } from '../inference/model-job';
import { lockNoteIfExists } from '../notes/note-access';
import { recordNoteChanges } from '../sync/record-changes';
import { type CitedPoint, generatePoints } from './generate-points';
import { pickEvenly } from './pick-evenly';
import { readTranscriptSnapshot } from './transcript-snapshot';

const MAX_CITATIONS_PER_POINT = 4;

interface AnswerPayload {
  noteId: string;
  answerId: string;
}

function isPendingAnswer(answerId: string): SQL | undefined {
  return and(eq(answers.id, answerId), eq(answers.status, 'pending'));
}

function buildPoint({ text, segmentIndexes }: CitedPoint, segments: Segment[]): AnswerPoint {
  const citations = pickEvenly(segmentIndexes, MAX_CITATIONS_PER_POINT)
    .flatMap(index => segments[index] ?? [])
    .map(segment => ({ segmentIndex: segment.index, startMs: segment.startMs }));
  return { text, citations, isChecked: false };
}

/** Changes nothing when the answer has been finished or deleted in the meantime. */
function finishAnswer(
  database: Database,
  { noteId, answerId }: AnswerPayload,
  values: Partial<AnswerRow>,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const note = await lockNoteIfExists(transaction, noteId);
    if (note) {
      await transaction.update(answers).set(values).where(isPendingAnswer(answerId));
      await recordNoteChanges(transaction, note, { answerIds: [answerId] });
    }
  });
}

export const answerJob = defineModelJob<AnswerPayload>({
  name: 'generate_answer',

  isPending: async ({ database }, { answerId }) =>
    (await database.$count(answers, isPendingAnswer(answerId))) > 0,

  async run({ database }, payload, session) {
    const [answer] = await database.select().from(answers).where(isPendingAnswer(payload.answerId));
    const snapshot = await readTranscriptSnapshot(database, payload.noteId);
    if (!answer || !snapshot) {
      return;
    }
    const { note, segments } = snapshot;
    const task = {
      kind: answer.kind,
      question: answer.prompt,
      language: getTranscriptLanguage(note),
    };
    const points = await generatePoints(session, task, segments);
    await finishAnswer(database, payload, {
      status: 'done',
      points: points.map(point => buildPoint(point, segments)),
      transcriptRevision: note.transcriptRevision,
      modelVersion: session.model.answerModelVersion,
    });
  },

  recordFailure: ({ database }, payload, errorCode) =>
    finishAnswer(database, payload, { status: 'failed', errorCode }),
});

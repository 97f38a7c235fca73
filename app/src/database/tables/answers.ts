import type { AiAnswer } from '@sayline/contracts';
import { desc, eq, sql } from 'drizzle-orm';
import type { SqlDatabase, Transaction } from '../local-database';
import type { OutboxChange } from '../outbox-change';
import { answers } from '../schema';
import { listPendingChanges } from './outbox';

function applyChange(noteAnswers: AiAnswer[], change: OutboxChange): AiAnswer[] {
  switch (change.type) {
    case 'deleteAnswer':
      return noteAnswers.filter(answer => answer.id !== change.params.answerId);
    case 'setAnswerPointChecked':
      return noteAnswers.map(answer => ({
        ...answer,
        points: answer.points.map((point, pointIndex) =>
          answer.id === change.params.answerId && pointIndex === change.params.pointIndex
            ? { ...point, isChecked: change.body.isChecked }
            : point,
        ),
      }));
    default:
      return noteAnswers;
  }
}

/** Newest first, with pending changes applied. */
export async function listAnswers(db: SqlDatabase, noteId: string): Promise<AiAnswer[]> {
  const rows = await db
    .select({ answer: answers.serverAnswer })
    .from(answers)
    .where(eq(answers.noteId, noteId))
    .orderBy(desc(sql`${answers.serverAnswer} ->> 'createdAt'`), answers.id);
  const changes = await listPendingChanges(db, noteId);
  return changes.reduce(
    applyChange,
    rows.map(row => row.answer),
  );
}

export async function getAnswerNoteId(db: SqlDatabase, id: string): Promise<string | undefined> {
  const [row] = await db.select({ noteId: answers.noteId }).from(answers).where(eq(answers.id, id));
  return row?.noteId;
}

export async function saveServerAnswer(tx: Transaction, answer: AiAnswer): Promise<void> {
  const state = { isPending: answer.status === 'pending', serverAnswer: answer };
  await tx.db
    .insert(answers)
    .values({ id: answer.id, noteId: answer.noteId, ...state })
    .onConflictDoUpdate({ target: answers.id, set: state });
  tx.publish(`answers:${answer.noteId}`);
}

export async function removeAnswer(tx: Transaction, id: string): Promise<void> {
  const noteId = await getAnswerNoteId(tx.db, id);
  if (noteId) {
    await tx.db.delete(answers).where(eq(answers.id, id));
    tx.publish(`answers:${noteId}`);
  }
}

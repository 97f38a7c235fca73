import type { AiAnswer, SyncChange } from '@sayline/contracts';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../database/database';
import { type AnswerRow, answers } from '../database/schema/answers';

/** Returns undefined for a deleted answer. */
export function buildAnswer({ status, ...row }: AnswerRow): AiAnswer | undefined {
  if (status === 'deleted') {
    return undefined;
  }
  return {
    ...row,
    status,
    answer: row.points.map(point => point.text).join('\n'),
    createdAt: row.createdAt.toISOString(),
  };
}

export function isAnswerOfNote(noteId: string): SQL | undefined {
  return and(eq(answers.noteId, noteId), ne(answers.status, 'deleted'));
}

/** Newest first. */
export async function listAnswers(database: Queryable, noteId: string): Promise<AiAnswer[]> {
  const rows = await database
    .select()
    .from(answers)
    .where(isAnswerOfNote(noteId))
    .orderBy(desc(answers.createdAt));
  return rows.flatMap(row => buildAnswer(row) ?? []);
}

export async function loadAnswerChanges(
  database: Queryable,
  answerIds: string[],
): Promise<SyncChange[]> {
  const rows = await database.select().from(answers).where(isAnyOf(answers.id, answerIds));
  return rows.map(row => {
    const answer = buildAnswer(row);
    return answer ? { type: 'answer', answer } : { type: 'answer_removed', id: row.id };
  });
}

import type { AnswerKind, AnswerPoint, ErrorCode, JobStatus } from '@sayline/contracts';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { notes } from './notes';

export const answers = pgTable(
  'answers',
  {
    id: uuid().primaryKey(),
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    kind: text().$type<AnswerKind>().notNull(),
    prompt: text().notNull(),
    points: jsonb().$type<AnswerPoint[]>().notNull().default([]),
    transcriptRevision: integer().notNull(),
    /** A deleted row stays without its text, so that a repeated request does not restore it. */
    status: text().$type<JobStatus | 'deleted'>().notNull().default('pending'),
    errorCode: text().$type<ErrorCode>(),
    modelVersion: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    index().on(table.noteId),
    index('answers_pending_index')
      .on(table.noteId)
      .where(sql`status = 'pending'`),
  ],
);
export type AnswerRow = typeof answers.$inferSelect;

import type { ErrorCode, JobStatus } from '@sayline/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { notes } from './notes';

export const translations = pgTable(
  'translations',
  {
    id: uuid().primaryKey().defaultRandom(),
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    /** A code of LANGUAGES. */
    targetLanguage: text().notNull(),
    transcriptRevision: integer().notNull(),
    status: text().$type<JobStatus>().notNull().default('pending'),
    errorCode: text().$type<ErrorCode>(),
    progress: real().notNull().default(0),
    /** True once every segment has a text. It stays true while a correction is translated. */
    hasAllSegments: boolean().notNull().default(false),
    modelVersion: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    unique('translations_note_language_unique').on(table.noteId, table.targetLanguage),
    index('translations_pending_index')
      .on(table.noteId)
      .where(sql`status = 'pending'`),
  ],
);
export type TranslationRow = typeof translations.$inferSelect;

export const translatedSegments = pgTable(
  'translated_segments',
  {
    translationId: uuid()
      .notNull()
      .references(() => translations.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    text: text().notNull(),
    /** What was translated. The row is outdated while the segment's text differs. */
    sourceText: text().notNull(),
  },
  table => [primaryKey({ columns: [table.translationId, table.index] })],
);

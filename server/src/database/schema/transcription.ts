import type { ErrorCode } from '@sayline/contracts';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Word } from '../../transcription/timed-words';
import type { AssemblyState, ChunkWords } from '../../transcription/transcript-assembly';
import { notes } from './notes';

/** The uploaded bytes of a note, one object per row, without gaps or overlaps. */
export const audioParts = pgTable(
  'audio_parts',
  {
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    byteOffset: integer().notNull(),
    byteCount: integer().notNull(),
    objectKey: text().notNull(),
    /**
     * The length and duration of the whole ADTS frames from the start of the file to the end of
     * this part. Null from the first byte that is not ADTS.
     */
    adtsByteCount: integer(),
    adtsDurationMs: doublePrecision(),
  },
  table => [
    primaryKey({ columns: [table.noteId, table.byteOffset] }),
    index().on(table.noteId, table.adtsDurationMs),
  ],
);
export type AudioPartRow = typeof audioParts.$inferSelect;

/** A transcription in progress. A job whose run no longer exists does nothing. */
export const transcriptionRuns = pgTable('transcription_runs', {
  id: uuid().primaryKey().defaultRandom(),
  noteId: uuid()
    .notNull()
    .unique('transcription_runs_note_id_unique')
    .references(() => notes.id, { onDelete: 'cascade' }),
  /** True when the note keeps an earlier transcript until this run has finished. */
  isRetranscription: boolean().notNull().default(false),
  /** The prefix of this run's keys in the usage ledger; null when the run is free. */
  chargeId: uuid(),
  hasFreeLanguageChange: boolean().notNull().default(true),
  languageRequested: text().notNull(),
  /** For `auto`: null until decided, and `auto` when the recognizer reports no language. */
  languageDecided: text(),
  /** Why no further chunk is scheduled. */
  errorCode: text().$type<ErrorCode>(),
  scheduledChunkCount: integer().notNull().default(0),
  isFullyScheduled: boolean().notNull().default(false),
  /** The chunks from the start that have been merged into `assembly`. */
  mergedChunkCount: integer().notNull().default(0),
  assembly: jsonb().$type<AssemblyState>().notNull(),
  /** Provisional text is produced until this time. */
  watchedUntil: timestamp({ withTimezone: true }),
  hasProvisionalJob: boolean().notNull().default(false),
  /** The length of the recording when provisional text was last requested. */
  provisionalEndMs: integer().notNull().default(0),
  /** The unfinished chunk's words, and those of earlier chunks until they are merged. */
  provisionalChunks: jsonb().$type<ChunkWords[]>().notNull().default([]),
});
export type RunRow = typeof transcriptionRuns.$inferSelect;

export const transcriptionChunks = pgTable(
  'transcription_chunks',
  {
    runId: uuid()
      .notNull()
      .references(() => transcriptionRuns.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    /** The object of the decoded samples; null when they are decoded from ADTS frames on demand. */
    samplesKey: text(),
    /** Null until the chunk has been recognized. */
    words: jsonb().$type<Word[]>(),
    language: text(),
    isDefective: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.runId, table.index] })],
);
export type ChunkRow = typeof transcriptionChunks.$inferSelect;

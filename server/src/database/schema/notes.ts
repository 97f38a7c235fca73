import type {
  ErrorCode,
  NoteSource,
  NoteStatus,
  RecordingMode,
  Retranscription,
} from '@sayline/contracts';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { teams } from './teams';

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    title: text().notNull(),
    /** True when the user or an imported file named the note. */
    hasCustomTitle: boolean().notNull(),
    source: text().$type<NoteSource>().notNull(),
    mode: text().$type<RecordingMode>().notNull(),
    languageRequested: text().notNull(),
    languageDetected: text(),
    status: text().$type<NoteStatus>().notNull().default('draft'),
    errorCode: text().$type<ErrorCode>(),
    errorMessage: text(),
    progress: real().notNull().default(0),
    durationMs: integer().notNull().default(0),
    audioByteCount: integer().notNull().default(0),
    isAudioComplete: boolean().notNull().default(false),
    remoteAudioKey: text(),
    peaks: jsonb().$type<number[]>().notNull().default([]),
    transcriptRevision: integer().notNull().default(0),
    segmentCount: integer().notNull().default(0),
    wordCount: integer().notNull().default(0),
    modelVersion: text(),
    retranscription: jsonb().$type<Retranscription>(),
    hasFreeRetranscription: boolean().notNull().default(true),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.ownerId), index().on(table.teamId)],
);
export type NoteRow = typeof notes.$inferSelect;

/** Tombstones. A late write to one of these ids is refused instead of recreating the note. */
export const deletedNotes = pgTable(
  'deleted_notes',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deletedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.ownerId)],
);

export const segments = pgTable(
  'segments',
  {
    id: uuid().notNull().defaultRandom(),
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
    isCorrected: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.noteId, table.index] })],
);

export const bookmarks = pgTable(
  'bookmarks',
  {
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    positionMs: integer().notNull(),
    /** The row stays, so that a repeated create does not restore the bookmark. */
    isDeleted: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.noteId, table.id] })],
);

import type { AiAnswer, ErrorCode, Note } from '@sayline/contracts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { OutboxChange } from './outbox-change';
import type { TranslationSummary } from './types';

// Column types for queries. Keys, indexes and defaults are defined in migrations/.
// A `server...` column holds the state last received from the server. The column beside it holds
// that state with the outbox applied, and is what screens read.

export const notes = sqliteTable('notes', {
  id: text('id').primaryKey(),
  /** The initial local state until the server has the note. */
  serverNote: text('server_note', { mode: 'json' }).$type<Note>().notNull(),
  note: text('note', { mode: 'json' }).$type<Note>().notNull(),
  ownerId: text('owner_id').notNull(),
  teamId: text('team_id'),
  createdAtMs: integer('created_at_ms').notNull(),
  /** The server is working on the note, so sync polls. */
  isProcessing: integer('is_processing', { mode: 'boolean' }).notNull().default(false),
  isOnServer: integer('is_on_server', { mode: 'boolean' }).notNull(),
  isRecording: integer('is_recording', { mode: 'boolean' }).notNull().default(false),
  /** Null when this phone has nothing to send. `refused` comes with `uploadErrorCode`. */
  uploadState: text('upload_state', { enum: ['waiting', 'uploading', 'refused'] }),
  uploadErrorCode: text('upload_error_code').$type<ErrorCode>(),
  uploadedByteCount: integer('uploaded_byte_count').notNull().default(0),
  localAudioPath: text('local_audio_path'),
  localByteCount: integer('local_byte_count').notNull().default(0),
  isAudioDownloaded: integer('is_audio_downloaded', { mode: 'boolean' }).notNull().default(false),
  localDurationSec: integer('local_duration_sec').notNull().default(0),
  localPeaks: text('local_peaks', { mode: 'json' }).$type<number[]>(),
  playbackPositionMs: integer('playback_position_ms').notNull().default(0),
  /** The end of the Undo window of a deleted note. The note is hidden while this is set. */
  deleteAtMs: integer('delete_at_ms'),
});
export type NoteRow = typeof notes.$inferSelect;

export const segments = sqliteTable('segments', {
  noteId: text('note_id').notNull(),
  index: integer('segment_index').notNull(),
  startMs: integer('start_ms').notNull(),
  endMs: integer('end_ms').notNull(),
  isCorrected: integer('is_corrected', { mode: 'boolean' }).notNull(),
  text: text('text').notNull(),
  /** Set only while `text` is a pending correction. */
  serverText: text('server_text'),
});

export const translations = sqliteTable('translations', {
  id: text('id').primaryKey(),
  noteId: text('note_id').notNull(),
  isPending: integer('is_pending', { mode: 'boolean' }).notNull(),
  summary: text('summary', { mode: 'json' }).$type<TranslationSummary>().notNull(),
});

export const translatedSegments = sqliteTable('translated_segments', {
  translationId: text('translation_id').notNull(),
  index: integer('segment_index').notNull(),
  text: text('text').notNull(),
});

export const answers = sqliteTable('answers', {
  id: text('id').primaryKey(),
  noteId: text('note_id').notNull(),
  isPending: integer('is_pending', { mode: 'boolean' }).notNull(),
  serverAnswer: text('server_answer', { mode: 'json' }).$type<AiAnswer>().notNull(),
});

/** `name` is null for a tag that was deleted or merged. */
export const serverTags = sqliteTable('server_tags', {
  id: text('id').primaryKey(),
  name: text('name'),
  mergedIntoId: text('merged_into_id'),
});

/** `resolvedId` equals `id`, or names the tag that this one merged into and whose name it has. */
export const tags = sqliteTable('tags', {
  id: text('id').primaryKey(),
  resolvedId: text('resolved_id').notNull(),
  name: text('name').notNull(),
});

export const noteTags = sqliteTable('note_tags', {
  noteId: text('note_id').notNull(),
  tagId: text('tag_id').notNull(),
});

export const outbox = sqliteTable('outbox', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  noteId: text('note_id'),
  change: text('change', { mode: 'json' }).$type<OutboxChange>().notNull(),
  /** A sent change stays applied until a pull has delivered its outcome. */
  isSent: integer('is_sent', { mode: 'boolean' }).notNull().default(false),
});
export type OutboxEntry = typeof outbox.$inferSelect;

export const refusedChanges = sqliteTable('refused_changes', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  noteId: text('note_id'),
  type: text('type').$type<OutboxChange['type']>().notNull(),
  errorCode: text('error_code').$type<ErrorCode>().notNull(),
});

export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

/** One searchable text of a note. `source` is `title`, `transcript` or a translation id. */
export const searchDocuments = sqliteTable('search_documents', {
  id: integer('id').primaryKey(),
  noteId: text('note_id').notNull(),
  source: text('source').notNull(),
  /** The code point offset of each segment in `text`. */
  segmentOffsets: text('segment_offsets', { mode: 'json' }).$type<number[]>().notNull(),
  /** Folded, with `encodeSpaces` applied. */
  text: text('text').notNull(),
});

/** The search documents that are out of date. */
export const searchQueue = sqliteTable('search_queue', {
  noteId: text('note_id').notNull(),
  source: text('source').notNull(),
});

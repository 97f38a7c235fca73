import { z } from 'zod';
import { errorCodeSchema } from './errors';
import { AUTO_LANGUAGE } from './language-code';
import { MAX_SEGMENT_TEXT_LENGTH, MAX_TITLE_LENGTH } from './limits';
import { countSchema, fractionSchema, idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const segmentTextSchema = createTextSchema(MAX_SEGMENT_TEXT_LENGTH);

export const noteSourceSchema = z.enum(['recorded', 'imported']);
export type NoteSource = z.infer<typeof noteSourceSchema>;

export const recordingModeSchema = z.enum(['quick', 'meeting']);
export type RecordingMode = z.infer<typeof recordingModeSchema>;

const noteStatusSchema = z.enum(['draft', 'uploading', 'queued', 'transcribing', 'done', 'failed']);
export type NoteStatus = z.infer<typeof noteStatusSchema>;

const bookmarkSchema = z.object({ id: idSchema, positionMs: countSchema });
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const shareLinkSchema = z.object({
  id: z.string(),
  url: z.string(),
  includeAudio: z.boolean(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** A repeat transcription. The note stays `done`, with its old transcript, until this finishes. */
const retranscriptionSchema = z.object({
  language: z.string(),
  status: z.enum(['pending', 'failed']),
  progress: fractionSchema,
});
export type Retranscription = z.infer<typeof retranscriptionSchema>;

export const noteSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  teamId: idSchema.nullable(),
  title: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Measured from the audio; 0 until then. */
  durationSec: countSchema,
  source: noteSourceSchema,
  mode: recordingModeSchema,
  languageRequested: z.string(),
  languageDetected: z.string().nullable(),
  status: noteStatusSchema,
  /** Why the note is `failed`, or `usage_limit_exceeded` for a note held in `draft`. */
  errorCode: errorCodeSchema.nullable(),
  errorMessage: z.string().nullable(),
  /** The transcribed fraction of the audio. */
  progress: fractionSchema,
  /** The uploaded bytes. While `uploading`, sync may report a smaller number than the server has. */
  audioByteCount: countSchema,
  isAudioComplete: z.boolean(),
  /** Set once the audio can be downloaded. Its extension is that of the downloaded file. */
  remoteAudioKey: z.string().nullable(),
  /** Amplitudes from 0 to 255, evenly spaced over the audio; empty until measured. */
  peaks: z.array(z.int()),
  /** Increases when the transcript is replaced. */
  transcriptRevision: countSchema,
  segmentCount: countSchema,
  wordCount: countSchema,
  modelVersion: z.string().nullable(),
  retranscription: retranscriptionSchema.nullable(),
  hasFreeRetranscription: z.boolean(),
  bookmarks: z.array(bookmarkSchema),
  /** Empty for a reader other than the owner. */
  tagIds: z.array(idSchema),
  /** Null for a reader other than the owner. */
  shareLink: shareLinkSchema.nullable(),
});
export type Note = z.infer<typeof noteSchema>;

export const segmentSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  index: countSchema,
  startMs: countSchema,
  endMs: countSchema,
  /** The user's correction when there is one. */
  text: z.string(),
  isCorrected: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;

export const transcriptSchema = z.object({
  noteId: idSchema,
  fullText: z.string(),
  wordCount: countSchema,
  modelVersion: z.string(),
});
export type Transcript = z.infer<typeof transcriptSchema>;

export function getFullText(segments: readonly { text: string }[]): string {
  return segments.map(segment => segment.text).join(' ');
}

/** The language that the transcript is in, or null while it is unknown. */
export function getTranscriptLanguage(
  note: Pick<Note, 'languageRequested' | 'languageDetected'>,
): string | null {
  return note.languageRequested === AUTO_LANGUAGE ? note.languageDetected : note.languageRequested;
}

import { randomUUID } from 'node:crypto';
import { WAVEFORM_PEAK_COUNT } from '@sayline/contracts';
import type { ServerContext } from '@sayline/server/src/context';
import { runTransaction } from '@sayline/server/src/database/database';
import { notes, segments } from '@sayline/server/src/database/schema/notes';
import type { TimedText } from '@sayline/server/src/inference/speech-recognizer';
import { getNotePrefix } from '@sayline/server/src/notes/note-objects';
import { recordNoteChanges } from '@sayline/server/src/sync/record-changes';
import { countWords } from '@sayline/server/src/transcription/word-count';

const DEFAULT_SEGMENT_DURATION_MS = 5000;
const SEGMENTS_PER_INSERT = 1000;

export interface DoneNote extends Partial<typeof notes.$inferInsert> {
  ownerId: string;
  /** A plain string gets the five seconds that follow from its index. */
  segments: (string | TimedText)[];
  /** An M4A file. Without it, the note has no audio to play. */
  audio?: Uint8Array;
}

function assignTimes(segment: string | TimedText, index: number): TimedText {
  const startMs = index * DEFAULT_SEGMENT_DURATION_MS;
  return typeof segment === 'string'
    ? { text: segment, startMs, endMs: startMs + DEFAULT_SEGMENT_DURATION_MS }
    : segment;
}

function generatePeaks(): number[] {
  return Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, index) =>
    Math.round(40 + 215 * Math.abs(Math.sin(index * 1.7) * Math.cos(index * 0.31))),
  );
}

/** Stores a transcribed English note without running the pipeline, and returns its id. */
export async function insertDoneNote(
  { database, storage }: ServerContext,
  { segments: segmentInputs, audio, ...fields }: DoneNote,
): Promise<string> {
  const id = fields.id ?? randomUUID();
  const rows = segmentInputs.map(assignTimes).map((row, index) => ({ ...row, noteId: id, index }));
  const audioKey = `${getNotePrefix(id)}audio.m4a`;
  if (audio) {
    await storage.putObject(audioKey, audio);
  }
  await runTransaction(database, async transaction => {
    await transaction.insert(notes).values({
      id,
      title: 'Launch review',
      hasCustomTitle: true,
      source: 'recorded',
      mode: 'quick',
      languageRequested: 'auto',
      languageDetected: 'en',
      status: 'done',
      progress: 1,
      durationMs: rows.at(-1)?.endMs ?? 0,
      audioByteCount: audio?.length ?? 0,
      isAudioComplete: true,
      remoteAudioKey: audio ? audioKey : null,
      peaks: generatePeaks(),
      segmentCount: rows.length,
      wordCount: rows.reduce((total, row) => total + countWords(row.text), 0),
      modelVersion: 'sample',
      createdAt: new Date(),
      ...fields,
    });
    for (let offset = 0; offset < rows.length; offset += SEGMENTS_PER_INSERT) {
      await transaction.insert(segments).values(rows.slice(offset, offset + SEGMENTS_PER_INSERT));
    }
    await recordNoteChanges(
      transaction,
      { id, ownerId: fields.ownerId, teamId: fields.teamId ?? null },
      { segmentRange: { start: 0, end: rows.length } },
    );
  });
  return id;
}

import { buffer } from 'node:stream/consumers';
import { getAdtsDurationMs, scanAdtsFrames } from '@sayline/contracts';
import { and, desc, eq, gte, lte } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import { audioParts, type AudioPartRow } from '../database/schema/transcription';
import { ignoreAudioError } from './audio-error';
import { findLastPart, readUploadedBytes } from './audio-parts';
import { decodeAdtsFrames } from './decode-audio';

/** An AAC frame overlaps the one before it, so decoding starts this much before the requested time. */
const PREROLL_MS = 300;

type AdtsPosition = Pick<AudioPartRow, 'adtsByteCount' | 'adtsDurationMs'>;

const FILE_START: AdtsPosition = { adtsByteCount: 0, adtsDurationMs: 0 };
const NOT_ADTS: AdtsPosition = { adtsByteCount: null, adtsDurationMs: null };

/** Returns where the whole frames end once `bytes` are appended to the audio of `note`. */
export async function getAdtsPositionAfter(
  context: ServerContext,
  note: NoteRow,
  bytes: Uint8Array,
): Promise<AdtsPosition> {
  if (note.source !== 'recorded') {
    return NOT_ADTS;
  }
  const { adtsByteCount, adtsDurationMs } =
    (await findLastPart(context.database, note.id)) ?? FILE_START;
  if (adtsByteCount === null || adtsDurationMs === null) {
    return NOT_ADTS;
  }
  const partialFrameRange = { start: adtsByteCount, end: note.audioByteCount - 1 };
  const partialFrame =
    adtsByteCount < note.audioByteCount
      ? await buffer(readUploadedBytes(context, note.id, partialFrameRange))
      : Buffer.alloc(0);
  const scan = scanAdtsFrames(Buffer.concat([partialFrame, bytes]));
  return scan.hasInvalidHeader
    ? NOT_ADTS
    : {
        adtsByteCount: adtsByteCount + scan.byteCount,
        adtsDurationMs: adtsDurationMs + getAdtsDurationMs(scan.frames),
      };
}

/** The duration of the uploaded frames; null unless the note is a recording that is all ADTS. */
export async function getRecordedDurationMs(
  database: Queryable,
  noteId: string,
): Promise<number | null> {
  const durationMs = (await findLastPart(database, noteId))?.adtsDurationMs;
  return durationMs ? Math.floor(durationMs) : null;
}

/** Decodes a time range of a recording from its own frames, at a cost independent of `startMs`. */
export async function decodeRecordedAudio(
  context: ServerContext,
  noteId: string,
  startMs: number,
  durationMs: number,
): Promise<Int16Array> {
  const prerollStartMs = startMs - PREROLL_MS;
  const endMs = startMs + durationMs;
  const first = await findPositionBefore(context.database, noteId, prerollStartMs);
  const last =
    (await findPositionAfter(context.database, noteId, endMs)) ??
    (await findPositionBefore(context.database, noteId, endMs));
  const range = { start: first.adtsByteCount ?? 0, end: (last.adtsByteCount ?? 0) - 1 };
  const bytes = await buffer(readUploadedBytes(context, noteId, range));

  let frameEndMs = first.adtsDurationMs ?? 0;
  const frames = scanAdtsFrames(bytes)
    .frames.map(frame => {
      const frameStartMs = frameEndMs;
      frameEndMs += getAdtsDurationMs([frame]);
      return { ...frame, startMs: frameStartMs };
    })
    .filter(frame => frame.startMs >= prerollStartMs && frame.startMs < endMs);
  const frameBytes = frames.map(({ byteOffset, frameByteCount }) =>
    bytes.subarray(byteOffset, byteOffset + frameByteCount),
  );

  const offsetMs = Math.max(0, startMs - (frames[0]?.startMs ?? 0));
  const decoding = decodeAdtsFrames(Buffer.concat(frameBytes), offsetMs, durationMs);
  // One undecodable range must not cost the transcript of the rest.
  return (await decoding.catch(ignoreAudioError)) ?? new Int16Array(0);
}

async function findPositionBefore(
  database: Queryable,
  noteId: string,
  timeMs: number,
): Promise<AdtsPosition> {
  const [part] = await database
    .select()
    .from(audioParts)
    .where(and(eq(audioParts.noteId, noteId), lte(audioParts.adtsDurationMs, timeMs)))
    .orderBy(desc(audioParts.adtsDurationMs))
    .limit(1);
  return part ?? FILE_START;
}

async function findPositionAfter(
  database: Queryable,
  noteId: string,
  timeMs: number,
): Promise<AdtsPosition | undefined> {
  const [part] = await database
    .select()
    .from(audioParts)
    .where(and(eq(audioParts.noteId, noteId), gte(audioParts.adtsDurationMs, timeMs)))
    .orderBy(audioParts.adtsDurationMs)
    .limit(1);
  return part;
}

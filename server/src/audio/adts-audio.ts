import { getAdtsDurationMs, scanAdtsFrames } from '@sayline/contracts';
import { and, between, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { NoteRow } from '../database/schema/notes';
import { audioParts, type AudioPartRow } from '../database/schema/transcription';
import { readBytes } from '../read-bytes';
import { findLastPart, readParts, readUploadedBytes } from './audio-parts';
import type { AdtsClip } from './decode-audio';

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
  const { adtsByteCount, adtsDurationMs } =
    (await findLastPart(context.database, note.id)) ?? FILE_START;
  if (adtsByteCount === null || adtsDurationMs === null) {
    return NOT_ADTS;
  }
  const partialFrameRange = { start: adtsByteCount, end: note.audioByteCount - 1 };
  const partialFrame =
    adtsByteCount < note.audioByteCount
      ? await readBytes(readUploadedBytes(context, note.id, partialFrameRange))
      : Buffer.alloc(0);
  const scan = scanAdtsFrames(Buffer.concat([partialFrame, bytes]));
  return scan.hasInvalidHeader
    ? NOT_ADTS
    : {
        adtsByteCount: adtsByteCount + scan.byteCount,
        adtsDurationMs: adtsDurationMs + getAdtsDurationMs(scan.frames),
      };
}

/** The duration of the uploaded frames; null unless all of the audio is ADTS. */
export async function findAdtsDurationMs(
  database: Queryable,
  noteId: string,
): Promise<number | null> {
  const durationMs = (await findLastPart(database, noteId))?.adtsDurationMs;
  return durationMs ? Math.floor(durationMs) : null;
}

/**
 * Reads `durationMs` from each of the ascending `startTimesMs`, at a cost independent of their
 * position. An AAC decoder's noise substitution depends on where it started, so each range is
 * decoded from its own frames: a recording and an import of it then give identical samples.
 */
export async function readAdtsClips(
  context: ServerContext,
  noteId: string,
  startTimesMs: number[],
  durationMs: number,
): Promise<AdtsClip[]> {
  const firstMs = Math.min(...startTimesMs) - PREROLL_MS;
  const frames = await readFrames(context, noteId, firstMs, Math.max(...startTimesMs) + durationMs);
  return startTimesMs.map(startMs => {
    const clipFrames = frames.filter(
      frame => frame.startMs >= startMs - PREROLL_MS && frame.startMs < startMs + durationMs,
    );
    return {
      frames: Buffer.concat(clipFrames.map(frame => frame.bytes)),
      isMono: clipFrames.every(frame => frame.channelCount === 1),
      offsetMs: Math.max(0, startMs - (clipFrames[0]?.startMs ?? 0)),
      durationMs,
    };
  });
}

/** From the last part that ends by `startMs` to the first that ends at or after `endMs`. */
const selectPartsAroundTimes = definePreparedQuery('select_parts_around_times', database => {
  const isOfNote = eq(audioParts.noteId, sql.placeholder('noteId'));
  const partEndMs = audioParts.adtsDurationMs;
  const firstEndMs = sql`(select coalesce(max(${partEndMs}), 0) from ${audioParts}
    where ${isOfNote} and ${partEndMs} <= ${sql.placeholder('startMs')})`;
  const lastEndMs = sql`(select coalesce(min(${partEndMs}), 'infinity') from ${audioParts}
    where ${isOfNote} and ${partEndMs} >= ${sql.placeholder('endMs')})`;
  return database
    .select()
    .from(audioParts)
    .where(and(isOfNote, between(partEndMs, firstEndMs, lastEndMs)))
    .orderBy(audioParts.byteOffset);
});

/** Returns the frames of the parts that cover the time from `startMs` to `endMs`. */
async function readFrames(
  { database, storage }: ServerContext,
  noteId: string,
  startMs: number,
  endMs: number,
): Promise<{ startMs: number; channelCount: number; bytes: Buffer }[]> {
  const parts = await selectPartsAroundTimes(database, { noteId, startMs, endMs });
  const first = parts.find(part => (part.adtsDurationMs ?? 0) <= startMs) ?? FILE_START;
  const last = parts.at(-1) ?? FILE_START;
  const range = { start: first.adtsByteCount ?? 0, end: (last.adtsByteCount ?? 0) - 1 };
  const bytes = await readBytes(readParts(storage, parts, range));

  let positionMs = first.adtsDurationMs ?? 0;
  return scanAdtsFrames(bytes).frames.map(frame => {
    // Rounding to microseconds removes the floating-point error, which depends on the part sizes.
    const frameStartMs = Math.round(positionMs * 1000) / 1000;
    positionMs += getAdtsDurationMs([frame]);
    return {
      startMs: frameStartMs,
      channelCount: frame.channelCount,
      bytes: bytes.subarray(frame.byteOffset, frame.byteOffset + frame.frameByteCount),
    };
  });
}

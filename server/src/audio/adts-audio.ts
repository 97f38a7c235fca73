import { getAdtsDurationMs, scanAdtsFrames } from '@sayline/contracts';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { NoteRow } from '../database/schema/notes';
import { audioParts, type AudioPartRow } from '../database/schema/transcription';
import { findLastPart, readUploadedBytes } from './audio-parts';
import { decodeAdtsClip } from './clip-batches';
import { readBytes } from './read-bytes';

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
 * Decodes `durationMs` from each of the ascending `startTimesMs`, at a cost independent of their
 * position. An AAC decoder's noise substitution depends on where it started, so each range is
 * decoded from its own frames: a recording and an import of it then give identical samples.
 */
export async function decodeAdtsRanges(
  context: ServerContext,
  noteId: string,
  startTimesMs: number[],
  durationMs: number,
): Promise<Int16Array[]> {
  const firstMs = Math.min(...startTimesMs) - PREROLL_MS;
  const frames = await readFrames(context, noteId, firstMs, Math.max(...startTimesMs) + durationMs);
  const clips = startTimesMs.map(startMs => {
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
  return Promise.all(clips.map(decodeAdtsClip));
}

/** Returns the frames of the parts that cover the time from `startMs` to `endMs`. */
async function readFrames(
  context: ServerContext,
  noteId: string,
  startMs: number,
  endMs: number,
): Promise<{ startMs: number; channelCount: number; bytes: Buffer }[]> {
  const first = await findPositionBefore(context.database, noteId, startMs);
  const last =
    (await findPositionAfter(context.database, noteId, endMs)) ??
    (await findPositionBefore(context.database, noteId, endMs));
  const range = { start: first.adtsByteCount ?? 0, end: (last.adtsByteCount ?? 0) - 1 };
  const bytes = await readBytes(readUploadedBytes(context, noteId, range));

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

const selectPartBefore = definePreparedQuery('select_part_before', database =>
  database
    .select()
    .from(audioParts)
    .where(
      and(
        eq(audioParts.noteId, sql.placeholder('noteId')),
        lte(audioParts.adtsDurationMs, sql.placeholder('timeMs')),
      ),
    )
    .orderBy(desc(audioParts.adtsDurationMs))
    .limit(1),
);

async function findPositionBefore(
  database: Queryable,
  noteId: string,
  timeMs: number,
): Promise<AdtsPosition> {
  const [part] = await selectPartBefore(database, { noteId, timeMs });
  return part ?? FILE_START;
}

const selectPartAfter = definePreparedQuery('select_part_after', database =>
  database
    .select()
    .from(audioParts)
    .where(
      and(
        eq(audioParts.noteId, sql.placeholder('noteId')),
        gte(audioParts.adtsDurationMs, sql.placeholder('timeMs')),
      ),
    )
    .orderBy(audioParts.adtsDurationMs)
    .limit(1),
);

async function findPositionAfter(
  database: Queryable,
  noteId: string,
  timeMs: number,
): Promise<AdtsPosition | undefined> {
  const [part] = await selectPartAfter(database, { noteId, timeMs });
  return part;
}

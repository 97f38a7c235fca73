import { extname } from 'node:path';
import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ServerContext } from '../context';
import type { NoteRow } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { ByteRange } from '../storage/object-storage';
import { findLastPart, readUploadedBytes } from './audio-parts';

const CONTENT_TYPES: Record<string, string> = {
  '.aac': 'audio/aac',
  '.m4a': 'audio/mp4',
  '.mp3': 'audio/mpeg',
  '.wav': 'audio/wav',
};
const UNSATISFIABLE_RANGE = -1;

interface AudioSource {
  extension: string;
  byteCount: number;
  read(range: ByteRange): Promise<Readable>;
}

/** Answers with the note's audio, or the byte range that the request names. Checks no access. */
export async function sendNoteAudio(
  context: ServerContext,
  note: NoteRow,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { extension, byteCount, read } = await findAudioSource(context, note);
  const entityTag = `"${byteCount}${extension}"`;
  const { range: rangeHeader = '', 'if-range': ifRange = entityTag } = reply.request.headers;
  const isRangeRequest = rangeHeader.startsWith('bytes=') && ifRange === entityTag;
  const ranges = isRangeRequest ? parseRange(byteCount, rangeHeader, { combine: true }) : [];
  if (ranges === UNSATISFIABLE_RANGE) {
    return reply.code(416).header('content-range', `bytes */${byteCount}`).send();
  }

  // HTTP allows the whole file as the answer to a malformed header or to several ranges.
  const requestedRange = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = requestedRange ?? { start: 0, end: byteCount - 1 };
  const body = await read({ start, end });
  if (requestedRange) {
    reply.code(206).header('content-range', `bytes ${start}-${end}/${byteCount}`);
  }
  return reply
    .type(CONTENT_TYPES[extension] ?? 'application/octet-stream')
    .headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1, etag: entityTag })
    .send(body);
}

/** A recording that was never finished has no playback audio, but its ADTS frames play as they are. */
async function findAudioSource(context: ServerContext, note: NoteRow): Promise<AudioSource> {
  const { storage, database } = context;
  const { remoteAudioKey } = note;
  if (remoteAudioKey !== null) {
    return {
      extension: extname(remoteAudioKey),
      byteCount: await storage.getByteCount(remoteAudioKey),
      read: range => storage.readObject(remoteAudioKey, range),
    };
  }
  const byteCount = (await findLastPart(database, note.id))?.adtsByteCount;
  if (!byteCount) {
    throw new ApiError('audio_not_ready', `Note ${note.id} has no playable audio yet`);
  }
  return {
    extension: '.aac',
    byteCount,
    read: async range => Readable.from(readUploadedBytes(context, note.id, range)),
  };
}

import { findAdtsDurationMs, readAdtsClips } from '../audio/adts-audio';
import { withAudioFile } from '../audio/audio-parts';
import { decodeAdtsClip, decodeReadableClips } from '../audio/clip-batches';
import { decodeFileWindows } from '../audio/decode-audio';
import type { ServerContext } from '../context';
import type { NoteRow } from '../database/schema/notes';
import { CHUNK_DURATION_MS, CHUNK_OVERLAP_MS, countChunks, getChunkStartMs } from './chunk-layout';

const ADTS_CHUNKS_PER_PROCESS = 10;

/** Decodes the chunk `index` of a note whose uploaded audio is ADTS. */
export async function decodeAdtsChunk(
  context: ServerContext,
  noteId: string,
  index: number,
): Promise<Int16Array> {
  const startTimesMs = [getChunkStartMs(index)];
  const [clip] = await readAdtsClips(context, noteId, startTimesMs, CHUNK_DURATION_MS);
  return clip ? decodeAdtsClip(clip) : new Int16Array(0);
}

/** Calls `consume` with the samples of all chunks in order, which are decoded as it reads them. */
export async function withDecodedChunks(
  context: ServerContext,
  note: NoteRow,
  signal: AbortSignal,
  consume: (chunks: AsyncIterable<Int16Array>) => Promise<void>,
): Promise<void> {
  // The parts of a `done` note can be deleted at any moment.
  const adtsDurationMs =
    note.status === 'done' ? null : await findAdtsDurationMs(context.database, note.id);
  if (adtsDurationMs !== null) {
    return consume(decodeAdtsChunks(context, note.id, countChunks(adtsDurationMs), signal));
  }
  const options = { durationMs: CHUNK_DURATION_MS, overlapMs: CHUNK_OVERLAP_MS, signal };
  return withAudioFile(context, note, filePath => consume(decodeFileWindows(filePath, options)));
}

async function* decodeAdtsChunks(
  context: ServerContext,
  noteId: string,
  chunkCount: number,
  signal: AbortSignal,
): AsyncGenerator<Int16Array> {
  const startTimesMs = Array.from({ length: chunkCount }, (_, index) => getChunkStartMs(index));
  for (let index = 0; index < chunkCount; index += ADTS_CHUNKS_PER_PROCESS) {
    signal.throwIfAborted();
    const batch = startTimesMs.slice(index, index + ADTS_CHUNKS_PER_PROCESS);
    yield* await decodeReadableClips(
      await readAdtsClips(context, noteId, batch, CHUNK_DURATION_MS),
    );
  }
}

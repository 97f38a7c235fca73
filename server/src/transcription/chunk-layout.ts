export const CHUNK_DURATION_MS = 30_000;
export const CHUNK_OVERLAP_MS = 1000;
export const CHUNK_STRIDE_MS = CHUNK_DURATION_MS - CHUNK_OVERLAP_MS;

export function getChunkStartMs(chunkIndex: number): number {
  return chunkIndex * CHUNK_STRIDE_MS;
}

/** The number of chunks that cover `durationMs`; the last one may be short. */
export function countChunks(durationMs: number): number {
  return Math.max(1, Math.ceil((durationMs - CHUNK_OVERLAP_MS) / CHUNK_STRIDE_MS));
}

/** The number of full-length chunks within `durationMs` of a recording that still grows. */
export function countFullChunks(durationMs: number): number {
  return Math.max(0, Math.floor((durationMs - CHUNK_OVERLAP_MS) / CHUNK_STRIDE_MS));
}

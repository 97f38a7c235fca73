/** How often a running recording is uploaded, and so how often its provisional text can change. */
export const RECORDING_PART_INTERVAL_MS = 5000;

/** About the time that the server takes to decode and recognize a part. */
const NEW_PART_POLL_DELAY_MS = 1500;
const RECOGNIZING_POLL_DELAY_MS = 1000;
/** Short enough that the server goes on producing provisional text. */
const IDLE_POLL_DELAY_MS = 5000;

/**
 * The time until the next poll of the live transcript, given the last one's `processedByteCount`.
 * It starts again whenever it changes.
 */
export function getLivePollDelayMs(
  processedByteCount: number | null,
  uploadedByteCount: number,
): number {
  if (processedByteCount === null) {
    return RECOGNIZING_POLL_DELAY_MS;
  }
  return processedByteCount < uploadedByteCount ? NEW_PART_POLL_DELAY_MS : IDLE_POLL_DELAY_MS;
}

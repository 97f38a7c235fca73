/** How often a running recording is uploaded, and so how often its provisional text can change. */
export const RECORDING_PART_INTERVAL_MS = 5000;

const ACTIVE_POLL_DELAY_MS = 800;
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
  const isTextExpected = processedByteCount === null || processedByteCount < uploadedByteCount;
  return isTextExpected ? ACTIVE_POLL_DELAY_MS : IDLE_POLL_DELAY_MS;
}

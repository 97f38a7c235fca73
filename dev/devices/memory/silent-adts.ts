/** One AAC-LC frame of silence: 1,024 samples at 16 kHz, mono. */
const SILENT_FRAME = [0xff, 0xf1, 0x60, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x18, 0x20, 0x07];
export const FRAME_DURATION_MS = 64;

/** Decodable ADTS, with `durationMs` rounded down to whole frames. */
export function createSilentAdts(durationMs: number): Uint8Array {
  const frameCount = Math.floor(durationMs / FRAME_DURATION_MS);
  const bytes = new Uint8Array(frameCount * SILENT_FRAME.length);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    bytes.set(SILENT_FRAME, frameIndex * SILENT_FRAME.length);
  }
  return bytes;
}

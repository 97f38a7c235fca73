import DataLoader from 'dataloader';
import { ignoreAudioError } from './audio-error';
import { decodeAdtsClips, type AdtsClip } from './decode-audio';

/** Starting ffmpeg costs as much CPU as decoding about ten clips. */
const BATCH_INTERVAL_MS = 250;
/** After an idle time, this many further batches start without that interval. */
const BURST_BATCH_COUNT = 3;
const MAX_BATCH_CLIP_COUNT = 20;

let nextBatchTimeMs = -Infinity;

/** A token bucket. */
function scheduleBatch(dispatch: () => void): void {
  const nowMs = performance.now();
  const startTimeMs = Math.max(nextBatchTimeMs, nowMs - BURST_BATCH_COUNT * BATCH_INTERVAL_MS);
  nextBatchTimeMs = startTimeMs + BATCH_INTERVAL_MS;
  setTimeout(dispatch, Math.max(0, startTimeMs - nowMs));
}

/** An undecodable clip gives no samples, so that it does not cost the transcript of the others. */
async function decodeReadableClips(clips: readonly AdtsClip[]): Promise<Int16Array[]> {
  const results = await decodeAdtsClips(clips).catch(ignoreAudioError);
  if (results || clips.length === 1) {
    return results ?? [new Int16Array(0)];
  }
  return (await Promise.all(clips.map(clip => decodeReadableClips([clip])))).flat();
}

const clipLoader = new DataLoader(decodeReadableClips, {
  cache: false,
  maxBatchSize: MAX_BATCH_CLIP_COUNT,
  batchScheduleFn: scheduleBatch,
});

/** Starts at once in an idle process. In a busy one, the clips of all notes share ffmpeg runs. */
export function decodeAdtsClip(clip: AdtsClip): Promise<Int16Array> {
  return clipLoader.load(clip);
}

import DataLoader from 'dataloader';
import { ignoreAudioError } from './audio-error';
import { decodeAdtsClips, type AdtsClip } from './decode-audio';

/** Starting ffmpeg costs as much CPU as decoding about ten clips. */
const MIN_BATCH_INTERVAL_MS = 300;
const MAX_BATCH_CLIP_COUNT = 20;

let lastBatchTimeMs = -Infinity;

function scheduleBatch(dispatch: () => void): void {
  const delayMs = Math.max(0, lastBatchTimeMs + MIN_BATCH_INTERVAL_MS - performance.now());
  setTimeout(() => {
    lastBatchTimeMs = performance.now();
    dispatch();
  }, delayMs);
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

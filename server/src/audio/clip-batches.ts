import DataLoader from 'dataloader';
import { ignoreAudioError } from './audio-error';
import { decodeAdtsClips, type AdtsClip } from './decode-audio';

/** Starting ffmpeg costs as much CPU as decoding about twenty clips, so a busy process waits. */
const DELAY_PER_RECENT_CLIP_MS = 60;
const MAX_DELAY_MS = 1000;
const RECENT_DURATION_MS = 1000;
const MAX_BATCH_CLIP_COUNT = 40;

let recentClipCount = 0;

/** An undecodable clip gives no samples, so that it does not cost the transcript of the others. */
export async function decodeReadableClips(clips: readonly AdtsClip[]): Promise<Int16Array[]> {
  const results = await decodeAdtsClips(clips).catch(ignoreAudioError);
  if (results || clips.length === 1) {
    return results ?? [new Int16Array(0)];
  }
  return (await Promise.all(clips.map(clip => decodeReadableClips([clip])))).flat();
}

const clipLoader = new DataLoader(decodeReadableClips, {
  cache: false,
  maxBatchSize: MAX_BATCH_CLIP_COUNT,
  batchScheduleFn: dispatch =>
    setTimeout(dispatch, Math.min(MAX_DELAY_MS, recentClipCount * DELAY_PER_RECENT_CLIP_MS)),
});

/** Starts at once in an idle process. In a busy one, the clips of all notes share ffmpeg runs. */
export function decodeAdtsClip(clip: AdtsClip): Promise<Int16Array> {
  const samples = clipLoader.load(clip);
  recentClipCount++;
  setTimeout(() => recentClipCount--, RECENT_DURATION_MS).unref();
  return samples;
}

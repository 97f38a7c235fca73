import { isSilent, LEVEL_WINDOW_MS, measureLevels } from '@sayline/server/src/audio/pcm';
import type { RecognizedSegment, TimedText } from '@sayline/server/src/inference/speech-recognizer';

const WORD_DURATION_MS = 400;

/** Repeats or cuts `texts` so that they fill the time from the first sound to the last. */
export function spreadWordsOverSound(texts: string[], samples: Int16Array): TimedText[] {
  const audibleFlags = measureLevels(samples).map(level => !isSilent([level]));
  if (!audibleFlags.includes(true)) {
    return [];
  }
  const startMs = audibleFlags.indexOf(true) * LEVEL_WINDOW_MS;
  const durationMs = (audibleFlags.lastIndexOf(true) + 1) * LEVEL_WINDOW_MS - startMs;
  const wordCount = Math.ceil(durationMs / WORD_DURATION_MS);
  return Array.from({ length: wordCount }, (_, index) => ({
    text: texts[index % texts.length] ?? '',
    startMs: startMs + Math.round((durationMs * index) / wordCount),
    endMs: startMs + Math.round((durationMs * (index + 1)) / wordCount),
  }));
}

/** Returns one segment per sentence or pause. Each word must carry the space before it. */
export function groupWordsIntoSegments(words: TimedText[]): RecognizedSegment[] {
  const segments: RecognizedSegment[] = [];
  for (const word of words) {
    const segment = segments.at(-1);
    if (segment && !/[.。]$/.test(segment.text) && word.startMs - segment.endMs < 1000) {
      segment.text += word.text;
      segment.endMs = word.endMs;
      segment.words.push(word);
    } else {
      segments.push({ ...word, words: [word], noSpeechProbability: null });
    }
  }
  return segments;
}

import type { RecognizedSegment } from '../inference/speech-recognizer';
import { isNonSpeech } from './hallucinations';
import { collapseCharacterLoops, collapseWordLoops } from './repetition-loops';
import { getSegmentWords, type Word } from './timed-words';

/** Whisper rounds times, so a slight overrun is clamped without counting as a defect. */
const MAX_OVERRUN_MS = 2000;

interface CleanedRecognition {
  /** With ascending times inside the chunk. */
  words: Word[];
  /** True when the output looped, held only punctuation, or ran past the end of the chunk. */
  isDefective: boolean;
}

/** Converts a recognizer's segments to words. `audio` describes the chunk that it was given. */
export function cleanRecognition(
  segments: RecognizedSegment[],
  audio: { durationMs: number; levels: number[] },
): CleanedRecognition {
  const speechSegments = segments.filter(
    segment => segment.text.trim() !== '' && !isNonSpeech(segment, audio.levels),
  );
  const recognizedWords = speechSegments.flatMap(segment =>
    getSegmentWords({ ...segment, text: collapseCharacterLoops(segment.text) }),
  );
  const words = collapseWordLoops(recognizedWords);

  const hasLoop =
    words.length < recognizedWords.length ||
    speechSegments.some(({ text }) => collapseCharacterLoops(text) !== text);
  const isPunctuationOnly = speechSegments.length > 0 && words.length === 0;
  const hasOverrun = speechSegments.some(({ endMs }) => endMs > audio.durationMs + MAX_OVERRUN_MS);
  return {
    words: clampTimes(words, audio.durationMs),
    isDefective: hasLoop || isPunctuationOnly || hasOverrun,
  };
}

function clampTimes(words: Word[], durationMs: number): Word[] {
  let minStartMs = 0;
  return words.map(word => {
    const startMs = Math.min(Math.max(word.startMs, minStartMs), durationMs);
    minStartMs = startMs;
    return { ...word, startMs, endMs: Math.min(Math.max(word.endMs, startMs), durationMs) };
  });
}

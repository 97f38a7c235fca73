import { SAMPLES_PER_MS } from '@sayline/server/src/audio/pcm';
import type { TimedText } from '@sayline/server/src/inference/speech-recognizer';
import { getScriptWord, getScriptWords, SCRIPT_LANGUAGES, type ScriptLanguage } from './scripts';
import { readToneBursts, writeToneBurst } from './tone-code';

const CODES_PER_LANGUAGE = 64;
const WORD_DURATION_MS = 300;
/** Does not divide the chunk stride, so each chunk boundary cuts a word at another point. */
const WORD_INTERVAL_MS = 410;

export interface ToneSpeechOptions {
  durationSec: number;
  language?: ScriptLanguage;
  /** Ranges of seconds without speech. */
  pauses?: [startSec: number, endSec: number][];
  /** The peak, as a fraction of full scale. */
  amplitude?: number;
}

export interface ToneSpeech {
  samples: Int16Array;
  words: TimedText[];
  text: string;
}

interface ToneWord {
  language: string;
  wordIndex: number;
  startMs: number;
  endMs: number;
}

/** Generates audio in which each word of a script is a tone burst that survives lossy codecs. */
export function generateToneSpeech(options: ToneSpeechOptions): ToneSpeech {
  const { durationSec, language = 'en', pauses = [], amplitude = 0.3 } = options;
  const samples = new Int16Array(Math.round(durationSec * 1000 * SAMPLES_PER_MS));
  const firstCode = SCRIPT_LANGUAGES.indexOf(language) * CODES_PER_LANGUAGE;
  const words: TimedText[] = [];
  for (let endMs = WORD_INTERVAL_MS; endMs <= durationSec * 1000; endMs += WORD_INTERVAL_MS) {
    const startMs = endMs - WORD_DURATION_MS;
    if (pauses.some(([startSec, endSec]) => endMs > startSec * 1000 && startMs < endSec * 1000)) {
      continue;
    }
    const wordIndex = words.length % getScriptWords(language).length;
    writeToneBurst(samples, { code: firstCode + wordIndex, startMs, endMs }, amplitude);
    words.push({ text: getScriptWord(language, wordIndex), startMs, endMs });
  }
  const text = words.map(word => word.text).join('');
  return { samples, words, text: text.trim() };
}

export function readToneWords(samples: Int16Array): ToneWord[] {
  return readToneBursts(samples).map(({ code, startMs, endMs }) => ({
    language: SCRIPT_LANGUAGES[Math.floor(code / CODES_PER_LANGUAGE)] ?? 'en',
    wordIndex: code % CODES_PER_LANGUAGE,
    startMs,
    endMs,
  }));
}

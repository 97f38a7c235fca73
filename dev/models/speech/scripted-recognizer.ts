import { setTimeout } from 'node:timers/promises';
import type {
  Recognition,
  RecognitionRequest,
  SpeechRecognizer,
} from '@sayline/server/src/inference/speech-recognizer';
import { getScriptWord, getScriptWords } from './scripts';
import { readToneWords } from './tone-speech';
import { groupWordsIntoSegments, spreadWordsOverSound } from './word-timing';

export interface ScriptedRecognizerOptions {
  /** The time that one request takes. */
  latencyMs?: number;
  /** False imitates a server that reports only segment times. */
  hasWordTimes?: boolean;
}

/**
 * A deterministic recognizer. It reads back the words, times and language of `generateToneSpeech`,
 * and answers any other sound with fixed sentences. When the request names a language, the words
 * come from that language's script, as a real model would mishear them.
 */
export class ScriptedRecognizer implements SpeechRecognizer {
  readonly modelVersion = 'scripted';

  constructor(private readonly options: ScriptedRecognizerOptions = {}) {}

  async recognize(request: RecognitionRequest): Promise<Recognition> {
    const { latencyMs = 0, hasWordTimes = true } = this.options;
    const latency = setTimeout(latencyMs);

    const toneWords = readToneWords(request.samples);
    const language = request.language ?? toneWords[0]?.language ?? 'en';
    const words =
      toneWords.length === 0
        ? spreadWordsOverSound(getScriptWords(language), request.samples)
        : toneWords.map(({ wordIndex, startMs, endMs }) => ({
            text: getScriptWord(language, wordIndex),
            startMs,
            endMs,
          }));
    const segments = groupWordsIntoSegments(words).map(segment =>
      hasWordTimes ? segment : { ...segment, words: [] },
    );

    await latency;
    return { language, segments };
  }
}

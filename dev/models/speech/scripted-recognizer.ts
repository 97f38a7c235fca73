import type {
  Recognition,
  RecognitionRequest,
  SpeechRecognizer,
} from '@sayline/server/src/inference/speech-recognizer';
import { getScriptWord, getScriptWords } from './scripts';
import { readToneWords } from './tone-speech';
import { groupWordsIntoSegments, spreadWordsOverSound } from './word-timing';

/**
 * A deterministic recognizer. It reads back the words, times and language of `generateToneSpeech`,
 * and answers any other sound with fixed sentences. When the request names a language, the words
 * come from that language's script, as a real model would mishear them.
 */
export class ScriptedRecognizer implements SpeechRecognizer {
  readonly modelVersion = 'scripted';

  async recognize(request: RecognitionRequest): Promise<Recognition> {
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
    return { language, segments: groupWordsIntoSegments(words) };
  }
}

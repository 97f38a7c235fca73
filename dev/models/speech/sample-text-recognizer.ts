import type {
  Recognition,
  RecognitionRequest,
  SpeechRecognizer,
} from '@sayline/server/src/inference/speech-recognizer';
import { splitWords } from '@sayline/server/src/transcription/word-count';
import { groupWordsIntoSegments, spreadWordsOverSound } from './word-timing';

const SAMPLE_WORDS = splitWords(
  ' This is sample text, not what was said. No speech recognizer is installed on this machine.' +
    ' Install PocketSphinx or set SPEECH_BASE_URL to get a real transcript.',
);

/** Answers every sound with text that says it is a sample. */
export class SampleTextRecognizer implements SpeechRecognizer {
  readonly modelVersion = 'sample-text';

  async recognize({ samples }: RecognitionRequest): Promise<Recognition> {
    return {
      language: 'en',
      segments: groupWordsIntoSegments(spreadWordsOverSound(SAMPLE_WORDS, samples)),
    };
  }
}

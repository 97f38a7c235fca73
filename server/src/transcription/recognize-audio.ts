import { getDurationMs, isSilent, measureLevels } from '../audio/pcm';
import type { RecognitionRequest, SpeechRecognizer } from '../inference/speech-recognizer';
import { cleanRecognition } from './clean-recognition';
import type { Word } from './timed-words';

/** whisper.cpp refuses less than this, and no word fits into it. */
const MIN_DURATION_MS = 100;

export interface RecognizedAudio {
  /** Times are relative to the start of the audio. */
  words: Word[];
  /** The language that the audio was recognized in; null for silence or when it is not reported. */
  language: string | null;
  isDefective: boolean;
}

/** Recognizes and cleans one chunk. Silence is not sent to `recognizer`. */
export async function recognizeAudio(
  recognizer: SpeechRecognizer,
  request: RecognitionRequest,
): Promise<RecognizedAudio> {
  const durationMs = getDurationMs(request.samples);
  const levels = measureLevels(request.samples);
  if (durationMs < MIN_DURATION_MS || isSilent(levels)) {
    return { words: [], language: null, isDefective: false };
  }
  const recognition = await recognizer.recognize(request);
  return {
    ...cleanRecognition(recognition.segments, { durationMs, levels }),
    language: request.language ?? recognition.language,
  };
}

/** Like `recognizeAudio`, but a defective result is requested once more and the better one wins. */
export async function recognizeAudioWithRetry(
  recognizer: SpeechRecognizer,
  request: Omit<RecognitionRequest, 'isRetry'>,
): Promise<RecognizedAudio> {
  const first = await recognizeAudio(recognizer, { ...request, isRetry: false });
  if (!first.isDefective) {
    return first;
  }
  const second = await recognizeAudio(recognizer, { ...request, isRetry: true });
  const isSecondClean = !second.isDefective && second.words.length > 0;
  return isSecondClean || second.words.length > first.words.length ? second : first;
}

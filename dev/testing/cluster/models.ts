import { convertBytesToSamples } from '@sayline/server/src/audio/pcm';
import type { SpeechRecognizer, TimedText } from '@sayline/server/src/inference/speech-recognizer';
import {
  createCompletion,
  readInputLines,
  type ChatRequest,
} from '../../models/language/scripted-chat-server';
import { ScriptedRecognizer } from '../../models/speech/scripted-recognizer';
import type { Model } from './model-server';

const WAV_HEADER_BYTE_COUNT = 44;
const POINT_COUNT = 5;
export const GENERATED_TITLE = 'Generated headline';

export function translateText(text: string): string {
  return `Übersetzt: ${text}`;
}

function formatTimes({ startMs, endMs }: TimedText): { start: number; end: number } {
  return { start: startMs / 1000, end: endMs / 1000 };
}

/** Answers in `verbose_json`. The default recognizer reads tone-coded speech. */
export function createSpeechModel(recognizer: SpeechRecognizer = new ScriptedRecognizer()): Model {
  return async request => {
    const form = await request.formData();
    const wav = await (form.get('file') as File).arrayBuffer();
    const { language, segments } = await recognizer.recognize({
      samples: convertBytesToSamples(new Uint8Array(wav, WAV_HEADER_BYTE_COUNT)),
      language: null,
      vocabulary: [],
      isRetry: false,
    });
    return {
      language,
      text: segments.map(segment => segment.text).join(''),
      segments: segments.map(segment => ({
        ...formatTimes(segment),
        text: segment.text,
        words: segment.words.map(word => ({ ...formatTimes(word), word: word.text })),
      })),
    };
  };
}

/** Answers requests for a title, a translation or the points of a summary. */
export const chatModel: Model = async request => {
  const chatRequest = (await request.json()) as ChatRequest;
  const lines = readInputLines(chatRequest);
  const reply = {
    title: GENERATED_TITLE,
    translations: lines.map(([index, text]) => ({ index, text: translateText(text) })),
    points: lines.slice(0, POINT_COUNT).map(([index, text]) => ({ text, indexes: [index] })),
  };
  const requestedKeys = chatRequest.response_format.json_schema.schema.required;
  const entries = Object.entries(reply).filter(([key]) => requestedKeys.includes(key));
  return createCompletion(JSON.stringify(Object.fromEntries(entries))).body;
};

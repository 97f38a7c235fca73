import { AUTO_LANGUAGE } from '@sayline/contracts';
import OpenAI, { APIError } from 'openai';
import { getDurationMs } from '../audio/pcm';
import { encodeWav } from '../audio/wav';
import type { Recognition, RecognitionRequest, SpeechRecognizer } from './speech-recognizer';
import { parseTranscriptionResponse } from './transcription-response';
import { getWhisperLanguageCode } from './whisper-languages';

/** whisper.cpp serves one request at a time, so this includes the wait behind other chunks. */
const DEFAULT_TIMEOUT_MS = 180_000;
const RETRY_TEMPERATURE = 0.4;
/** Whisper reads at most 224 prompt tokens, and a name takes about one token per three bytes. */
const MAX_PROMPT_BYTE_COUNT = 600;
const INVALID_LANGUAGE_STATUS_CODES = [400, 422, 500];

/** Each server ignores the fields of the others. */
const SERVER_SPECIFIC_FIELDS = {
  // whisper.cpp: do not wrap segments inside a word, and skip a second detection pass.
  split_on_word: true,
  max_len: 1000,
  no_language_probabilities: true,
  // speaches: report one segment per sentence.
  without_timestamps: false,
};

export interface HttpSpeechRecognizerOptions {
  /** Ends in `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** A client of `POST /v1/audio/transcriptions` on whisper.cpp, speaches, vLLM or LocalAI. */
export class HttpSpeechRecognizer implements SpeechRecognizer {
  readonly modelVersion: string;
  private readonly client: OpenAI;
  private readonly timeoutMs: number;
  private acceptsAutoLanguage = true;

  constructor(options: HttpSpeechRecognizerOptions) {
    // The SDK replaces an empty address with its vendor's.
    if (!URL.canParse(options.baseUrl)) {
      throw new Error(`baseUrl must be an absolute URL, got "${options.baseUrl}"`);
    }
    this.modelVersion = options.model;
    this.timeoutMs = options.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    this.client = new OpenAI({
      baseURL: options.baseUrl,
      apiKey: options.apiKey || 'unused',
      maxRetries: 0,
    });
  }

  async recognize(request: RecognitionRequest): Promise<Recognition> {
    const body = await (
      request.language === null
        ? this.postWithDetection(request)
        : this.postAudio(request, getWhisperLanguageCode(request.language))
    ).catch(throwWithoutResponseText);
    return parseTranscriptionResponse(body, getDurationMs(request.samples));
  }

  /**
   * Without a language whisper.cpp assumes English or the previous request's language, so it needs
   * `auto`. speaches and vLLM refuse `auto` and detect when the field is absent.
   */
  private async postWithDetection(request: RecognitionRequest): Promise<unknown> {
    if (this.acceptsAutoLanguage) {
      try {
        return await this.postAudio(request, AUTO_LANGUAGE);
      } catch (error) {
        if (!isAutoLanguageRefusal(error)) {
          throw error;
        }
      }
    }
    const body = await this.postAudio(request, undefined);
    this.acceptsAutoLanguage = false;
    return body;
  }

  private postAudio(request: RecognitionRequest, language: string | undefined): Promise<unknown> {
    return this.client.audio.transcriptions.create(
      {
        file: new File([encodeWav(request.samples)], 'chunk.wav', { type: 'audio/wav' }),
        model: this.modelVersion,
        language,
        // Sent even when empty, because whisper.cpp can keep the previous request's value.
        prompt: buildPrompt(request.vocabulary),
        temperature: request.isRetry ? RETRY_TEMPERATURE : 0,
        response_format: 'verbose_json',
        timestamp_granularities: ['segment', 'word'],
        ...SERVER_SPECIFIC_FIELDS,
      },
      // Unlike the SDK's timeout, a signal also ends a response whose body stalls.
      { signal: AbortSignal.timeout(this.timeoutMs) },
    );
  }
}

function buildPrompt(vocabulary: readonly string[]): string {
  const terms: string[] = [];
  for (const term of vocabulary) {
    if (Buffer.byteLength([...terms, term].join(', ')) > MAX_PROMPT_BYTE_COUNT) {
      break;
    }
    terms.push(term);
  }
  return terms.length === 0 ? '' : `${terms.join(', ')}.`;
}

function isAutoLanguageRefusal(error: unknown): boolean {
  return (
    error instanceof APIError &&
    INVALID_LANGUAGE_STATUS_CODES.includes(error.status) &&
    error.headers?.get('server') !== 'whisper.cpp'
  );
}

/** The SDK's messages quote the response body, which can hold speech or vocabulary. */
function throwWithoutResponseText(error: Error): never {
  const status = error instanceof APIError ? error.status : undefined;
  const reason = status === undefined ? error.constructor.name : `status ${status}`;
  throw new Error(`The request to the speech server failed with ${reason}`);
}

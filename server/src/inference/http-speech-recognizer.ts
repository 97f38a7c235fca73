import { Readable } from 'node:stream';
import { AUTO_LANGUAGE } from '@sayline/contracts';
import axios, { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import FormData from 'form-data';
import { convertSamplesToBytes, getDurationMs } from '../audio/pcm';
import { createWavHeader } from '../audio/wav';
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

interface HttpSpeechRecognizerOptions {
  /** Ends in `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** A client of `POST /v1/audio/transcriptions` on whisper.cpp, speaches, vLLM or LocalAI. */
export class HttpSpeechRecognizer implements SpeechRecognizer {
  readonly modelVersion: string;
  private readonly client: AxiosInstance;
  private readonly timeoutMs: number;
  private acceptsAutoLanguage = true;

  constructor(options: HttpSpeechRecognizerOptions) {
    if (!URL.canParse(options.baseUrl)) {
      throw new Error(`baseUrl must be an absolute URL, got "${options.baseUrl}"`);
    }
    this.modelVersion = options.model;
    this.timeoutMs = options.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    this.client = axios.create({
      baseURL: options.baseUrl,
      headers: options.apiKey ? { authorization: `Bearer ${options.apiKey}` } : {},
      // The audio goes to `baseUrl` and nowhere else.
      maxRedirects: 0,
      proxy: false,
    });
  }

  async recognize(request: RecognitionRequest): Promise<Recognition> {
    const body = await (
      request.language === null
        ? this.postWithDetection(request)
        : this.postAudio(request, getWhisperLanguageCode(request.language))
    ).catch(throwWithoutContent);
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
    const body = await this.postAudio(request, null);
    this.acceptsAutoLanguage = false;
    return body;
  }

  /** `fetch`, which the OpenAI SDK uses, would copy the audio about five times. */
  private async postAudio(request: RecognitionRequest, language: string | null): Promise<unknown> {
    const fields = {
      model: this.modelVersion,
      ...(language !== null && { language }),
      // Sent even when empty, because whisper.cpp can keep the previous request's value.
      prompt: buildPrompt(request.vocabulary),
      temperature: request.isRetry ? RETRY_TEMPERATURE : 0,
      response_format: 'verbose_json',
      ...SERVER_SPECIFIC_FIELDS,
    };
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
    form.append('timestamp_granularities[]', 'segment');
    form.append('timestamp_granularities[]', 'word');
    const header = createWavHeader(request.samples);
    form.append('file', Readable.from([header, convertSamplesToBytes(request.samples)]), {
      knownLength: header.length + request.samples.byteLength,
      filename: 'chunk.wav',
      contentType: 'audio/wav',
    });

    // Unlike the `timeout` option, a signal also ends a response whose body stalls.
    const signal = AbortSignal.timeout(this.timeoutMs);
    return (await this.client.post('audio/transcriptions', form, { signal })).data;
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
  const response = isAxiosError(error) ? error.response : undefined;
  return (
    response !== undefined &&
    INVALID_LANGUAGE_STATUS_CODES.includes(response.status) &&
    response.headers.server !== 'whisper.cpp'
  );
}

/** An axios error holds the request and the response, and so speech or vocabulary. */
function throwWithoutContent({ response, code }: AxiosError): never {
  const reason = response && response.status >= 300 ? `status ${response.status}` : code;
  throw new Error(`The request to the speech server failed with ${reason}`);
}

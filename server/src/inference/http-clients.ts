import {
  languageModelConfigSchema,
  parseConfig,
  speechConfigSchema,
  type Environment,
} from '../config';
import { HttpLanguageModel } from './http-language-model';
import { HttpSpeechRecognizer } from './http-speech-recognizer';

export function createHttpSpeechRecognizer(environment: Environment): HttpSpeechRecognizer {
  const config = parseConfig(speechConfigSchema, environment);
  return new HttpSpeechRecognizer({
    baseUrl: config.SPEECH_BASE_URL,
    model: config.SPEECH_MODEL,
    apiKey: config.SPEECH_API_KEY,
    timeoutMs: config.SPEECH_TIMEOUT_SEC && config.SPEECH_TIMEOUT_SEC * 1000,
  });
}

export function createHttpLanguageModel(
  environment: Environment,
  contextTokens: number,
): HttpLanguageModel {
  const config = parseConfig(languageModelConfigSchema, environment);
  return new HttpLanguageModel({
    baseUrl: config.LLM_BASE_URL,
    model: config.LLM_MODEL,
    apiKey: config.LLM_API_KEY,
    contextTokens,
  });
}

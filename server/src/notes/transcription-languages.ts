import { AUTO_LANGUAGE, isSameLanguage, WHISPER_LANGUAGE_CODES } from '@sayline/contracts';
import type { ServerConfig } from '../config';
import { ApiError } from '../http/api-error';

export function listTranscriptionLanguages(config: ServerConfig): string[] {
  return [...new Set([...WHISPER_LANGUAGE_CODES, ...config.SPEECH_EXTRA_LANGUAGES])];
}

/** Returns "auto", or the announced code for `language`: "pt" for "pt-BR". */
export function resolveTranscriptionLanguage(config: ServerConfig, language: string): string {
  if (language === AUTO_LANGUAGE) {
    return language;
  }
  const code = listTranscriptionLanguages(config).find(known => isSameLanguage(known, language));
  if (!code) {
    throw new ApiError('language_unsupported', `This server cannot transcribe "${language}"`);
  }
  return code;
}

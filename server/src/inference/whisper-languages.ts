import { findLanguage, LANGUAGES } from '@sayline/contracts';

/** The codes that Whisper writes differently from BCP-47. */
const WHISPER_CODES = new Map([
  ['fil', 'tl'],
  ['jv', 'jw'],
]);

const CODES_BY_NAME = new Map([
  ...LANGUAGES.map(({ englishName, code }) => [englishName.toLowerCase(), code] as const),
  ['maori', 'mi'],
  ['myanmar', 'my'],
  ['nynorsk', 'nn'],
  ['tagalog', 'fil'],
]);

/** Drops the region and script of `tag`, which Whisper servers answer with an error. */
export function getWhisperLanguageCode(tag: string): string {
  const code = findLanguage(tag)?.code ?? tag.replace(/-.*/, '').toLowerCase();
  return WHISPER_CODES.get(code) ?? code;
}

/** Returns the BCP-47 code for a code or English name from a Whisper server; null if unknown. */
export function parseWhisperLanguage(codeOrName: string): string | null {
  return CODES_BY_NAME.get(codeOrName.toLowerCase()) ?? findLanguage(codeOrName)?.code ?? null;
}

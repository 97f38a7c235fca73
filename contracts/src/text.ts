import { z } from 'zod';

// With the u flag, \p{Cs} matches only a surrogate that is not part of a pair.
const LONE_SURROGATE = /\p{Cs}/gu;
const WHITESPACE_OR_CONTROL = /[\s\p{Cc}\u200B]+/gu;
const ONLY_INVISIBLE_CHARACTERS = /^[\p{Cf} ]+$/u;
/** Direction marks, joiners and the selectors that choose between an emoji and its text form. */
const INVISIBLE_CHARACTER = /\p{Cf}|[\uFE0E\uFE0F]/gu;

/**
 * Returns `text` as one NFC line that PostgreSQL and SQLite can store: NUL and other control
 * characters count as whitespace, and a lone surrogate becomes U+FFFD.
 */
export function normalizeText(text: string): string {
  return text
    .replace(LONE_SURROGATE, '\uFFFD')
    .replace(WHITESPACE_OR_CONTROL, ' ')
    .replace(ONLY_INVISIBLE_CHARACTERS, '')
    .trim()
    .normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Also removes what keyboards and pasting vary: character width, quote style and invisible marks. */
export function simplifyText(text: string): string {
  const plainText = text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/[“”„]/g, '"');
  return normalizeText(plainText.normalize('NFKC'));
}

/** Names with equal keys are the same name. Upper-casing first equates "ß" with "SS". */
export function getCaseInsensitiveKey(name: string): string {
  return simplifyText(normalizeText(name)).toUpperCase().toLowerCase();
}

/** Keeps the first of the names that have equal keys. */
export function removeDuplicateNames(names: string[]): string[] {
  const keys = names.map(getCaseInsensitiveKey);
  return names.filter((name, index) => keys.indexOf(getCaseInsensitiveKey(name)) === index);
}

/** A schema for typed text: normalized, then 1 to `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1, 'must not be empty')
    .refine(text => countCodePoints(text) <= maxLength, {
      message: `must be at most ${maxLength} characters`,
    })
    .meta({ maxLength });
}

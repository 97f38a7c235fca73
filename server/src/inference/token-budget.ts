import type { IndexedText } from './language-model';

export const MIN_CONTEXT_TOKENS = 4096;

/** The chat template's role markers, and the short preamble that some templates add. */
export const CHAT_TEMPLATE_TOKENS = 96;
/** The longest instructions in chat-prompts.ts, with the JSON keys of their input. */
const INSTRUCTION_TOKENS = 900;
/** Bounds a translation batch in a large context, so that it finishes well within the timeout. */
const MAX_TRANSLATION_LINE_TOKENS = 3000;
const MAX_TITLE_LINE_TOKENS = 8000;

/**
 * An upper bound on the tokens of `text` in any script: a byte-level or byte-fallback tokenizer
 * emits at most one token per UTF-8 byte.
 */
export function countMaxTokens(text: string): number {
  return Buffer.byteLength(text);
}

/** Escapes `<`, so that a chat server cannot read `<|im_start|>` in user text as a control token. */
export function encodeJson(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

export function countEncodedTokens(value: unknown): number {
  return countMaxTokens(encodeJson(value));
}

/** What `line` adds to a prompt, as an `[index, text]` pair with its separator. */
export function countLineTokens(line: IndexedText): number {
  return countEncodedTokens([line.index, line.text]) + 1;
}

function getAvailableTokens(contextTokens: number): number {
  return contextTokens - CHAT_TEMPLATE_TOKENS - INSTRUCTION_TOKENS;
}

/** The tokens for the lines of one points request. A quarter is left for the reply. */
export function getPointsLineBudget(contextTokens: number, question: string): number {
  const availableTokens = getAvailableTokens(contextTokens) - countEncodedTokens(question);
  return Math.floor(availableTokens * 0.75);
}

export function getTitleLineBudget(contextTokens: number): number {
  return Math.min(getPointsLineBudget(contextTokens, ''), MAX_TITLE_LINE_TOKENS);
}

interface TranslationBudget {
  lineTokens: number;
  /** For each of the preceding and the following text. */
  neighbourTokens: number;
}

/** Leaves more than half for the reply, because the target script can need more tokens. */
export function getTranslationBudget(contextTokens: number): TranslationBudget {
  const lineTokens = Math.min(
    Math.floor(getAvailableTokens(contextTokens) * 0.3),
    MAX_TRANSLATION_LINE_TOKENS,
  );
  return { lineTokens, neighbourTokens: Math.floor(lineTokens / 4) };
}

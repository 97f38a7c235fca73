import { normalizeText } from '@sayline/contracts';
import {
  type IndexedText,
  LanguageModelError,
  type ListReply,
  type TranslationRequest,
} from '../inference/language-model';
import { groupLines, splitInHalves, splitLine, splitText } from '../inference/line-batches';
import {
  catchRecoverable,
  MAX_SINGLE_LINE_ATTEMPTS,
  type ModelSession,
} from '../inference/model-session';
import { getTranslationBudget } from '../inference/token-budget';

const NEIGHBOUR_SEGMENT_COUNT = 2;

export interface TranslationTask {
  sourceLanguage: string | null;
  targetLanguage: string;
  /** The whole transcript, where each segment's position is its index. */
  segments: IndexedText[];
}

function splitIntoConsecutiveRuns(lines: readonly IndexedText[]): IndexedText[][] {
  const runs: IndexedText[][] = [];
  for (const line of lines) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1)?.index === line.index - 1) {
      lastRun.push(line);
    } else {
      runs.push([line]);
    }
  }
  return runs;
}

/** Groups `lines` into batches of consecutive segments that each fit in one request. */
export function planBatches(lines: readonly IndexedText[], contextTokens: number): IndexedText[][] {
  const { lineTokens } = getTranslationBudget(contextTokens);
  return splitIntoConsecutiveRuns(lines).flatMap(run => groupLines(run, lineTokens));
}

function createRequest(
  { sourceLanguage, targetLanguage, segments }: TranslationTask,
  lines: IndexedText[],
  contextTokens: number,
): TranslationRequest {
  const { neighbourTokens } = getTranslationBudget(contextTokens);
  const indexes = lines.map(line => line.index);
  const startIndex = Math.min(...indexes);
  const endIndex = Math.max(...indexes) + 1;

  function splitNeighbours(fromIndex: number, toIndex: number): string[] {
    const neighbours = segments.slice(Math.max(fromIndex, 0), toIndex);
    return splitText(neighbours.map(segment => segment.text).join(' '), neighbourTokens);
  }

  return {
    sourceLanguage,
    targetLanguage,
    lines,
    precedingText: splitNeighbours(startIndex - NEIGHBOUR_SEGMENT_COUNT, startIndex).at(-1) ?? '',
    followingText: splitNeighbours(endIndex, endIndex + NEIGHBOUR_SEGMENT_COUNT)[0] ?? '',
  };
}

/**
 * Returns the translations in `reply` that can be trusted, matched to `lines` by index. A model
 * that omits a line may have merged it into the line before, so that one is rejected too, unless
 * the omission is the end of a cut-off reply.
 */
function acceptTranslations(reply: ListReply<IndexedText>, lines: IndexedText[]): IndexedText[] {
  const translations = lines.map(({ index }) => {
    const [item, repeatedItem] = reply.items.filter(candidate => candidate.index === index);
    return { index, text: item && !repeatedItem ? normalizeText(item.text) : '' };
  });
  const expectedCount = reply.isCutOff
    ? translations.findLastIndex(({ text }) => text !== '') + 1
    : lines.length;
  return translations
    .slice(0, expectedCount)
    .filter(({ text }, position, expected) => text !== '' && expected[position + 1]?.text !== '');
}

/** Requests `lines`, then only what the reply lacks; a reply with nothing usable halves the request. */
async function translateLines(
  session: ModelSession,
  task: TranslationTask,
  lines: IndexedText[],
  attempt = 1,
): Promise<IndexedText[]> {
  const request = createRequest(task, lines, session.model.contextTokens);
  const reply = await catchRecoverable(session.model.translateLines(request, session.signal));
  const translations = reply ? acceptTranslations(reply, lines) : [];

  if (translations.length === 0 && lines.length === 1) {
    if (attempt < MAX_SINGLE_LINE_ATTEMPTS) {
      return translateLines(session, task, lines, attempt + 1);
    }
    throw new LanguageModelError(
      'invalid_reply',
      `No usable translation after ${attempt} attempts`,
    );
  }

  const missingLines = lines.filter(
    line => !translations.some(({ index }) => index === line.index),
  );
  const remainingParts =
    translations.length === 0 ? splitInHalves(lines) : splitIntoConsecutiveRuns(missingLines);
  for (const part of remainingParts) {
    translations.push(...(await translateLines(session, task, part)));
  }
  return translations.sort((first, second) => first.index - second.index);
}

/** Returns exactly one translation for each line of a batch from planBatches. */
export async function translateBatch(
  session: ModelSession,
  task: TranslationTask,
  batch: IndexedText[],
): Promise<IndexedText[]> {
  const [line] = batch;
  if (!line || batch.length > 1) {
    return translateLines(session, task, batch);
  }

  // A segment above the budget is a batch of its own, and is translated piece by piece.
  const { lineTokens } = getTranslationBudget(session.model.contextTokens);
  const pieces: IndexedText[] = [];
  for (const piece of splitLine(line, lineTokens)) {
    pieces.push(...(await translateLines(session, task, [piece])));
  }
  return [{ index: line.index, text: pieces.map(piece => piece.text).join(' ') }];
}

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

async function requestTranslations(
  session: ModelSession,
  task: TranslationTask,
  lines: IndexedText[],
): Promise<IndexedText[]> {
  const request = createRequest(task, lines, session.model.contextTokens);
  const reply = await catchRecoverable(session.model.translateLines(request, session.signal));
  return reply ? acceptTranslations(reply, lines) : [];
}

/**
 * Translates one segment, piece by piece when it exceeds the budget. Each further attempt halves
 * the size of the pieces, because the target script can need more tokens than the reply has.
 */
async function translateSingleLine(
  session: ModelSession,
  task: TranslationTask,
  line: IndexedText,
  attempt = 1,
): Promise<IndexedText> {
  if (attempt > MAX_SINGLE_LINE_ATTEMPTS) {
    throw new LanguageModelError('invalid_reply', `No usable translation of segment ${line.index}`);
  }
  const { lineTokens } = getTranslationBudget(session.model.contextTokens);
  const texts: string[] = [];
  for (const piece of splitLine(line, lineTokens / 2 ** (attempt - 1))) {
    const [translation] = await requestTranslations(session, task, [piece]);
    if (!translation) {
      return translateSingleLine(session, task, line, attempt + 1);
    }
    texts.push(translation.text);
  }
  return { index: line.index, text: texts.join(' ') };
}

/**
 * Returns exactly one translation for each line of a batch from planBatches. It requests the batch,
 * then only what the reply lacks; after a reply with nothing usable, it requests the halves.
 */
export async function translateBatch(
  session: ModelSession,
  task: TranslationTask,
  lines: IndexedText[],
): Promise<IndexedText[]> {
  const [firstLine] = lines;
  if (firstLine && lines.length === 1) {
    return [await translateSingleLine(session, task, firstLine)];
  }

  const translations = await requestTranslations(session, task, lines);
  const missingLines = lines.filter(
    line => !translations.some(({ index }) => index === line.index),
  );
  const remainingParts =
    translations.length === 0 ? splitInHalves(lines) : splitIntoConsecutiveRuns(missingLines);
  for (const part of remainingParts) {
    translations.push(...(await translateBatch(session, task, part)));
  }
  return translations.sort((first, second) => first.index - second.index);
}

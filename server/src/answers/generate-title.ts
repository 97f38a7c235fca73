import { MAX_TITLE_LENGTH, normalizeText, truncateText } from '@sayline/contracts';
import type { IndexedText } from '../inference/language-model';
import { groupLines, splitLine } from '../inference/line-batches';
import type { ModelSession } from '../inference/model-session';
import { getTitleLineBudget } from '../inference/token-budget';
import { pickEvenly } from './pick-evenly';

const EXCERPT_COUNT = 4;
const ENCLOSING_QUOTES = /^["“„«「]([^"“”„«»「」]*)["”“»」]$/u;

/** Titles a transcript from excerpts of its start, middle and end. The result can be empty. */
export async function generateTitle(
  { model, limit, signal }: Omit<ModelSession, 'isPending'>,
  language: string | null,
  segments: IndexedText[],
): Promise<string> {
  const excerptTokens = Math.floor(getTitleLineBudget(model.contextTokens) / EXCERPT_COUNT);
  const excerpts = groupLines(
    segments.flatMap(segment => splitLine(segment, excerptTokens)),
    excerptTokens,
  );
  const lines = pickEvenly(excerpts, EXCERPT_COUNT).flat();
  const title = await limit(() => model.createTitle({ language, lines }, signal));
  return truncateText(
    normalizeText(title).replace(ENCLOSING_QUOTES, '$1').trim(),
    MAX_TITLE_LENGTH,
  );
}

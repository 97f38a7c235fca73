import type { IndexedText } from './language-model';
import { countEncodedTokens, countLineTokens } from './token-budget';

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

function countTextTokens(text: string): number {
  return countEncodedTokens(text) - countEncodedTokens('');
}

/** Groups consecutive items up to `maxTokens`. An item above `maxTokens` is a group of its own. */
function groupByTokens<Item>(
  items: readonly Item[],
  maxTokens: number,
  countTokens: (item: Item) => number,
): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupTokens = 0;
  for (const item of items) {
    const itemTokens = countTokens(item);
    if (group.length > 0 && groupTokens + itemTokens > maxTokens) {
      groups.push(group);
      group = [];
      groupTokens = 0;
    }
    group.push(item);
    groupTokens += itemTokens;
  }
  return group.length > 0 ? [...groups, group] : groups;
}

/** Splits `text` into pieces of at most `maxTokens`: between words, or inside a longer word. */
export function splitText(text: string, maxTokens: number): string[] {
  const words = Array.from(wordSegmenter.segment(text)).flatMap(({ segment }) =>
    countTextTokens(segment) <= maxTokens ? [segment] : Array.from(segment),
  );
  return groupByTokens(words, maxTokens, countTextTokens)
    .map(group => group.join('').trim())
    .filter(piece => piece !== '');
}

/** Returns `line`, or when it exceeds `maxTokens`, its pieces under the same index. */
export function splitLine(line: IndexedText, maxTokens: number): IndexedText[] {
  if (countLineTokens(line) <= maxTokens) {
    return [line];
  }
  const maxTextTokens = maxTokens - countLineTokens({ index: line.index, text: '' });
  return splitText(line.text, maxTextTokens).map(text => ({ index: line.index, text }));
}

/** Groups consecutive lines up to `maxTokens`. A line above `maxTokens` is a batch of its own. */
export function groupLines(lines: readonly IndexedText[], maxTokens: number): IndexedText[][] {
  return groupByTokens(lines, maxTokens, countLineTokens);
}

export function splitInHalves<Item>(items: readonly Item[]): [Item[], Item[]] {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}

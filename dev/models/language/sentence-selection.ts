import { type AnswerKind, getCaseInsensitiveKey } from '@sayline/contracts';
import type {
  IndexedText,
  ModelPoint,
  PointsRequest,
} from '@sayline/server/src/inference/language-model';

const MAX_POINT_COUNTS: Record<AnswerKind, number> = {
  summary: 4,
  key_points: 5,
  action_items: 10,
  question: 2,
};
const TITLE_WORD_COUNT = 6;

const COMMITMENT_PHRASE =
  /\b(i['’]ll|we['’]ll|will|needs? to|ha(ve|s) to|must|should|let['’]s|please|tenemos que|hay que|il faut|müssen|bitte)\b/i;

const STOP_WORDS = new Set(
  `a about all also an and any are as at be because been but by can could did do does for from had
  has have he her his how i if in is it it's its just kind know like me mean mm more my no not of
  okay on one or our out really say said she should so some that that's the their them then there
  they thing think this to uh um up us was we well were what when where which who why will with
  would yeah yes you your`.split(/\s+/),
);

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

function getKeywords(text: string): Set<string> {
  const words = Array.from(wordSegmenter.segment(getCaseInsensitiveKey(text)))
    .filter(segment => segment.isWordLike && !STOP_WORDS.has(segment.segment))
    .map(segment => segment.segment);
  return new Set(words);
}

function scoreLine(line: IndexedText, { kind, question }: PointsRequest): number {
  const keywords = getKeywords(line.text);
  switch (kind) {
    case 'question':
      return [...getKeywords(question)].filter(keyword => keywords.has(keyword)).length;
    case 'action_items':
      return COMMITMENT_PHRASE.test(line.text) ? keywords.size : 0;
    case 'summary':
    case 'key_points':
      return keywords.size;
  }
}

/** Answers with the lines that score highest, unchanged and in their original order. */
export function selectPoints(request: PointsRequest): ModelPoint[] {
  return request.lines
    .map(line => ({ line, score: scoreLine(line, request) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_POINT_COUNTS[request.kind])
    .sort((first, second) => first.line.index - second.line.index)
    .map(({ line }) => ({ text: line.text, indexes: [line.index] }));
}

/** Returns the opening words of the first line with several keywords. */
export function selectTitle(lines: IndexedText[]): string {
  const line = lines.find(({ text }) => getKeywords(text).size >= 3) ?? lines[0];
  const words = (line?.text ?? '').split(' ').slice(0, TITLE_WORD_COUNT).join(' ');
  return words.replace(/\p{P}+$/u, '').replace(/^\p{Ll}/u, letter => letter.toUpperCase());
}

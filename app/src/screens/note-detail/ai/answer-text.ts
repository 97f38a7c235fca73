import type { AiAnswer } from '@sayline/contracts';
import { formatTimestamp } from '@sayline/contracts';

const LETTER = /\p{L}/gu;
const HEBREW_OR_ARABIC_LETTER = /[\u05D0-\u05F2\u0620-\u06FF\u0750-\u077F]/g;

/** An answer is in its question's language, which is not stored, so its script decides. */
export function isRightToLeft(text: string): boolean {
  const letterCount = text.match(LETTER)?.length ?? 0;
  const rightToLeftCount = text.match(HEBREW_OR_ARABIC_LETTER)?.length ?? 0;
  return rightToLeftCount > letterCount / 2;
}

/** The text for the clipboard: `heading`, then one line per point with its times. */
export function formatAnswer(answer: AiAnswer, heading: string): string {
  const lines = answer.points.map(({ text, citations, isChecked }) => {
    const checkbox = isChecked ? '[x] ' : '[ ] ';
    const times = citations.map(citation => formatTimestamp(citation.startMs)).join(', ');
    return `- ${answer.kind === 'action_items' ? checkbox : ''}${text} (${times})`;
  });
  return [heading, ...lines].join('\n');
}

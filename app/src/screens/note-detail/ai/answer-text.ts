import { formatTimestamp, type AiAnswer } from '@sayline/contracts';

/** The text for the clipboard: `heading`, then one line per point with its times. */
export function formatAnswer(answer: AiAnswer, heading: string): string {
  const lines = answer.points.map(({ text, citations, isChecked }) => {
    const checkbox = isChecked ? '[x] ' : '[ ] ';
    const times = citations.map(citation => formatTimestamp(citation.startMs)).join(', ');
    return `- ${answer.kind === 'action_items' ? checkbox : ''}${text} (${times})`;
  });
  return [heading, ...lines].join('\n');
}

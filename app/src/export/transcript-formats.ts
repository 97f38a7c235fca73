import { getFullText, normalizeText } from '@sayline/contracts';

export interface Cue {
  startMs: number;
  endMs: number;
  text: string;
}

// SRT has no escape syntax, and players read an arrow after a time as the start of another cue.
const ARROW_AFTER_TIME = /(\d:\d+[,.]\d+\s*)-->/g;

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function formatCueTime(timeMs: number, decimalSeparator: string): string {
  const totalMs = Math.round(timeMs);
  const hours = padNumber(Math.floor(totalMs / 3_600_000), 2);
  const minutes = padNumber(Math.floor(totalMs / 60_000) % 60, 2);
  const seconds = padNumber(Math.floor(totalMs / 1000) % 60, 2);
  return `${hours}:${minutes}:${seconds}${decimalSeparator}${padNumber(totalMs % 1000, 3)}`;
}

function formatTimingLine(cue: Cue, decimalSeparator: string): string {
  const start = formatCueTime(cue.startMs, decimalSeparator);
  const end = formatCueTime(cue.endMs, decimalSeparator);
  return `${start} --> ${end}`;
}

/** A blank line ends a cue in both subtitle formats, so each cue's text becomes one line. */
function normalizeCues(cues: readonly Cue[]): Cue[] {
  return cues
    .map(cue => ({ ...cue, text: normalizeText(cue.text) }))
    .filter(cue => cue.text !== '');
}

function escapeVttText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function formatSrt(cues: readonly Cue[]): string {
  return normalizeCues(cues)
    .map((cue, index) => {
      const text = cue.text.replace(ARROW_AFTER_TIME, '$1→');
      return `${index + 1}\n${formatTimingLine(cue, ',')}\n${text}\n\n`;
    })
    .join('');
}

export function formatVtt(cues: readonly Cue[]): string {
  const blocks = normalizeCues(cues).map(
    cue => `${formatTimingLine(cue, '.')}\n${escapeVttText(cue.text)}\n\n`,
  );
  return `WEBVTT\n\n${blocks.join('')}`;
}

export const TRANSCRIPT_FORMATS = {
  txt: { mimeType: 'text/plain', formatCues: getFullText },
  srt: { mimeType: 'application/x-subrip', formatCues: formatSrt },
  vtt: { mimeType: 'text/vtt', formatCues: formatVtt },
} as const;

export type TranscriptFormat = keyof typeof TRANSCRIPT_FORMATS;

import { formatDuration, formatTimestamp, getTextDirection, MAX_PEAK } from '@sayline/contracts';
import { Eta } from 'eta';
import { PAGE_MESSAGES, type PageLocale } from './messages';
import { LAYOUT_TEMPLATE, TRANSCRIPT_TEMPLATE, UNAVAILABLE_TEMPLATE } from './templates';

const MAX_WAVEFORM_BAR_COUNT = 60;

/** Everything that the public page may show of a note. */
interface PublicNote {
  title: string;
  createdAt: Date;
  durationMs: number;
  language: string | null;
  isComplete: boolean;
  segments: { startMs: number; text: string }[];
  /** Null unless the link includes audio. */
  audio: { url: string; peaks: number[] } | null;
}

const eta = new Eta();
eta.loadTemplate('@layout', LAYOUT_TEMPLATE);
eta.loadTemplate('@transcript', TRANSCRIPT_TEMPLATE);
eta.loadTemplate('@unavailable', UNAVAILABLE_TEMPLATE);

/** One vertical line per bar, in a 100 by 100 view box. */
function createWaveformPath(peaks: number[]): string {
  const stride = Math.ceil(peaks.length / MAX_WAVEFORM_BAR_COUNT);
  const bars = peaks.filter((_peak, index) => index % stride === 0);
  const loudestPeak = Math.max(...bars) || MAX_PEAK;
  const lines = bars.map((peak, index) => {
    const x = (((index + 0.5) / bars.length) * 100).toFixed(2);
    const halfHeight = Math.max(1, Math.round((peak / loudestPeak) * 45));
    return `M${x} ${50 - halfHeight}v${2 * halfHeight}`;
  });
  return lines.join('') || 'M0 50h100';
}

function getNotice(note: PublicNote, locale: PageLocale): string | null {
  if (!note.isComplete) {
    return PAGE_MESSAGES[locale].incomplete;
  }
  return note.segments.length === 0 ? PAGE_MESSAGES[locale].noSpeech : null;
}

export function renderTranscriptPage(note: PublicNote, locale: PageLocale): string {
  // The page's script replaces this with the date and time in the reader's time zone.
  const createdAtText = note.createdAt.toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return eta.render('@transcript', {
    locale,
    messages: PAGE_MESSAGES[locale],
    title: note.title,
    createdAt: note.createdAt.toISOString(),
    createdAtText,
    duration: note.durationMs > 0 ? formatDuration(Math.round(note.durationMs / 1000)) : null,
    language: note.language ?? '',
    direction: getTextDirection(note.language),
    notice: getNotice(note, locale),
    segments: note.segments.map(({ startMs, text }) => ({
      startSec: startMs / 1000,
      time: formatTimestamp(startMs),
      text,
    })),
    audio: note.audio && {
      url: note.audio.url,
      durationSec: note.durationMs / 1000,
      waveformPath: createWaveformPath(note.audio.peaks),
    },
  });
}

export function renderUnavailablePage(locale: PageLocale): string {
  const messages = PAGE_MESSAGES[locale];
  return eta.render('@unavailable', { locale, messages, title: messages.unavailableTitle });
}

import type { DoneNote } from '@sayline/dev/server/insert-done-note';
import * as texts from './sample-texts';

const SEGMENT_DURATION_MS = 5000;
const SEGMENTS_PER_PARAGRAPH = 3;
const FOUR_HOUR_SEGMENT_COUNT = 2880;

export interface SampleNote extends Omit<DoneNote, 'ownerId' | 'audio'> {
  tags?: string[];
  ageHours?: number;
  hasAudio?: boolean;
}

/** Repeats `lines` as `count` segments, with a pause after each paragraph. */
function createSegments(lines: string[], count: number): DoneNote['segments'] {
  return Array.from({ length: count }, (_, index) => {
    const startMs = index * SEGMENT_DURATION_MS;
    const pauseMs = (index + 1) % SEGMENTS_PER_PARAGRAPH === 0 ? 2000 : 0;
    const text = lines[index % lines.length] ?? '';
    return { text, startMs, endMs: startMs + SEGMENT_DURATION_MS - pauseMs };
  });
}

export const NOTES = {
  meeting: {
    title: texts.MEETING_TITLE,
    segments: createSegments(texts.MEETING_LINES, 12),
    tags: ['product'],
    hasAudio: true,
  },
  idea: {
    title: 'Pricing page ideas',
    segments: ['Lead with the yearly price, and move the comparison table below the quotes.'],
    tags: ['ideas'],
    durationMs: 160_000,
    ageHours: 2,
  },
  lecture: {
    title: 'Cell biology, week 6',
    segments: [
      'Today we follow a protein from the ribosome to the membrane, one step at a time.',
      'Keep the diagram in view.',
      'In the last step the vesicle fuses with the outer membrane and releases its cargo.',
    ],
    tags: ['lecture'],
    durationMs: 4_325_000,
    ageHours: 24,
  },
  interview: {
    title: 'Harbour interview',
    segments: ['My grandfather sailed from this pier, and the boats were half the size back then.'],
    tags: ['interview'],
    durationMs: 1_591_000,
    ageHours: 25,
  },
  overflowing: {
    title: texts.LONG_TITLE,
    segments: createSegments(texts.MEETING_LINES, FOUR_HOUR_SEGMENT_COUNT),
    tags: texts.TWELVE_TAGS,
    durationMs: FOUR_HOUR_SEGMENT_COUNT * SEGMENT_DURATION_MS,
    hasAudio: true,
  },
  arabic: {
    title: texts.ARABIC_TITLE,
    segments: createSegments(texts.ARABIC_LINES, 9),
    languageDetected: 'ar',
  },
  chinese: {
    title: texts.CHINESE_TITLE,
    segments: createSegments(texts.CHINESE_LINES, 9),
    languageDetected: 'zh',
  },
  transcribing: {
    title: 'Design critique',
    segments: texts.MEETING_LINES.slice(0, 4),
    tags: ['product'],
    status: 'transcribing',
    progress: 0.62,
    durationMs: 2_892_000,
  },
  retranscribing: {
    title: 'Supplier call',
    segments: texts.MEETING_LINES,
    retranscription: { language: 'fr', status: 'pending', progress: 0.4 },
  },
  abandoned: {
    title: 'Field notes',
    segments: texts.MEETING_LINES.slice(0, 2),
    status: 'uploading',
    progress: 0,
    audioByteCount: 60_000,
    isAudioComplete: false,
  },
  failed: {
    title: 'Site visit',
    segments: [],
    status: 'failed',
    errorCode: 'recognizer_unavailable',
    durationMs: 754_000,
  },
  held: {
    title: 'Board call',
    segments: [],
    status: 'draft',
    errorCode: 'usage_limit_exceeded',
    languageDetected: null,
    durationMs: 2_400_000,
  },
  silent: { title: 'Pocket recording', segments: [], durationMs: 30_000, peaks: [] },
} satisfies Record<string, SampleNote>;

import {
  SEGMENT_PAGE_SIZE,
  type Account,
  type AiAnswer,
  type Note,
  type Segment,
  type SyncChange,
  type Translation,
  type User,
} from '@sayline/contracts';
import { randomUUID } from 'node:crypto';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const SEGMENT_DURATION_MS = 5000;
const CREATED_AT = '2026-03-02T09:30:00.000Z';

type AccountOverrides = Partial<Omit<Account, 'user'>> & { user?: Partial<User> };

/** A text alone lasts SEGMENT_DURATION_MS and follows the previous segment without a pause. */
export type SegmentInput = string | (Pick<Segment, 'text'> & Partial<Segment>);

export function buildAccount({ user, ...overrides }: AccountOverrides = {}): Account {
  return {
    user: {
      id: TEST_USER_ID,
      email: 'owner@example.com',
      displayName: 'Owner',
      plan: 'free',
      planExpiresAt: null,
      productId: null,
      teamId: null,
      defaultLanguage: 'auto',
      defaultMode: 'quick',
      vocabulary: [],
      minutesUsedThisMonth: 0,
      usageResetsAt: '2026-04-01T00:00:00.000Z',
      ...user,
    },
    team: null,
    receivedInvitations: [],
    transcriptionLanguages: ['ar', 'de', 'en', 'es', 'fr', 'ja', 'zh'],
    ...overrides,
  };
}

/** A `done` English note of the test user. */
export function buildNote(overrides: Partial<Note> = {}): Note {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    ownerId: TEST_USER_ID,
    ownerName: 'Owner',
    teamId: null,
    title: 'Untitled',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    durationSec: 60,
    source: 'recorded',
    mode: 'quick',
    languageRequested: 'auto',
    languageDetected: 'en',
    status: 'done',
    errorCode: null,
    errorMessage: null,
    progress: 1,
    audioByteCount: 1000,
    isAudioComplete: true,
    remoteAudioKey: `notes/${id}/audio.m4a`,
    peaks: [],
    transcriptRevision: 1,
    segmentCount: 0,
    wordCount: 0,
    modelVersion: 'test',
    retranscription: null,
    hasFreeRetranscription: true,
    bookmarks: [],
    tagIds: [],
    shareLink: null,
    ...overrides,
  };
}

export function buildSegmentChanges(noteId: string, inputs: readonly SegmentInput[]): SyncChange[] {
  const segments = inputs.map((input, index) => ({
    id: randomUUID(),
    noteId,
    index,
    startMs: index * SEGMENT_DURATION_MS,
    endMs: (index + 1) * SEGMENT_DURATION_MS,
    isCorrected: false,
    ...(typeof input === 'string' ? { text: input } : input),
  }));
  const pageCount = Math.ceil(segments.length / SEGMENT_PAGE_SIZE);
  return Array.from({ length: pageCount }, (_value, pageIndex) => ({
    type: 'segment_page',
    noteId,
    pageIndex,
    segments: segments.slice(pageIndex * SEGMENT_PAGE_SIZE, (pageIndex + 1) * SEGMENT_PAGE_SIZE),
  }));
}

/** The changes that deliver a note with its transcript. */
export function buildNoteChanges(
  overrides: Partial<Note> = {},
  segments: readonly SegmentInput[] = [],
): SyncChange[] {
  const note = buildNote({ segmentCount: segments.length, ...overrides });
  return [{ type: 'note', note }, ...buildSegmentChanges(note.id, segments)];
}

export function buildAnswer(overrides: Partial<AiAnswer> & Pick<AiAnswer, 'noteId'>): AiAnswer {
  const points = overrides.points ?? [];
  return {
    id: randomUUID(),
    kind: 'summary',
    prompt: '',
    answer: points.map(point => point.text).join('\n'),
    points,
    transcriptRevision: 1,
    status: 'done',
    errorCode: null,
    modelVersion: 'test',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTranslation(
  overrides: Partial<Translation> & Pick<Translation, 'noteId'>,
): Translation {
  return {
    id: randomUUID(),
    targetLanguage: 'fr',
    transcriptRevision: 1,
    status: 'done',
    errorCode: null,
    progress: 1,
    segments: [],
    modelVersion: 'test',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

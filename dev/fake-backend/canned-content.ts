import { randomUUID } from 'node:crypto';
import {
  getAdtsDurationMs,
  scanAdtsFrames,
  type AiAnswer,
  type Note,
  type Segment,
  type Translation,
} from '@sayline/contracts';
import type { FakeNote } from './fake-library';

export const MODEL_VERSION = 'fake-backend';

export const CANNED_TEXTS = [
  'This is a sample transcript from the fake backend.',
  'It is the same for every recording.',
  'The dev server recognizes real speech.',
];

/** For a container that the fake does not measure. */
const DEFAULT_DURATION_MS = 30_000;

type NewNoteFields = Pick<
  Note,
  'id' | 'ownerId' | 'title' | 'source' | 'mode' | 'languageRequested' | 'createdAt'
>;

export function createDraft(fields: NewNoteFields): FakeNote {
  const note: Note = {
    ...fields,
    ownerName: 'Member',
    teamId: null,
    updatedAt: fields.createdAt,
    durationSec: 0,
    languageDetected: null,
    status: 'draft',
    errorCode: null,
    errorMessage: null,
    progress: 0,
    audioByteCount: 0,
    isAudioComplete: false,
    remoteAudioKey: null,
    peaks: [],
    transcriptRevision: 0,
    segmentCount: 0,
    wordCount: 0,
    modelVersion: null,
    retranscription: null,
    hasFreeRetranscription: true,
    bookmarks: [],
    tagIds: [],
    shareLink: null,
  };
  return { note, audio: Buffer.alloc(0), segments: [], translations: [], answers: [] };
}

/** Spreads the canned sentences evenly over the audio, and marks the note done. */
export function completeTranscription(fakeNote: FakeNote): void {
  const { note, audio } = fakeNote;
  const durationMs = getAdtsDurationMs(scanAdtsFrames(audio).frames) || DEFAULT_DURATION_MS;
  const getBoundaryMs = (index: number): number =>
    Math.round((index * durationMs) / CANNED_TEXTS.length);

  fakeNote.segments = CANNED_TEXTS.map((text, index): Segment => ({
    id: randomUUID(),
    noteId: note.id,
    index,
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
    text,
    isCorrected: false,
  }));
  fakeNote.note = {
    ...note,
    status: 'done',
    progress: 1,
    durationSec: Math.round(durationMs / 1000),
    languageDetected: 'en',
    remoteAudioKey: `${note.id}.aac`,
    segmentCount: CANNED_TEXTS.length,
    wordCount: CANNED_TEXTS.join(' ').split(' ').length,
    modelVersion: MODEL_VERSION,
  };
}

function createJobResult({
  id,
  transcriptRevision,
}: Note): Omit<AiAnswer, 'kind' | 'prompt' | 'answer' | 'points'> {
  return {
    id: randomUUID(),
    noteId: id,
    transcriptRevision,
    status: 'done',
    errorCode: null,
    modelVersion: MODEL_VERSION,
    createdAt: new Date().toISOString(),
  };
}

export function createAnswer(
  { note }: FakeNote,
  request: Pick<AiAnswer, 'id' | 'kind' | 'prompt'>,
): AiAnswer {
  const text = 'This is a sample answer from the fake backend.';
  const points = [{ text, citations: [{ segmentIndex: 0, startMs: 0 }], isChecked: false }];
  return { ...createJobResult(note), ...request, answer: text, points };
}

export function createTranslation(
  { note, segments }: FakeNote,
  targetLanguage: string,
): Translation {
  return {
    ...createJobResult(note),
    targetLanguage,
    progress: 1,
    segments: segments.map(({ index, text }) => ({ index, text: `[${targetLanguage}] ${text}` })),
  };
}

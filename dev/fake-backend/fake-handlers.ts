import { randomBytes, randomUUID } from 'node:crypto';
import { getFullText, type RouteName, type RouteOutput, type routes } from '@sayline/contracts';
import { ApiError } from '@sayline/server/src/http/api-error';
import type { RouteResult } from '@sayline/server/src/http/route-handler';
import type { FastifyReply } from 'fastify';
import {
  CANNED_TEXTS,
  completeTranscription,
  createAnswer,
  createDraft,
  createTranslation,
  MODEL_VERSION,
} from './canned-content';
import type { FakeLibrary } from './fake-library';

export interface FakeBehavior {
  /** 500 fails every API request; 402 holds each note that asks for transcription. */
  statusCode: 402 | 500 | null;
  hasDeadLinks: boolean;
  transcriptionDelayMs: number;
}

export interface FakeCall<Name extends RouteName> {
  library: FakeLibrary;
  behavior: FakeBehavior;
  params: RouteOutput<(typeof routes)[Name], 'params'>;
  query: RouteOutput<(typeof routes)[Name], 'query'>;
  body: RouteOutput<(typeof routes)[Name], 'body'>;
  reply: FastifyReply;
}

export type FakeHandler<Name extends RouteName> = (call: FakeCall<Name>) => RouteResult<Name>;

/** The signed-in routes that the fake supports. Teams, purchases and retranscription are absent. */
export const fakeHandlers: { [Name in RouteName]?: FakeHandler<Name> } = {
  signOut() {},
  getAccount: ({ library }) => library.account,
  getChanges: ({ library, query }) => library.getSyncPage(query.cursor),
  updateSettings({ library, body }) {
    Object.assign(library.account.user, body);
  },
  deleteAccount({ library }) {
    library.notes.clear();
    library.tags.clear();
  },

  createNote({ library, params, body }) {
    if (!library.notes.has(params.noteId)) {
      const ownerId = library.account.user.id;
      library.notes.set(params.noteId, createDraft({ ...body, id: params.noteId, ownerId }));
    }
    return library.getNote(params.noteId);
  },
  getNote({ library, params }) {
    const { note, segments, translations, answers } = library.getNote(params.noteId);
    const { id: noteId, wordCount } = note;
    const transcript =
      note.status === 'done'
        ? { noteId, fullText: getFullText(segments), wordCount, modelVersion: MODEL_VERSION }
        : null;
    return { note, segments, transcript, translations, answers, provisionalText: null };
  },
  updateNote: ({ library, params, body }) => ({
    note: Object.assign(library.getNote(params.noteId).note, body),
  }),
  deleteNote({ library, params }) {
    library.notes.delete(params.noteId);
    library.removals.push({ type: 'note_removed', id: params.noteId });
  },
  correctSegment({ library, params, body }) {
    const segment = library.getNote(params.noteId).segments[params.segmentIndex];
    Object.assign(segment ?? {}, { text: body.text, isCorrected: true });
  },
  createBookmark({ library, params, body }) {
    const { note } = library.getNote(params.noteId);
    const otherBookmarks = note.bookmarks.filter(({ id }) => id !== params.bookmarkId);
    note.bookmarks = [...otherBookmarks, { id: params.bookmarkId, ...body }];
  },
  deleteBookmark({ library, params }) {
    const { note } = library.getNote(params.noteId);
    note.bookmarks = note.bookmarks.filter(({ id }) => id !== params.bookmarkId);
  },

  uploadAudioPart({ library, params, query, body }) {
    const fakeNote = library.getNote(params.noteId);
    const byteCount = fakeNote.audio.length;
    if (query.byteOffset > byteCount) {
      throw new ApiError('byte_count_mismatch', 'byteOffset is past the end', { byteCount });
    }
    const newBytes = new Uint8Array(body).subarray(byteCount - query.byteOffset);
    fakeNote.audio = Buffer.concat([fakeNote.audio, newBytes]);
    if (!fakeNote.note.isAudioComplete) {
      Object.assign(fakeNote.note, { status: 'uploading', audioByteCount: fakeNote.audio.length });
    }
    return { byteCount: fakeNote.audio.length };
  },
  downloadAudio: ({ library, params, reply }) => reply.send(library.getNote(params.noteId).audio),
  transcribeNote({ library, behavior, params, body }) {
    const fakeNote = library.getNote(params.noteId);
    const { note, audio } = fakeNote;
    if (body.byteCount !== audio.length) {
      throw new ApiError('byte_count_mismatch', 'byteCount differs', { byteCount: audio.length });
    }
    note.isAudioComplete = true;
    if (behavior.statusCode === 402) {
      Object.assign(note, { status: 'draft', errorCode: 'usage_limit_exceeded' });
      throw new ApiError('usage_limit_exceeded', 'The fake backend is set to answer 402');
    }
    Object.assign(note, { status: 'transcribing', errorCode: null });
    setTimeout(() => {
      completeTranscription(fakeNote);
      library.markChanged();
    }, behavior.transcriptionDelayMs).unref();
    return { note };
  },
  pollLiveTranscript: ({ behavior }) => ({
    recentSegments: [],
    provisionalText: CANNED_TEXTS.join(' '),
    languageDetected: 'en',
    errorCode: behavior.statusCode === 402 ? 'usage_limit_exceeded' : null,
    processedByteCount: null,
  }),

  createTag({ library, params, body }) {
    library.tags.set(params.tagId, { id: params.tagId, ownerId: library.account.user.id, ...body });
  },
  renameTag({ library, params, body }) {
    Object.assign(library.tags.get(params.tagId) ?? {}, body);
  },
  deleteTag({ library, params }) {
    library.tags.delete(params.tagId);
    library.removals.push({ type: 'tag_removed', id: params.tagId, mergedIntoId: null });
  },
  setNoteTag({ library, params, body }) {
    const { note } = library.getNote(params.noteId);
    const otherTagIds = note.tagIds.filter(tagId => tagId !== params.tagId);
    note.tagIds = body.isAttached ? [...otherTagIds, params.tagId] : otherTagIds;
  },

  requestAnswer({ library, params, body: { id = randomUUID(), kind, prompt = '' } }) {
    const fakeNote = library.getNote(params.noteId);
    const answer = createAnswer(fakeNote, { id, kind, prompt });
    fakeNote.answers.push(answer);
    return { answer };
  },
  setAnswerPointChecked({ library, params, body }) {
    const answer = library.getNote(params.noteId).answers.find(({ id }) => id === params.answerId);
    Object.assign(answer?.points[params.pointIndex] ?? {}, body);
  },
  deleteAnswer({ library, params }) {
    const fakeNote = library.getNote(params.noteId);
    fakeNote.answers = fakeNote.answers.filter(({ id }) => id !== params.answerId);
    library.removals.push({ type: 'answer_removed', id: params.answerId });
  },
  requestTranslation({ library, params, body }) {
    const fakeNote = library.getNote(params.noteId);
    const translation = createTranslation(fakeNote, body.targetLanguage);
    fakeNote.translations.push(translation);
    return { translation };
  },

  shareNote({ library, params, body, reply }) {
    const { note } = library.getNote(params.noteId);
    const id = note.shareLink?.id ?? randomBytes(16).toString('base64url');
    note.shareLink = { id, url: `${reply.server.listeningOrigin}/s/${id}`, ...body };
    return note.shareLink;
  },
  revokeShareLink({ library, params }) {
    library.getNote(params.noteId).note.shareLink = null;
  },
};

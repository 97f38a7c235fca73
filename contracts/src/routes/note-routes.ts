import { z } from 'zod';
import { aiAnswerSchema } from '../answer';
import { languageChoiceSchema } from '../language-code';
import {
  noteSchema,
  noteSourceSchema,
  recordingModeSchema,
  segmentSchema,
  segmentTextSchema,
  titleSchema,
  transcriptSchema,
} from '../note';
import {
  countParameterSchema,
  countSchema,
  editedAtSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import { translationSchema } from '../translation';
import { noteParamsSchema, type Route } from './route';

const bookmarkParamsSchema = noteParamsSchema.extend({ bookmarkId: idSchema });

export const noteRoutes = {
  createNote: {
    method: 'PUT',
    path: '/notes/:noteId',
    summary: 'Create a note under a client UUID; a repeat changes no field',
    access: 'user',
    params: noteParamsSchema,
    body: z.object({
      title: titleSchema,
      source: noteSourceSchema,
      mode: recordingModeSchema,
      languageRequested: languageChoiceSchema,
      createdAt: timestampSchema,
      /** False lets the server title the note from its content. Default: true for an import. */
      hasCustomTitle: z.boolean().optional(),
      /** When this exceeds the remaining minutes, the note is created in draft and the answer is 402. */
      durationSec: z.number().min(0).optional(),
    }),
    status: 200,
    response: z.object({ note: noteSchema }),
  },
  getNote: {
    method: 'GET',
    path: '/notes/:noteId',
    summary: 'Read a note with its transcript, translations and answers',
    access: 'note_reader',
    params: noteParamsSchema,
    status: 200,
    response: z.object({
      note: noteSchema,
      segments: z.array(segmentSchema),
      /** Null until the note is `done`. */
      transcript: transcriptSchema.nullable(),
      translations: z.array(translationSchema),
      answers: z.array(aiAnswerSchema),
      provisionalText: z.string().nullable(),
    }),
  },
  updateNote: {
    method: 'PATCH',
    path: '/notes/:noteId',
    summary: 'Change the title or mode, or the language of a note that is not transcribed yet',
    access: 'note_owner',
    params: noteParamsSchema,
    body: z.object({
      title: titleSchema.optional(),
      mode: recordingModeSchema.optional(),
      languageRequested: languageChoiceSchema.optional(),
      editedAt: editedAtSchema,
    }),
    status: 200,
    response: z.object({ note: noteSchema }),
  },
  deleteNote: {
    method: 'DELETE',
    path: '/notes/:noteId',
    summary: 'Delete a note with its audio and everything derived from it',
    access: 'note_owner',
    params: noteParamsSchema,
    status: 204,
  },
  correctSegment: {
    method: 'PATCH',
    path: '/notes/:noteId/segments/:segmentIndex',
    summary: "Correct a segment's text",
    access: 'note_owner',
    params: noteParamsSchema.extend({ segmentIndex: countParameterSchema }),
    body: z.object({
      text: segmentTextSchema,
      transcriptRevision: countSchema,
      editedAt: editedAtSchema,
    }),
    status: 204,
  },
  createBookmark: {
    method: 'PUT',
    path: '/notes/:noteId/bookmarks/:bookmarkId',
    summary: 'Create a bookmark under a client UUID',
    access: 'note_owner',
    params: bookmarkParamsSchema,
    body: z.object({ positionMs: countSchema }),
    status: 204,
  },
  deleteBookmark: {
    method: 'DELETE',
    path: '/notes/:noteId/bookmarks/:bookmarkId',
    summary: 'Delete a bookmark',
    access: 'note_owner',
    params: bookmarkParamsSchema,
    status: 204,
  },
} as const satisfies Record<string, Route>;

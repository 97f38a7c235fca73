import { z } from 'zod';
import { aiAnswerSchema, answerKindSchema, questionSchema } from '../answer';
import { languageCodeSchema } from '../language-code';
import { countParameterSchema, editedAtSchema, idSchema } from '../primitives';
import { translationSchema } from '../translation';
import { noteParamsSchema, type Route } from './route';

const answerParamsSchema = noteParamsSchema.extend({ answerId: idSchema });

export const aiRoutes = {
  requestAnswer: {
    method: 'POST',
    path: '/notes/:noteId/ai',
    summary: 'Request a summary, action items, key points or the answer to a question',
    access: 'note_owner',
    params: noteParamsSchema,
    body: z
      .object({
        /** A client UUID. Repeating it returns the same answer, and retries one that failed. */
        id: idSchema.optional(),
        kind: answerKindSchema,
        prompt: questionSchema.optional(),
      })
      .refine(body => body.kind !== 'question' || body.prompt !== undefined, {
        path: ['prompt'],
        message: 'is required when kind is "question"',
      }),
    status: 202,
    response: z.object({ answer: aiAnswerSchema }),
  },
  setAnswerPointChecked: {
    method: 'PATCH',
    path: '/notes/:noteId/ai/:answerId/points/:pointIndex',
    summary: 'Check or uncheck an action item',
    access: 'note_owner',
    params: answerParamsSchema.extend({ pointIndex: countParameterSchema }),
    body: z.object({ isChecked: z.boolean(), editedAt: editedAtSchema }),
    status: 204,
  },
  deleteAnswer: {
    method: 'DELETE',
    path: '/notes/:noteId/ai/:answerId',
    summary: 'Delete an answer',
    access: 'note_owner',
    params: answerParamsSchema,
    status: 204,
  },
  requestTranslation: {
    method: 'POST',
    path: '/notes/:noteId/translations',
    summary: 'Translate the transcript; returns the existing translation, and retries a failed one',
    access: 'note_owner',
    params: noteParamsSchema,
    body: z.object({ targetLanguage: languageCodeSchema }),
    status: 202,
    response: z.object({ translation: translationSchema }),
  },
} as const satisfies Record<string, Route>;

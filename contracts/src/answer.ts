import { z } from 'zod';
import { errorCodeSchema } from './errors';
import { jobStatusSchema } from './job-status';
import { MAX_QUESTION_LENGTH } from './limits';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';

export const questionSchema = createTextSchema(MAX_QUESTION_LENGTH);

export const answerKindSchema = z.enum(['summary', 'action_items', 'key_points', 'question']);
export type AnswerKind = z.infer<typeof answerKindSchema>;

const answerPointSchema = z.object({
  text: z.string(),
  /** The segments that support the point, in ascending order. */
  citations: z.array(z.object({ segmentIndex: countSchema, startMs: countSchema })),
  /** Used by action items. */
  isChecked: z.boolean(),
});
export type AnswerPoint = z.infer<typeof answerPointSchema>;

export const aiAnswerSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  kind: answerKindSchema,
  /** The question; empty for a preset. */
  prompt: z.string(),
  /** The text of `points`, one per line. */
  answer: z.string(),
  /** Empty in a `done` answer when the recording holds nothing that answers the request. */
  points: z.array(answerPointSchema),
  transcriptRevision: countSchema,
  status: jobStatusSchema,
  errorCode: errorCodeSchema.nullable(),
  modelVersion: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AiAnswer = z.infer<typeof aiAnswerSchema>;

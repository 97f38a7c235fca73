import { z } from 'zod';
import { errorCodeSchema } from './errors';
import { jobStatusSchema } from './job-status';
import { countSchema, fractionSchema, idSchema, timestampSchema } from './primitives';

export const translationSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  targetLanguage: z.string(),
  transcriptRevision: countSchema,
  status: jobStatusSchema,
  errorCode: errorCodeSchema.nullable(),
  progress: fractionSchema,
  /**
   * One per transcript segment, or empty until the translation has been `done` once. While a
   * corrected segment is translated again, it keeps its earlier text.
   */
  segments: z.array(z.object({ index: countSchema, text: z.string() })),
  modelVersion: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Translation = z.infer<typeof translationSchema>;

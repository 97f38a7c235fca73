import { z } from 'zod';
import { accountSchema } from './account';
import { aiAnswerSchema } from './answer';
import { noteSchema, segmentSchema } from './note';
import { countSchema, idSchema } from './primitives';
import { tagSchema } from './tag';
import { translationSchema } from './translation';

/**
 * A change carries an entity's current state, so applying it twice is harmless. Changes are ordered
 * by last modification: a note's segments, translations and answers can arrive before the note,
 * and a note before its tags.
 */
const syncChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('note'), note: noteSchema }),
  /** The note was deleted, or the user lost access to it. Everything that belongs to it goes too. */
  z.object({ type: z.literal('note_removed'), id: idSchema }),
  /** Replaces the SEGMENT_PAGE_SIZE indexes from `pageIndex * SEGMENT_PAGE_SIZE`. May be empty. */
  z.object({
    type: z.literal('segment_page'),
    noteId: idSchema,
    pageIndex: countSchema,
    segments: z.array(segmentSchema),
  }),
  z.object({ type: z.literal('translation'), translation: translationSchema }),
  z.object({ type: z.literal('translation_removed'), id: idSchema }),
  z.object({ type: z.literal('answer'), answer: aiAnswerSchema }),
  z.object({ type: z.literal('answer_removed'), id: idSchema }),
  z.object({ type: z.literal('tag'), tag: tagSchema }),
  /** `mergedIntoId` names the tag that took this one's notes because it has the same name. */
  z.object({ type: z.literal('tag_removed'), id: idSchema, mergedIntoId: idSchema.nullable() }),
]);
export type SyncChange = z.infer<typeof syncChangeSchema>;

export const syncPageSchema = z.object({
  changes: z.array(syncChangeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Sent with every page, because plan expiry and the month change it without any write. */
  account: accountSchema,
});
export type SyncPage = z.infer<typeof syncPageSchema>;

import { z } from 'zod';
import { MAX_TAG_NAME_LENGTH } from './limits';
import { idSchema } from './primitives';
import { createTextSchema } from './text';

export const tagNameSchema = createTextSchema(MAX_TAG_NAME_LENGTH);

export const tagSchema = z.object({ id: idSchema, ownerId: idSchema, name: z.string() });
export type Tag = z.infer<typeof tagSchema>;

import { z } from 'zod';
import { editedAtSchema, idSchema } from '../primitives';
import { tagNameSchema } from '../tag';
import { noteParamsSchema, type Route } from './route';

const tagParamsSchema = z.object({ tagId: idSchema });

/**
 * A tag that is created with, or renamed to, the name of another tag merges into that one, and its
 * id keeps working as an alias. An edit that names a deleted tag succeeds without effect.
 */
export const tagRoutes = {
  createTag: {
    method: 'PUT',
    path: '/tags/:tagId',
    summary: 'Create a tag under a client UUID; a repeat changes nothing',
    access: 'user',
    params: tagParamsSchema,
    body: z.object({ name: tagNameSchema }),
    status: 204,
  },
  renameTag: {
    method: 'PATCH',
    path: '/tags/:tagId',
    summary: 'Rename a tag',
    access: 'user',
    params: tagParamsSchema,
    body: z.object({ name: tagNameSchema, editedAt: editedAtSchema }),
    status: 204,
  },
  deleteTag: {
    method: 'DELETE',
    path: '/tags/:tagId',
    summary: 'Delete a tag and remove it from all notes',
    access: 'user',
    params: tagParamsSchema,
    status: 204,
  },
  setNoteTag: {
    method: 'PUT',
    path: '/notes/:noteId/tags/:tagId',
    summary: 'Add a tag to a note, or remove it',
    access: 'note_owner',
    params: noteParamsSchema.extend(tagParamsSchema.shape),
    body: z.object({ isAttached: z.boolean(), editedAt: editedAtSchema }),
    status: 204,
  },
} as const satisfies Record<string, Route>;

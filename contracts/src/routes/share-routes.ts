import { z } from 'zod';
import { shareLinkSchema } from '../note';
import { noteParamsSchema, type Route } from './route';

// Any string is accepted, so that a mistyped link shows the same page as a revoked one.
const linkParamsSchema = z.object({ linkId: z.string() });

export const shareRoutes = {
  shareNote: {
    method: 'POST',
    path: '/notes/:noteId/share',
    summary: 'Create the public link, or change whether the active one includes audio',
    access: 'note_owner',
    params: noteParamsSchema,
    body: z.object({ includeAudio: z.boolean().default(false) }),
    status: 200,
    response: shareLinkSchema,
  },
  revokeShareLink: {
    method: 'DELETE',
    path: '/notes/:noteId/share',
    summary: 'Revoke the public link permanently',
    access: 'note_owner',
    params: noteParamsSchema,
    status: 204,
  },
  getPublicPage: {
    method: 'GET',
    path: '/s/:linkId',
    summary: 'The public HTML page of a shared note',
    access: 'public',
    params: linkParamsSchema,
    status: 200,
  },
  getPublicAudio: {
    method: 'GET',
    path: '/s/:linkId/audio',
    summary: 'The audio of a shared note, when the link includes it; supports Range',
    access: 'public',
    params: linkParamsSchema,
    status: 200,
  },
  getPublicAsset: {
    method: 'GET',
    path: '/assets/:fileName',
    summary: 'A font, style sheet, script or icon of the public page',
    access: 'public',
    params: z.object({ fileName: z.string() }),
    status: 200,
  },
} as const satisfies Record<string, Route>;

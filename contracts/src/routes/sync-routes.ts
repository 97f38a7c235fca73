import { z } from 'zod';
import { syncPageSchema } from '../sync';
import type { Route } from './route';

export const syncRoutes = {
  getChanges: {
    method: 'GET',
    path: '/sync',
    summary: 'Read one page of the changes since a cursor',
    access: 'user',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{0,15}$/, 'must be a cursor from an earlier response')
        .optional(),
    }),
    status: 200,
    response: syncPageSchema,
  },
} as const satisfies Record<string, Route>;

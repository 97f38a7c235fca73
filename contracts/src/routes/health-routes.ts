import { z } from 'zod';
import type { Route } from './route';

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Report whether the database answers',
    access: 'public',
    status: 200,
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Route>;

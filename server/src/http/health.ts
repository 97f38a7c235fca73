import { sql } from 'drizzle-orm';
import { ApiError } from './api-error';
import type { RouteHandler } from './route-handler';

export const getHealth: RouteHandler<'getHealth'> = async ({ database }) => {
  try {
    await database.execute(sql`select 1`);
  } catch {
    throw new ApiError('service_unavailable', 'The database does not answer');
  }
  return { status: 'ok' };
};

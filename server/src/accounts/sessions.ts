import { createHash, randomBytes } from 'node:crypto';
import { MAX_SESSIONS_PER_USER } from '@sayline/contracts';
import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Database, Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { sessions, users, type UserRow } from '../database/schema/accounts';
import { ApiError } from '../http/api-error';
import type { Job } from '../jobs/job';

function hashToken(sessionToken: string): string {
  return createHash('sha256').update(sessionToken).digest('hex');
}

function getRequestTokenHash(request: FastifyRequest): string {
  return hashToken(request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '');
}

async function deleteExcessSessions(database: Queryable, userId: string): Promise<void> {
  const oldestSessions = database
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.expiresAt))
    .offset(MAX_SESSIONS_PER_USER);
  await database.delete(sessions).where(inArray(sessions.tokenHash, oldestSessions));
}

/** Returns a session token that is valid for one year. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const sessionToken = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({
    tokenHash: hashToken(sessionToken),
    userId,
    expiresAt: sql`now() + interval '1 year'`,
  });
  await deleteExcessSessions(database, userId);
  return sessionToken;
}

const selectSession = definePreparedQuery('select_session', database =>
  database
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    ),
);

export async function authenticateRequest(
  database: Database,
  request: FastifyRequest,
): Promise<UserRow> {
  const [session] = await selectSession(database, { tokenHash: getRequestTokenHash(request) });
  if (!session) {
    throw new ApiError('unauthenticated', 'The Authorization header has no valid session token');
  }
  return session.user;
}

export async function deleteSession(database: Database, request: FastifyRequest): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, getRequestTokenHash(request)));
}

export const deleteExpiredSessionsJob: Job<unknown> = {
  name: 'delete_expired_sessions',
  pool: 'general',
  maxAttempts: 3,
  schedule: '20 3 * * *',
  async run({ database }) {
    await database.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  },
};

import cors from '@fastify/cors';
import type { ServerContext } from '@sayline/server/src/context';
import { createApi } from '@sayline/server/src/http/create-api';
import type { FastifyInstance } from 'fastify';
import { prepareTestAccount, testAccountSchema, type TestAccount } from './test-accounts';
import { createTestIdToken } from './test-id-tokens';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

/** The production API, plus test logins and CORS for the preview. */
export async function createDevApi(context: ServerContext): Promise<FastifyInstance> {
  const server = await createApi(context);
  await server.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  server.post<{ Body: TestAccount }>(
    '/dev/id-tokens',
    { schema: { body: testAccountSchema } },
    async ({ body }) => {
      await prepareTestAccount(context, body);
      return { idToken: createTestIdToken(body.email) };
    },
  );
  return server;
}

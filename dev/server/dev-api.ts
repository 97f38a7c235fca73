import cors from '@fastify/cors';
import type { ServerContext } from '@sayline/server/src/context';
import { createApi } from '@sayline/server/src/http/create-api';
import type { FastifyInstance } from 'fastify';
import { PREVIEW_CORS_OPTIONS } from './preview-cors';
import { prepareTestAccount, testAccountSchema, type TestAccount } from './test-accounts';
import { createTestIdToken } from './test-id-tokens';

/** The production API, plus test logins and CORS for the preview. */
export async function createDevApi(context: ServerContext): Promise<FastifyInstance> {
  const server = await createApi(context);
  await server.register(cors, PREVIEW_CORS_OPTIONS);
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

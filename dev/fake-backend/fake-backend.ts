import cors from '@fastify/cors';
import { emailSchema, getFullText, routes, type Route, type RouteName } from '@sayline/contracts';
import { ApiError } from '@sayline/server/src/http/api-error';
import { handleError } from '@sayline/server/src/http/handle-error';
import { buildRouteSchema } from '@sayline/server/src/http/register-route';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PREVIEW_CORS_OPTIONS } from '../server/preview-cors';
import { fakeHandlers, type FakeBehavior, type FakeCall, type FakeHandler } from './fake-handlers';
import { FakeLibrary } from './fake-library';

const behaviorSchema = z
  .strictObject({
    statusCode: z.literal([402, 500]).nullable(),
    hasDeadLinks: z.boolean(),
    transcriptionDelayMs: z.int().min(0).max(600_000),
  })
  .partial();

/**
 * The API without a database or a model. An email address serves as its own ID token and session
 * token, and `PATCH /dev/behavior` turns failures on and off.
 */
export async function createFakeBackend(): Promise<FastifyInstance> {
  const behavior: FakeBehavior = {
    statusCode: null,
    hasDeadLinks: false,
    transcriptionDelayMs: 3000,
  };
  const libraries = new Map<string, FakeLibrary>();

  function getLibrary(token: string | undefined): FakeLibrary {
    const email = emailSchema.safeParse(token).data;
    if (!email) {
      throw new ApiError('unauthenticated', 'The token must be an email address');
    }
    const library = libraries.get(email) ?? new FakeLibrary(email);
    libraries.set(email, library);
    return library;
  }

  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  await server.register(cors, PREVIEW_CORS_OPTIONS);
  server.addHook('preHandler', async ({ url }) => {
    if (behavior.statusCode === 500 && !url.startsWith('/dev/')) {
      throw new ApiError('internal_error', 'The fake backend is set to answer 500');
    }
  });

  server.patch('/dev/behavior', { schema: { body: behaviorSchema } }, async ({ body }) =>
    Object.assign(behavior, body),
  );
  server.post<{ Body: { email: string } }>(
    '/dev/id-tokens',
    { schema: { body: z.object({ email: emailSchema }) } },
    async ({ body }) => ({ idToken: body.email }),
  );
  server.get(routes.getHealth.path, async () => ({ status: 'ok' }));
  server.post<{ Body: { idToken: string } }>(
    routes.signIn.path,
    { schema: buildRouteSchema(routes.signIn) },
    async ({ body }) => ({
      sessionToken: body.idToken,
      user: getLibrary(body.idToken).account.user,
    }),
  );
  server.get<{ Params: { linkId: string } }>(
    routes.getPublicPage.path,
    async ({ params }, reply) => {
      const sharedNote = [...libraries.values()]
        .flatMap(library => [...library.notes.values()])
        .find(({ note }) => note.shareLink?.id === params.linkId);
      return sharedNote && !behavior.hasDeadLinks
        ? `${sharedNote.note.title}\n\n${getFullText(sharedNote.segments)}`
        : reply.code(404).send('This link is no longer available');
    },
  );

  const signedInRoutes = Object.entries<Route>(routes).filter(
    ([, route]) => route.access !== 'public',
  );
  for (const [name, route] of signedInRoutes) {
    const handler = fakeHandlers[name as RouteName] as FakeHandler<RouteName> | undefined;
    server.route({
      method: route.method,
      url: route.path,
      schema: buildRouteSchema(route),
      async handler({ headers, params, query, body }, reply) {
        const library = getLibrary(headers.authorization?.replace('Bearer ', ''));
        if (!handler) {
          throw new ApiError('service_unavailable', `The fake backend does not support ${name}`);
        }
        if (route.method !== 'GET') {
          library.markChanged();
        }
        reply.code(route.status);
        return handler({ library, behavior, params, query, body, reply } as FakeCall<RouteName>);
      },
    });
  }
  return server;
}

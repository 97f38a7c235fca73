import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MAX_UPLOAD_PART_BYTE_COUNT, type RouteName } from '@sayline/contracts';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { allHandlers } from '../all-handlers';
import type { ServerContext } from '../context';
import { ApiError } from './api-error';
import { handleError } from './handle-error';
import { registerRoute } from './register-route';
import type { RouteHandler } from './route-handler';

export const MAX_JSON_BODY_BYTE_COUNT = 128 * 1024;
/** Per API process: for each user, and for each address on the public routes. */
export const MAX_REQUESTS_PER_MINUTE = 6000;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

/** Logs the route pattern and never the URL, which can hold a link id. */
function observeRequests(server: FastifyInstance, { metrics }: ServerContext): void {
  server.addHook('onResponse', async (request, reply) => {
    const route = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
    const labels = { route, status: reply.statusCode };
    metrics.requestDuration.observe(labels, reply.elapsedTime / 1000);
    request.log.info({ ...labels, durationMs: Math.round(reply.elapsedTime) }, 'Request answered');
  });
}

/** Builds the HTTP API without listening, so that an entry point can add to it. */
export async function createApi(context: ServerContext): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: (_address, hopIndex) => hopIndex < context.config.TRUSTED_PROXY_COUNT,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.decorateRequest('user', null);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route has this method and path');
  });
  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer', bodyLimit: MAX_UPLOAD_PART_BYTE_COUNT },
    (_request, body, done) => done(null, body),
  );
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  observeRequests(server, context);

  await server.register(helmet);
  await server.register(rateLimit, {
    hook: 'preParsing',
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request => request.user?.id ?? request.ip,
  });

  for (const [name, handler] of Object.entries(allHandlers)) {
    registerRoute(server, context, name as RouteName, handler as RouteHandler<RouteName>);
  }
  return server;
}

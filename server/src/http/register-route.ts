import { errorResponseSchema, routes, type Route, type RouteName } from '@sayline/contracts';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { authenticateRequest } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { UserRow } from '../database/schema/accounts';
import { authorizeNote } from '../notes/note-access';
import type { RouteCall, RouteHandler } from './route-handler';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on a public route. */
    user: UserRow | null;
  }
}

export function buildRouteSchema(route: Route): FastifySchema {
  return {
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...(route.response && { [route.status]: route.response }),
      '4xx': errorResponseSchema,
    },
  };
}

/** Registers `handler` behind the validation and the access check that its route declares. */
export function registerRoute<Name extends RouteName>(
  server: FastifyInstance,
  context: ServerContext,
  name: Name,
  handler: RouteHandler<Name>,
): void {
  const route: Route = routes[name];
  const { access } = route;

  async function authorize({ user, params, method }: FastifyRequest): Promise<object> {
    if (user && (access === 'note_reader' || access === 'note_owner')) {
      const { noteId } = params as { noteId: string };
      const isWrite = method !== 'GET' && method !== 'HEAD';
      const note = await authorizeNote(context.database, {
        noteId,
        userId: user.id,
        access,
        isWrite,
      });
      return { user, note };
    }
    return { user };
  }

  server.route({
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(route),
    // Runs before the body is read.
    async onRequest(request) {
      if (access !== 'public') {
        request.user = await authenticateRequest(context.database, request);
      }
    },
    async handler(request, reply) {
      const { params, query, body } = request;
      const call = { ...(await authorize(request)), params, query, body, request, reply };
      reply.code(route.status);
      return handler(context, call as RouteCall<Name>);
    },
  });
}

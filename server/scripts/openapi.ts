import swagger from '@fastify/swagger';
import {
  accountSchema,
  aiAnswerSchema,
  errorResponseSchema,
  noteSchema,
  routes,
  segmentSchema,
  translationSchema,
  userSchema,
  errorCodeSchema,
  type Route,
  type RouteAccess,
} from '@sayline/contracts';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { buildRouteSchema } from '../src/http/register-route';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const ACCESS_DESCRIPTIONS: Record<RouteAccess, string> = {
  public: 'Needs no session.',
  user: 'For a signed-in user.',
  note_reader: "For the note's owner, and for members of the team that it was moved to.",
  note_owner: "For the note's owner.",
};

/** Written once under `components`, and referenced from the routes. */
const NAMED_SCHEMAS = {
  Account: accountSchema,
  AiAnswer: aiAnswerSchema,
  Error: errorResponseSchema,
  ErrorCode: errorCodeSchema,
  Note: noteSchema,
  Segment: segmentSchema,
  Translation: translationSchema,
  User: userSchema,
};
Object.entries(NAMED_SCHEMAS).forEach(([id, schema]) => z.globalRegistry.add(schema, { id }));

export async function generateOpenApiDocument(): Promise<object> {
  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sayline API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const [name, route] of Object.entries<Route>(routes)) {
    const schema = buildRouteSchema(route);
    server.route({
      method: route.method,
      url: route.path,
      handler: () => {},
      schema: {
        ...schema,
        operationId: name,
        summary: route.summary,
        description: ACCESS_DESCRIPTIONS[route.access],
        security: route.access === 'public' ? [] : [{ session: [] }],
        ...(route === routes.uploadAudioPart && { consumes: ['application/octet-stream'] }),
        response: { [route.status]: z.unknown(), ...(schema.response as object) },
      },
    });
  }
  await server.ready();
  return server.swagger();
}

import Fastify from 'fastify';
import { onTestFinished } from 'vitest';

interface JsonServer {
  url: string;
  requests: { method: string; path: string; authorizationHeader: string | undefined }[];
  setResponse(path: string, statusCode: number, body: object): void;
}

/** Starts a loopback server for the current test. A path without a response is 404. */
export async function startJsonServer(): Promise<JsonServer> {
  const responses = new Map<string, { statusCode: number; body: object }>();
  const requests: JsonServer['requests'] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.all('/*', (request, reply) => {
    const { method, url: path, headers } = request;
    requests.push({ method, path, authorizationHeader: headers.authorization });
    const { statusCode, body } = responses.get(path) ?? { statusCode: 404, body: {} };
    return reply.code(statusCode).send(body);
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return {
    url,
    requests,
    setResponse: (path, statusCode, body) => responses.set(path, { statusCode, body }),
  };
}

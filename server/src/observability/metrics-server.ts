import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { listenOnPort } from '../http/listen';

/** Serves `/metrics` on its own address, apart from the public API. */
export async function startMetricsServer(
  context: ServerContext,
  port: number,
): Promise<FastifyInstance> {
  const { registry } = context.metrics;
  const server = Fastify();
  server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await listenOnPort(server, { host: context.config.METRICS_HOST, port }, 'METRICS_PORT');
  return server;
}

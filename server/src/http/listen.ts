import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../config';
import type { Service } from '../run-process';
import { StartupError } from '../startup-error';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** `variableName` is the setting that the error names when the port is in use. */
export async function listenOnPort(
  server: FastifyInstance,
  { host, port }: { host: string; port: number },
  variableName: string,
): Promise<void> {
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(
          `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
        )
      : error;
  });
}

/** Resolves to a service whose `stop` lets the running requests finish. */
export async function startListening(
  server: FastifyInstance,
  { HOST: host, PORT: port }: ServerConfig,
): Promise<Service> {
  await listenOnPort(server, { host, port }, 'PORT');
  return {
    async stop() {
      // A keep-alive connection that is busy when closing starts stays open after its response.
      const timer = setInterval(
        () => server.server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_INTERVAL_MS,
      );
      await server.close().finally(() => clearInterval(timer));
    },
  };
}

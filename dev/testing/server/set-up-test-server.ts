import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Await this at the top of a Vitest file: the server stops after the file's last test. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

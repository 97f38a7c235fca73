import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { startTestServer, type TestServer } from '@sayline/dev/testing/server/test-server';
import type { TestUser } from '@sayline/dev/testing/server/test-user';
import { Phone } from './phone';

/** Chromium logs every 4xx and 5xx response, including those that the app handles. */
const HTTP_STATUS_MESSAGE = /^Failed to load resource: the server responded with a status/;

interface TestFixtures {
  /** The app on a fresh install, not yet launched. */
  phone: Phone;
  /** A new free account, as an API client. `phone.signIn({ email: user.email })` opens it. */
  user: TestUser;
  /** Opens the app on another fresh install. */
  openSecondPhone(): Promise<Phone>;
  /** Uncaught errors and console errors so far. The test fails unless it ends empty. */
  consoleErrors: string[];
}

interface WorkerFixtures {
  /** The real API and worker, with scripted models and a temporary database. */
  server: TestServer;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => errors.push(String(webError.error().stack)));
  context.on('console', message => {
    if (message.type() === 'error' && !HTTP_STATUS_MESSAGE.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: process.env.PREVIEW_URL,

  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  user: async ({ server }, provide) => provide(await server.signIn()),

  phone: ({ page, server }, provide) => provide(new Phone(page, server.baseUrl)),

  openSecondPhone: async ({ browser, server, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(async () => new Phone(await context.newPage(), server.baseUrl));
    await context.close();
  },
});

export { expect };

import { setTimeout as sleep } from 'node:timers/promises';
import { allJobs } from '@sayline/server/src/all-jobs';
import type { Environment } from '@sayline/server/src/config';
import {
  closeServerContext,
  type ServerContext,
  type ServerDependencies,
} from '@sayline/server/src/context';
import { startListening } from '@sayline/server/src/http/listen';
import { startWorker } from '@sayline/server/src/jobs/start-worker';
import { sql } from 'drizzle-orm';
import { ScriptedLanguageModel } from '../../models/language/scripted-language-model';
import { ScriptedRecognizer } from '../../models/speech/scripted-recognizer';
import { createDevApi } from '../../server/dev-api';
import { openDevContext } from '../../server/dev-context';
import type { TestAccount } from '../../server/test-accounts';
import { createTemporaryEnvironment } from './temporary-environment';
import { TestClient } from './test-client';
import { signInTestUser, type TestUser } from './test-user';

const JOB_POLL_INTERVAL_MS = 20;

export interface TestServerOptions extends Partial<Omit<ServerDependencies, 'config'>> {
  /** Configuration variables, such as SPEECH_CONCURRENCY or PORT. */
  environment?: Environment;
}

export interface TestServer {
  context: ServerContext;
  baseUrl: string;
  anonymous: TestClient;
  signIn(account?: Partial<TestAccount>): Promise<TestUser>;
  /** Resolves when no job is running or due. */
  waitForJobs(): Promise<void>;
  /** Like `waitForJobs`, but makes delayed jobs and retries due at once. */
  runAllJobs(): Promise<void>;
  stop(): Promise<void>;
}

export async function waitForEmptyQueue(
  context: ServerContext,
  skipsDelays: boolean,
): Promise<void> {
  for (;;) {
    if (skipsDelays) {
      await context.database.execute(sql`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
          pg_notify('jobs:insert', json_build_object('count', count(*))::text)
        from graphile_worker.jobs where run_at > now() having count(*) > 0`);
    }
    const { rowCount } = await context.database.execute(sql`
      select 1 from graphile_worker.jobs
      where locked_at is not null
        or (attempts < max_attempts and (${skipsDelays} or run_at <= now()))
      limit 1`);
    if (rowCount === 0) {
      return;
    }
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

/** The real API and worker on a free loopback port, with a temporary database and scripted models. */
export async function startTestServer({
  environment,
  ...dependencies
}: TestServerOptions = {}): Promise<TestServer> {
  const temporaryEnvironment = await createTemporaryEnvironment();
  const context = await openDevContext(
    {
      ...temporaryEnvironment.variables,
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    },
    {
      speechRecognizer: new ScriptedRecognizer(),
      languageModel: new ScriptedLanguageModel(),
      ...dependencies,
    },
  );
  const server = await createDevApi(context);
  const api = await startListening(server, context.config);
  const baseUrl = server.listeningOrigin;
  // The port is known only now.
  context.config.PUBLIC_BASE_URL = environment?.PUBLIC_BASE_URL ?? baseUrl;
  const worker = await startWorker(context, allJobs);

  return {
    context,
    baseUrl,
    anonymous: new TestClient(baseUrl),
    signIn: account => signInTestUser(baseUrl, account),
    waitForJobs: () => waitForEmptyQueue(context, false),
    runAllJobs: () => waitForEmptyQueue(context, true),
    async stop() {
      await Promise.all([api.stop(), worker.stop()]);
      await closeServerContext(context);
      await temporaryEnvironment.remove();
    },
  };
}

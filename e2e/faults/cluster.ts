import { rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ScriptedLanguageModel } from '@sayline/dev/models/language/scripted-language-model';
import { ScriptedRecognizer } from '@sayline/dev/models/speech/scripted-recognizer';
import { openDevContext } from '@sayline/dev/server/dev-context';
import { ModelServer } from '@sayline/dev/testing/cluster/model-server';
import { chatModel, createSpeechModel } from '@sayline/dev/testing/cluster/models';
import {
  buildTemporaryServer,
  getProcessVariables,
} from '@sayline/dev/testing/cluster/production-build';
import { SupervisedProcess } from '@sayline/dev/testing/cluster/supervised-process';
import { createTemporaryEnvironment } from '@sayline/dev/testing/server/temporary-environment';
import { closeServerContext, type ServerContext } from '@sayline/server/src/context';
import { sql } from 'drizzle-orm';

/** Longer than the workers' timeout for a speech request. */
export const HANG_DURATION_MS = 8000;

/** Keeps jobs running long enough for a fault to interrupt them. */
const MODEL_LATENCY_MS = 500;
const APPLICATION_NAME = 'sayline_under_test';

/** The production build as two API and two worker processes, on a temporary database. */
export interface Cluster {
  apis: SupervisedProcess[];
  workers: SupervisedProcess[];
  speechServer: ModelServer;
  chatServer: ModelServer;
  /** The test's own access to the database and storage, which no fault affects. */
  context: ServerContext;
  cutDatabaseConnections(): Promise<void>;
  setStorageAvailable(isAvailable: boolean): Promise<void>;
  stop(): Promise<void>;
}

async function replaceLink(linkPath: string, target: string): Promise<void> {
  const temporaryPath = `${linkPath}-${crypto.randomUUID()}`;
  await symlink(target, temporaryPath);
  await rename(temporaryPath, linkPath);
}

export async function startCluster(): Promise<Cluster> {
  const { variables, remove } = await createTemporaryEnvironment();
  const context = await openDevContext(
    { ...variables, LOG_LEVEL: 'silent' },
    { speechRecognizer: new ScriptedRecognizer(), languageModel: new ScriptedLanguageModel() },
  );
  const directory = await buildTemporaryServer();

  // The processes reach storage through a link. Pointed at itself, it fails every operation.
  const storageLinkPath = path.join(directory, 'storage');
  const setStorageAvailable = (isAvailable: boolean): Promise<void> =>
    replaceLink(
      storageLinkPath,
      isAvailable ? fileURLToPath(variables.STORAGE_URL) : storageLinkPath,
    );
  await setStorageAvailable(true);

  const databaseUrl = new URL(variables.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const speechServer = new ModelServer(createSpeechModel(), { latencyMs: MODEL_LATENCY_MS });
  const chatServer = new ModelServer(chatModel, { latencyMs: MODEL_LATENCY_MS });
  const environment = {
    ...getProcessVariables(await speechServer.listen(), await chatServer.listen()),
    TMPDIR: directory,
    DATABASE_URL: databaseUrl.href,
    STORAGE_URL: pathToFileURL(storageLinkPath).href,
    LOG_LEVEL: 'debug',
    SPEECH_TIMEOUT_SEC: String(HANG_DURATION_MS / 1000 - 2),
  };
  const startTwoProcesses = (name: string): SupervisedProcess[] =>
    [1, 2].map(
      number =>
        new SupervisedProcess(`${name}-${number}`, `${directory}/src/${name}.js`, environment),
    );
  const apis = startTwoProcesses('api');
  const workers = startTwoProcesses('worker');

  return {
    apis,
    workers,
    speechServer,
    chatServer,
    context,
    setStorageAvailable,
    async cutDatabaseConnections() {
      await context.database.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${APPLICATION_NAME}`);
    },
    async stop() {
      await Promise.all([...apis, ...workers].map(child => child.stop()));
      speechServer.close();
      chatServer.close();
      await closeServerContext(context);
      await remove();
      await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

import { spawnSync } from 'node:child_process';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import type { IdTokenVerifier } from './accounts/id-token-verifier';
import type { StoreVerifiers } from './billing/store-verifier';
import type { ServerConfig } from './config';
import { connectDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { LanguageModel } from './inference/language-model';
import type { SpeechRecognizer } from './inference/speech-recognizer';
import { createMetrics, type Metrics } from './observability/metrics';
import { StartupError } from './startup-error';
import type { ObjectStorage } from './storage/object-storage';

/** What an entry point hands in. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  storage: ObjectStorage;
  idTokenVerifier: IdTokenVerifier;
  storeVerifiers: StoreVerifiers;
  speechRecognizer: SpeechRecognizer;
  languageModel: LanguageModel;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  metrics: Metrics;
  /** Keeps the language-model requests of all jobs in this process within LLM_CONCURRENCY. */
  languageModelLimit: LimitFunction;
}

function assertProgramInstalled(program: string): void {
  if (spawnSync(program, ['-version']).status !== 0) {
    throw new StartupError(`${program} was not found on PATH. Install ffmpeg, then start again.`);
  }
}

/** Checks the prerequisites, connects to the database and migrates it. */
export async function openServerContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const { config, logger } = dependencies;
  assertProgramInstalled('ffmpeg');
  assertProgramInstalled('ffprobe');
  const database = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  await migrateDatabase(database, config.DATABASE_URL, logger);
  return {
    ...dependencies,
    database,
    metrics: createMetrics(database),
    languageModelLimit: pLimit(config.LLM_CONCURRENCY),
  };
}

export async function closeServerContext(context: ServerContext): Promise<void> {
  await context.database.$client.end();
}

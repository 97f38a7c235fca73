import {
  omitEmptyVariables,
  parseConfig,
  serverConfigSchema,
  type Environment,
} from '@sayline/server/src/config';
import {
  openServerContext,
  type ServerContext,
  type ServerDependencies,
} from '@sayline/server/src/context';
import { createLogger } from '@sayline/server/src/observability/logger';
import { createStorage } from '@sayline/server/src/storage/create-storage';
import { createFakeStoreVerifiers } from '../stores/fake-store-verifier';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databases';
import { TestIdTokenVerifier } from './test-id-tokens';

const DEFAULT_PORT = '3000';

type DevDependencies = Pick<ServerDependencies, 'speechRecognizer' | 'languageModel'> &
  Partial<ServerDependencies>;

export function applyDevDefaults(environment: Environment): Environment {
  const variables = omitEmptyVariables(environment);
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    STORAGE_URL: new URL('../../.data/storage', import.meta.url).href,
    PUBLIC_BASE_URL: `http://127.0.0.1:${variables.PORT ?? DEFAULT_PORT}`,
    PORT: DEFAULT_PORT,
    LOG_LEVEL: 'warn',
    SPEECH_MODEL: 'whisper',
    ...variables,
    // Anyone who reaches this server can sign in as anyone, so it listens only on loopback.
    HOST: '127.0.0.1',
  };
}

/** A context with test logins and fake receipts. Creates the database when it is missing. */
export async function openDevContext(
  environment: Environment,
  dependencies: DevDependencies,
): Promise<ServerContext> {
  const config = parseConfig(serverConfigSchema, applyDevDefaults(environment));
  await createDatabaseIfMissing(config.DATABASE_URL);
  return openServerContext({
    config,
    logger: createLogger(config.LOG_LEVEL),
    storage: createStorage(config.STORAGE_URL, environment),
    idTokenVerifier: new TestIdTokenVerifier(),
    storeVerifiers: createFakeStoreVerifiers(),
    ...dependencies,
  });
}

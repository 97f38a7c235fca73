import { z } from 'zod';
import { GoogleIdTokenVerifier } from './accounts/id-token-verifier';
import { createStoreVerifiers, storeConfigSchema } from './billing/store-config';
import {
  googleConfigSchema,
  languageModelConfigSchema,
  parseConfig,
  serverConfigSchema,
  speechConfigSchema,
  type Environment,
} from './config';
import { openServerContext, type ServerContext } from './context';
import { createHttpLanguageModel, createHttpSpeechRecognizer } from './inference/http-clients';
import { createLogger } from './observability/logger';
import { createStorage } from './storage/create-storage';

const productionConfigSchema = z.object({
  ...serverConfigSchema.shape,
  ...googleConfigSchema.shape,
  ...speechConfigSchema.shape,
  ...languageModelConfigSchema.shape,
});

export function openProductionContext(environment: Environment): Promise<ServerContext> {
  const config = parseConfig(productionConfigSchema, environment);
  return openServerContext({
    config,
    logger: createLogger(config.LOG_LEVEL),
    storage: createStorage(config.STORAGE_URL, environment),
    idTokenVerifier: new GoogleIdTokenVerifier(config.GOOGLE_CLIENT_IDS),
    storeVerifiers: createStoreVerifiers(parseConfig(storeConfigSchema, environment)),
    speechRecognizer: createHttpSpeechRecognizer(environment),
    languageModel: createHttpLanguageModel(environment, config.LLM_CONTEXT_TOKENS),
  });
}

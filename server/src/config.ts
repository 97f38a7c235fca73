import { languageCodeSchema } from '@sayline/contracts';
import { z } from 'zod';
import { MIN_CONTEXT_TOKENS } from './inference/token-budget';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

const portSchema = z.coerce.number().int().min(0).max(65_535);
const positiveIntegerSchema = z.coerce.number().int().positive();
const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .overwrite(url => url.replace(/\/+$/, ''));
const modelServerUrlSchema = httpUrlSchema.endsWith('/v1', 'must end in /v1');
const listSchema = z.string().transform(list => list.split(/[\s,]+/).filter(Boolean));

export const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  STORAGE_URL: z.url({ protocol: /^(file|s3)$/, error: 'must be a file:// or s3:// URL' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PUBLIC_BASE_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SPEECH_CONCURRENCY: positiveIntegerSchema.default(4),
  SPEECH_EXTRA_LANGUAGES: listSchema.pipe(z.array(languageCodeSchema)).default([]),
  LLM_CONCURRENCY: positiveIntegerSchema.default(4),
  LLM_CONTEXT_TOKENS: z.coerce.number().int().min(MIN_CONTEXT_TOKENS).default(MIN_CONTEXT_TOKENS),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const googleConfigSchema = z.object({
  GOOGLE_CLIENT_IDS: listSchema.pipe(z.array(z.string()).min(1)),
});

export const speechConfigSchema = z.object({
  SPEECH_BASE_URL: modelServerUrlSchema,
  SPEECH_MODEL: z.string(),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_TIMEOUT_SEC: positiveIntegerSchema.optional(),
});

export const languageModelConfigSchema = z.object({
  LLM_BASE_URL: modelServerUrlSchema,
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
});

/** Omits the variables that are empty, which is how an env file leaves one unset. */
export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

export function parseConfig<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const variables = omitEmptyVariables(environment);
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new StartupError(`${problems.join('; ')}. See .env.example.`);
}

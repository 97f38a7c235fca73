import type { ErrorCode } from '@sayline/contracts';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { LanguageModelError } from './language-model';
import { JobCancelledError, type ModelSession } from './model-session';

/** For a killed worker or a lost database connection. */
const MAX_ATTEMPTS = 8;
/** Fewer, because the client has already repeated the request and the user is waiting. */
const MAX_ATTEMPTS_AFTER_MODEL_ERROR = 2;

interface ModelJobDefinition<Payload> {
  name: string;
  isPending(context: ServerContext, payload: Payload): Promise<boolean>;
  run(context: ServerContext, payload: Payload, session: ModelSession): Promise<void>;
  recordFailure(context: ServerContext, payload: Payload, errorCode: ErrorCode): Promise<void>;
}

/** Defines a job that sends many requests to the language model and ends as done or failed. */
export function defineModelJob<Payload>(definition: ModelJobDefinition<Payload>): Job<Payload> {
  return {
    name: definition.name,
    pool: 'language',
    maxAttempts: MAX_ATTEMPTS,

    async run(context, payload, { attemptNumber, signal }) {
      try {
        await definition.run(context, payload, {
          model: context.languageModel,
          limit: context.languageModelLimit,
          signal,
          isPending: () => definition.isPending(context, payload),
        });
      } catch (error) {
        if (error instanceof JobCancelledError) {
          return;
        }
        const isModelError = error instanceof LanguageModelError && !signal.aborted;
        if (!isModelError || attemptNumber < MAX_ATTEMPTS_AFTER_MODEL_ERROR) {
          throw error;
        }
        context.metrics.jobFailures.inc({ job: definition.name });
        context.logger.error({ err: error, job: definition.name }, 'Language model failed');
        await definition.recordFailure(context, payload, 'model_unavailable');
      }
    },

    handleExhaustion: (context, payload) =>
      definition.recordFailure(context, payload, 'internal_error'),
  };
}

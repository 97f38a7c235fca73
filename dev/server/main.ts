import { allJobs } from '@sayline/server/src/all-jobs';
import { parseConfig, serverConfigSchema } from '@sayline/server/src/config';
import type { ServerContext } from '@sayline/server/src/context';
import { startListening } from '@sayline/server/src/http/listen';
import {
  createHttpLanguageModel,
  createHttpSpeechRecognizer,
} from '@sayline/server/src/inference/http-clients';
import { startWorker } from '@sayline/server/src/jobs/start-worker';
import { runProcess, type Service } from '@sayline/server/src/run-process';
import {
  createLocalLanguageModel,
  LocalLanguageModel,
} from '../models/language/local-language-model';
import { createLocalSpeechRecognizer } from '../models/speech/local-speech-recognizer';
import { createDevApi } from './dev-api';
import { applyDevDefaults, openDevContext } from './dev-context';
import { SAMPLE_ACCOUNT_EMAIL, seedSampleLibrary } from './seed-sample-library';

const environment = applyDevDefaults(process.env);

async function openContext(): Promise<ServerContext> {
  const { LLM_CONTEXT_TOKENS } = parseConfig(serverConfigSchema, environment);
  return openDevContext(environment, {
    speechRecognizer: environment.SPEECH_BASE_URL
      ? createHttpSpeechRecognizer(environment)
      : createLocalSpeechRecognizer(),
    languageModel: environment.LLM_BASE_URL
      ? createHttpLanguageModel(environment, LLM_CONTEXT_TOKENS)
      : createLocalLanguageModel(),
  });
}

function printSummary({ speechRecognizer, languageModel }: ServerContext, baseUrl: string): void {
  const speechSource = environment.SPEECH_BASE_URL ?? 'local stand-in';
  const languageSource =
    languageModel instanceof LocalLanguageModel
      ? languageModel.description
      : environment.LLM_BASE_URL;
  console.log(`API:         ${baseUrl}`);
  console.log(`Speech:      ${speechRecognizer.modelVersion} (${speechSource})`);
  console.log(`Language:    ${languageSource}`);
  console.log(`Test logins: any email; ${SAMPLE_ACCOUNT_EMAIL} has a sample library`);
}

async function startApiAndWorker(context: ServerContext): Promise<Service> {
  const server = await createDevApi(context);
  const api = await startListening(server, context.config);
  const worker = await startWorker(context, allJobs);
  await seedSampleLibrary(context, server.listeningOrigin);
  printSummary(context, server.listeningOrigin);
  return {
    ended: worker.ended,
    async stop() {
      await Promise.all([api.stop(), worker.stop()]);
    },
  };
}

await runProcess(openContext, startApiAndWorker);

import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServer } from '@sayline/server/scripts/build-server';
import type { Environment } from '@sayline/server/src/config';

/** Inside the server workspace, where the bundles find their dependencies. */
const PARENT_DIRECTORY = fileURLToPath(new URL('../../../server/.data', import.meta.url));

/** Returns a new directory with `src/api.js` and `src/worker.js`. The caller removes it. */
export async function buildTemporaryServer(): Promise<string> {
  await mkdir(PARENT_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(path.join(PARENT_DIRECTORY, 'build-'));
  await buildServer(directory);
  return directory;
}

/** What the bundles need to run on a free loopback port, besides a database and storage. */
export function getProcessVariables(speechBaseUrl: string, chatBaseUrl: string): Environment {
  return {
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_BASE_URL: 'http://127.0.0.1',
    GOOGLE_CLIENT_IDS: 'unused',
    SPEECH_BASE_URL: speechBaseUrl,
    SPEECH_MODEL: 'tones',
    LLM_BASE_URL: chatBaseUrl,
    LLM_MODEL: 'scripted',
  };
}

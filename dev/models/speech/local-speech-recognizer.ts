import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { SpeechRecognizer } from '@sayline/server/src/inference/speech-recognizer';
import { POCKETSPHINX_PROGRAM, PocketSphinxRecognizer } from './pocketsphinx-recognizer';
import { SampleTextRecognizer } from './sample-text-recognizer';

/** Returns PocketSphinx when it is on PATH, and otherwise sample text. */
export function createLocalSpeechRecognizer(): SpeechRecognizer {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return directories.some(directory => existsSync(join(directory, POCKETSPHINX_PROGRAM)))
    ? new PocketSphinxRecognizer()
    : new SampleTextRecognizer();
}

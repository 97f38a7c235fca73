import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { convertSamplesToBytes } from '@sayline/server/src/audio/pcm';
import { withTemporaryDirectory } from '@sayline/server/src/audio/temporary-directory';
import type {
  Recognition,
  RecognitionRequest,
  SpeechRecognizer,
  TimedText,
} from '@sayline/server/src/inference/speech-recognizer';
import { groupWordsIntoSegments } from './word-timing';

export const POCKETSPHINX_PROGRAM = 'pocketsphinx_batch';

const TIMEOUT_MS = 180_000;
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const PROGRAM_OPTIONS = {
  '-hmm': join(MODEL_DIRECTORY, 'en-us'),
  '-lm': join(MODEL_DIRECTORY, 'en-us.lm.bin'),
  '-dict': join(MODEL_DIRECTORY, 'cmudict-en-us.dict'),
  '-adcin': 'yes',
  '-cepdir': '.',
  '-cepext': '.raw',
  '-ctl': 'inputs.txt',
  '-ctm': 'words.ctm',
  '-logfn': 'log.txt',
  '-cmn': 'batch',
  '-fwdflat': 'no',
  '-maxhmmpf': '3000',
  // Removing silence would shift the word times.
  '-remove_silence': 'no',
};

/** Real recognition with Debian's PocketSphinx: English only, rough, and without punctuation. */
export class PocketSphinxRecognizer implements SpeechRecognizer {
  readonly modelVersion = 'pocketsphinx-en-us';

  recognize({ samples }: RecognitionRequest): Promise<Recognition> {
    return withTemporaryDirectory(async directory => {
      await writeFile(join(directory, 'chunk.raw'), convertSamplesToBytes(samples));
      await writeFile(join(directory, PROGRAM_OPTIONS['-ctl']), 'chunk\n');
      await promisify(execFile)(POCKETSPHINX_PROGRAM, Object.entries(PROGRAM_OPTIONS).flat(), {
        cwd: directory,
        timeout: TIMEOUT_MS,
      });
      const ctm = await readFile(join(directory, PROGRAM_OPTIONS['-ctm']), 'utf8');
      return { language: 'en', segments: groupWordsIntoSegments(parseCtm(ctm)) };
    });
  }
}

/** A CTM line is `utterance channel startSec durationSec word confidence`. */
function parseCtm(ctm: string): TimedText[] {
  return ctm.split('\n').flatMap(line => {
    const [, , startSec, durationSec, word] = line.trim().split(/\s+/);
    if (word === undefined) {
      return [];
    }
    const startMs = Math.round(Number(startSec) * 1000);
    return [{ text: ` ${word}`, startMs, endMs: startMs + Math.round(Number(durationSec) * 1000) }];
  });
}

import { findLanguage } from '@sayline/contracts';
import { execa, execaSync } from 'execa';

/** The Apertium modes to apply in turn, by `source-target`. French is reached through Spanish. */
const MODE_CHAINS = new Map([
  ['en-es', ['eng-spa']],
  ['es-en', ['spa-eng']],
  ['es-fr', ['es-fr']],
  ['fr-es', ['fr-es']],
  ['en-fr', ['eng-spa', 'es-fr']],
  ['fr-en', ['fr-es', 'spa-eng']],
]);

/** A blank line keeps Apertium from moving words from one text into the next. */
const TEXT_SEPARATOR = '\n\n';

/** Returns the modes that are installed; none when `apertium` is not on PATH. */
export function listApertiumModes(): string[] {
  const { stdout, failed } = execaSync('apertium', ['-l'], { reject: false });
  return failed ? [] : stdout.trim().split(/\s+/);
}

export function findModeChain(
  installedModes: readonly string[],
  sourceLanguage: string | null,
  targetLanguage: string,
): string[] | undefined {
  const sourceCode = findLanguage(sourceLanguage ?? '')?.code;
  const modes = MODE_CHAINS.get(`${sourceCode}-${targetLanguage}`);
  return modes?.every(mode => installedModes.includes(mode)) ? modes : undefined;
}

/** Translates single-line `texts` and returns one text for each. */
export async function runApertium(
  modes: readonly string[],
  texts: readonly string[],
  signal: AbortSignal,
): Promise<string[]> {
  let document = texts.join(TEXT_SEPARATOR);
  for (const mode of modes) {
    // The apertium script opens /dev/stdin, which fails on the socket that Node gives a child.
    const result = await execa('sh', ['-c', 'cat | apertium -u "$0"', mode], {
      input: document,
      cancelSignal: signal,
      env: { LC_ALL: 'C.UTF-8' },
    });
    document = result.stdout;
  }
  return document.split(TEXT_SEPARATOR);
}

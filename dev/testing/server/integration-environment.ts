import { join } from 'node:path';

/** Throws when the variable is unset, so that an integration test never passes without running. */
export function getRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`Set ${name} to run this test; docs/testing.md describes it`);
  }
  return value;
}

export function getCorpusPath(...names: string[]): string {
  return join(getRequiredVariable('CORPUS_DIRECTORY'), ...names);
}

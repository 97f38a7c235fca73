import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { XMLValidator } from 'fast-xml-parser';

export type PhonePlatform = 'android' | 'ios';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'app');
export const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules');

/** Runs an installed package's command in app/ and returns its standard output. */
export async function runInApp(command: string, args: string[]): Promise<string> {
  const { stdout } = await execa(command, args, { cwd: APP_DIRECTORY, preferLocal: true });
  return stdout;
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** The paths below `directory` that match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { encoding: 'utf8', recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));
}

/** The first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

export function assertExists(filePath: string, referrer: string): void {
  assert(existsSync(filePath), `${referrer} names ${filePath}, which does not exist`);
}

export function assertWellFormedXml(filePath: string): void {
  const result = XMLValidator.validate(readText(filePath));
  if (result !== true) {
    assert.fail(`${filePath}:${result.err.line} is not well-formed XML: ${result.err.msg}`);
  }
}

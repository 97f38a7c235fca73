import assert from 'node:assert/strict';
import path from 'node:path';
import {
  APP_DIRECTORY,
  findCaptures,
  findFiles,
  readText,
  runInApp,
  type PhonePlatform,
} from './project-files';

/** Codegen must accept the specs, and the native sources must name each method that it declares. */
export async function checkCodegen(
  platform: PhonePlatform,
  outputDirectory: string,
): Promise<void> {
  const generatedDirectory = path.join(outputDirectory, `codegen-${platform}`);
  await runInApp('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${generatedDirectory}`,
  ]);

  const [declared, implemented] =
    platform === 'android'
      ? [listJavaMethods(generatedDirectory), listKotlinMethods()]
      : [listSelectors(generatedDirectory, /SaylineSpecs\.h$/), listImplementedSelectors()];
  assert(declared.length > 0, `Codegen declared no method in ${generatedDirectory}`);
  const missingMethods = declared.filter(method => !implemented.includes(method));
  assert(missingMethods.length === 0, `Not implemented: ${missingMethods}`);
}

function readFiles(directory: string, pattern: RegExp): string {
  return findFiles(directory, pattern).map(readText).join('\n');
}

function listJavaMethods(generatedDirectory: string): string[] {
  const specNames = findFiles(path.join(APP_DIRECTORY, 'src/native/specs'), /\.ts$/).map(
    specPath => path.parse(specPath).name,
  );
  const source = readFiles(generatedDirectory, new RegExp(`(${specNames.join('|')})Spec\\.java$`));
  return findCaptures(source, /public abstract \w+ (\w+)\(/g);
}

function listKotlinMethods(): string[] {
  const source = readFiles(path.join(APP_DIRECTORY, 'android/app/src'), /Module\.kt$/);
  return findCaptures(source, /override fun (\w+)\(/g);
}

function listImplementedSelectors(): string[] {
  return listSelectors(path.join(APP_DIRECTORY, 'ios/SaylineModules'), /\.mm$/);
}

/** The selectors of the methods that return a promise, such as `restore:reject:`. */
function listSelectors(directory: string, filePattern: RegExp): string[] {
  const signatures = findCaptures(readFiles(directory, filePattern), /^- \(void\)([^;{]+)/gm);
  return signatures
    .map(signature => findCaptures(signature, /(\w+:)\(/g).join(''))
    .filter(selector => selector.endsWith('reject:'));
}

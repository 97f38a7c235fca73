import assert from 'node:assert/strict';
import path from 'node:path';
import {
  NODE_MODULES_DIRECTORY,
  readText,
  REPOSITORY_ROOT,
  runInApp,
  type PhonePlatform,
} from './project-files';

const HERMESC_PATH = path.join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const SHIPPED_DIRECTORIES = ['app', 'contracts', 'node_modules'];

/** Bundles app/index.js and compiles it to bytecode, as a release build does. */
export async function checkBundle(platform: PhonePlatform, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  await runInApp('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const sourcePaths = sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(REPOSITORY_ROOT, source));
  assert(sourcePaths.includes('app/App.tsx'), 'The source map does not list app/App.tsx');
  const unexpectedPaths = sourcePaths.filter(
    sourcePath => !SHIPPED_DIRECTORIES.some(directory => sourcePath.startsWith(`${directory}/`)),
  );
  assert(unexpectedPaths.length === 0, `The bundle must not contain ${unexpectedPaths}`);

  await runInApp(HERMESC_PATH, ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath]);
}

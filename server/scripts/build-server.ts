import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const serverDirectory = fileURLToPath(new URL('..', import.meta.url));

interface Manifest {
  version: string;
  dependencies: Record<string, string>;
}

/** Writes `src/api.js`, `src/worker.js`, the SQL files and a manifest to `outputDirectory`. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const manifest: Manifest = JSON.parse(
    await readFile(path.join(serverDirectory, 'package.json'), 'utf8'),
  );
  // The contracts workspace is compiled into the bundles; everything else is installed beside them.
  const dependencies = Object.fromEntries(
    Object.entries(manifest.dependencies).filter(([name]) => name !== '@sayline/contracts'),
  );

  await build({
    absWorkingDir: serverDirectory,
    entryPoints: ['src/api.ts', 'src/worker.ts'],
    outdir: path.join(outputDirectory, 'src'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies),
  });
  for (const entry of ['migrations', 'sql/after-restore.sql']) {
    await cp(path.join(serverDirectory, entry), path.join(outputDirectory, entry), {
      recursive: true,
    });
  }
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(
      {
        name: 'sayline-server',
        version: manifest.version,
        private: true,
        type: 'module',
        dependencies,
      },
      null,
      2,
    ),
  );
  // `npm install` keeps the locked version of each dependency and drops the other entries.
  await cp(
    path.join(serverDirectory, '../package-lock.json'),
    path.join(outputDirectory, 'package-lock.json'),
  );
}

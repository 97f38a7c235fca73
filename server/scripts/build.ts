import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server';

const outputDirectory = fileURLToPath(new URL('../dist', import.meta.url));

await rm(outputDirectory, { recursive: true, force: true });
await buildServer(outputDirectory);
console.log(`Built ${path.relative(process.cwd(), outputDirectory)}`);

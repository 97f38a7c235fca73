import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describeStorage } from '@sayline/dev/testing/server/describe-storage';
import { afterAll } from 'vitest';
import { DiskStorage } from './disk-storage';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'sayline-storage-'));
afterAll(() => rm(rootDirectory, { recursive: true }));

describeStorage('DiskStorage', new DiskStorage(rootDirectory));

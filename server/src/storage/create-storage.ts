import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { parseConfig, type Environment } from '../config';
import { DiskStorage } from './disk-storage';
import type { ObjectStorage } from './object-storage';
import { S3Storage } from './s3-storage';

// All are explicit, so that the SDK never falls back to a vendor's address or credential service.
export const s3ConfigSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** `storageUrl` is `file:///directory` or `s3://bucket[/prefix]`. */
export function createStorage(storageUrl: string, environment: Environment): ObjectStorage {
  const url = new URL(storageUrl);
  if (url.protocol === 'file:') {
    return new DiskStorage(fileURLToPath(url));
  }
  const config = parseConfig(s3ConfigSchema, environment);
  const prefixNames = url.pathname.split('/').filter(Boolean);
  return new S3Storage({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    bucket: url.hostname,
    keyPrefix: prefixNames.map(name => `${name}/`).join(''),
  });
}

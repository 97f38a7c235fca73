import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { describeStorage } from '@sayline/dev/testing/server/describe-storage';
import { afterAll } from 'vitest';
import { parseConfig } from '../config';
import { createStorage, s3ConfigSchema } from './create-storage';

const config = parseConfig(s3ConfigSchema, process.env);
const Bucket = `sayline-test-${randomUUID()}`;
const client = new S3({
  endpoint: config.S3_ENDPOINT,
  region: config.S3_REGION,
  credentials: {
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  },
  forcePathStyle: true,
});
await client.createBucket({ Bucket });
const storage = createStorage(`s3://${Bucket}/audio`, process.env);

afterAll(async () => {
  await storage.deletePrefix('');
  await client.deleteBucket({ Bucket });
});

describeStorage('S3Storage', storage);

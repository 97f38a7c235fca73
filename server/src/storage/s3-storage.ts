import type { Readable } from 'node:stream';
import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { readBytes } from '../read-bytes';
import { ObjectNotFoundError, type ByteRange, type ObjectStorage } from './object-storage';

const SOCKET_TIMEOUT_MS = 20_000;
const MAX_KEYS_PER_DELETE = 1000;

interface S3StorageOptions {
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  bucket: string;
  /** Prepended to every key. Empty, or ends in `/`. */
  keyPrefix: string;
}

export class S3Storage implements ObjectStorage {
  private readonly client: S3;

  constructor(private readonly options: S3StorageOptions) {
    const { endpoint, region, accessKeyId, secretAccessKey } = options;
    this.client = new S3({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      requestHandler: {
        connectionTimeout: SOCKET_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
        // Each audio download holds a socket, so the default of 50 would block uploads.
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    });
  }

  async putObject(key: string, body: Uint8Array | Readable): Promise<void> {
    await new Upload({
      client: this.client,
      params: { ...this.getLocation(key), Body: body },
    }).done();
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    try {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const response = await this.client.getObject({ ...this.getLocation(key), Range });
      return response.Body as Readable;
    } catch (error) {
      throw error instanceof NoSuchKey ? new ObjectNotFoundError(key) : error;
    }
  }

  async readObjectBytes(key: string): Promise<Buffer> {
    return readBytes(await this.readObject(key));
  }

  async getByteCount(key: string): Promise<number> {
    try {
      const response = await this.client.headObject(this.getLocation(key));
      return response.ContentLength ?? 0;
    } catch (error) {
      throw error instanceof NotFound ? new ObjectNotFoundError(key) : error;
    }
  }

  async listKeys(prefix: string): Promise<string[]> {
    const { Bucket, Key: Prefix } = this.getLocation(prefix);
    const keys: string[] = [];
    for await (const page of paginateListObjectsV2({ client: this.client }, { Bucket, Prefix })) {
      for (const { Key = '' } of page.Contents ?? []) {
        keys.push(Key.slice(this.options.keyPrefix.length));
      }
    }
    return keys.sort();
  }

  async deleteObject(key: string): Promise<void> {
    await this.client.deleteObject(this.getLocation(key));
  }

  async deleteInterruptedWrites(key: string): Promise<void> {
    const { Bucket, Key: Prefix } = this.getLocation(key);
    const { Uploads = [] } = await this.client.listMultipartUploads({ Bucket, Prefix });
    for (const { Key, UploadId } of Uploads) {
      await this.client.abortMultipartUpload({ Bucket, Key, UploadId });
    }
  }

  async deletePrefix(prefix: string): Promise<void> {
    await this.deleteInterruptedWrites(prefix);
    const { Bucket } = this.getLocation(prefix);
    const keys = await this.listKeys(prefix);
    for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_DELETE) {
      const Objects = keys
        .slice(offset, offset + MAX_KEYS_PER_DELETE)
        .map(key => ({ Key: this.getLocation(key).Key }));
      const { Errors = [] } = await this.client.deleteObjects({ Bucket, Delete: { Objects } });
      if (Errors.length > 0) {
        throw new Error(`Failed to delete ${Errors.length} objects under prefix "${prefix}"`);
      }
    }
  }

  private getLocation(key: string): { Bucket: string; Key: string } {
    return { Bucket: this.options.bucket, Key: this.options.keyPrefix + key };
  }
}

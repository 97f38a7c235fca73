import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import {
  ObjectNotFoundError,
  type ObjectStorage,
} from '@sayline/server/src/storage/object-storage';
import { beforeEach, describe, expect, it } from 'vitest';

/** Larger than two S3 multipart parts. */
const LARGE_BYTE_COUNT = 11 * 1024 * 1024;

async function* failAfterBytes(byteCount: number): AsyncGenerator<Buffer> {
  yield randomBytes(byteCount);
  throw new Error('Source failed');
}

/** The behaviour that every ObjectStorage has. */
export function describeStorage(name: string, storage: ObjectStorage): void {
  describe(name, () => {
    let prefix: string;
    let key: string;

    beforeEach(() => {
      prefix = `${randomUUID()}/`;
      key = `${prefix}parts/0`;
    });

    it('reads back stored bytes', async () => {
      await storage.putObject(key, Buffer.from('audio'));

      expect(await text(await storage.readObject(key))).toBe('audio');
    });

    it('reads a whole object as bytes', async () => {
      await storage.putObject(key, Buffer.from('audio'));

      expect(await storage.readObjectBytes(key)).toEqual(Buffer.from('audio'));
    });

    it('stores a large stream', async () => {
      const bytes = randomBytes(LARGE_BYTE_COUNT);

      await storage.putObject(key, Readable.from([bytes]));

      expect(bytes.equals(await buffer(await storage.readObject(key)))).toBe(true);
    });

    it('stores nothing when the stream fails', async () => {
      const upload = storage.putObject(key, Readable.from(failAfterBytes(LARGE_BYTE_COUNT)));

      await expect(upload).rejects.toThrow('Source failed');
      expect(await storage.listKeys(prefix)).toEqual([]);
    });

    it('replaces an object', async () => {
      await storage.putObject(key, Buffer.from('first version'));

      await storage.putObject(key, Buffer.from('second'));

      expect(await text(await storage.readObject(key))).toBe('second');
    });

    it('reads an inclusive range', async () => {
      await storage.putObject(key, Buffer.from('0123456789'));

      expect(await text(await storage.readObject(key, { start: 2, end: 4 }))).toBe('234');
    });

    it('reports the byte count', async () => {
      await storage.putObject(key, Buffer.from('audio'));

      expect(await storage.getByteCount(key)).toBe(5);
    });

    it('rejects reading a missing object', async () => {
      await expect(storage.readObject(key)).rejects.toThrow(ObjectNotFoundError);
    });

    it('rejects reading the bytes of a missing object', async () => {
      await expect(storage.readObjectBytes(key)).rejects.toThrow(ObjectNotFoundError);
    });

    it('rejects measuring a missing object', async () => {
      await expect(storage.getByteCount(key)).rejects.toThrow(ObjectNotFoundError);
    });

    it('deletes an object, also twice', async () => {
      await storage.putObject(key, Buffer.from('audio'));

      await storage.deleteObject(key);
      await storage.deleteObject(key);

      expect(await storage.listKeys(prefix)).toEqual([]);
    });

    it('keeps an object when it deletes the interrupted writes to its key', async () => {
      await storage.putObject(key, Buffer.from('audio'));

      await storage.deleteInterruptedWrites(key);

      expect(await storage.listKeys(prefix)).toEqual([key]);
    });

    it('deletes only the objects under a prefix', async () => {
      await storage.putObject(`${prefix}note/parts/0`, Buffer.from('deleted'));
      await storage.putObject(`${prefix}note-2/audio`, Buffer.from('kept'));

      await storage.deletePrefix(`${prefix}note/`);

      expect(await storage.listKeys(prefix)).toEqual([`${prefix}note-2/audio`]);
    });
  });
}

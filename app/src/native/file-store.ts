import * as fs from '@dr.pogodin/react-native-fs';
import { REQUEST_TIMEOUT_MS } from '@sayline/contracts';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { DownloadRequest, FileEntry, FileStore } from '../services/file-store';
import { getAbsolutePath } from './file-paths';
import FreeSpace from './specs/NativeFreeSpaceAndroid';

const DOWNLOAD_PROGRESS_INTERVAL_MS = 200;

export class NativeFileStore implements FileStore {
  async createDirectory(path: string): Promise<void> {
    await fs.mkdir(getAbsolutePath(path));
  }

  async listFiles(path: string): Promise<FileEntry[]> {
    if (!(await this.exists(path))) {
      return [];
    }
    const entries = await fs.readDir(getAbsolutePath(path));
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({ name: entry.name, byteCount: entry.size }));
  }

  async getByteCount(path: string): Promise<number | null> {
    return (await this.exists(path)) ? (await fs.stat(getAbsolutePath(path))).size : null;
  }

  async readRange(path: string, byteOffset: number, length: number): Promise<Uint8Array> {
    const absolutePath = getAbsolutePath(path);
    const { size } = await fs.stat(absolutePath);
    const availableLength = Math.min(length, size - byteOffset);
    // iOS reads the whole file for a length of 0, and Android rejects a read at the end.
    if (availableLength <= 0) {
      return new Uint8Array(0);
    }
    return toByteArray(await fs.read(absolutePath, availableLength, byteOffset, 'base64'));
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    await fs.appendFile(getAbsolutePath(path), fromByteArray(bytes), 'base64');
  }

  async move(fromPath: string, toPath: string): Promise<void> {
    // iOS refuses an existing destination. Without a source, the destination must survive.
    if (Platform.OS === 'ios' && (await this.exists(fromPath))) {
      await this.remove(toPath);
    }
    await fs.moveFile(getAbsolutePath(fromPath), getAbsolutePath(toPath));
  }

  async remove(path: string): Promise<void> {
    if (await this.exists(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  }

  async getFreeByteCount(): Promise<number> {
    return FreeSpace ? FreeSpace.getAvailableByteCount() : (await fs.getFSInfo()).freeSpace;
  }

  download(request: DownloadRequest): Promise<{ statusCode: number }> {
    return new Promise((resolve, reject) => {
      const { promise } = fs.downloadFile({
        fromUrl: request.url,
        headers: request.headers,
        toFile: getAbsolutePath(request.path),
        cacheable: false,
        connectionTimeout: REQUEST_TIMEOUT_MS,
        readTimeout: REQUEST_TIMEOUT_MS,
        progressInterval: DOWNLOAD_PROGRESS_INTERVAL_MS,
        progress: ({ bytesWritten, contentLength }) => {
          if (contentLength > 0) {
            request.onProgress(bytesWritten / contentLength);
          }
        },
        // When iOS could resume a broken download, it calls this and never settles `promise`.
        resumable: () => reject(new Error('The connection closed during the download')),
      });
      promise.then(({ statusCode }) => resolve({ statusCode }), reject);
    });
  }

  private exists(path: string): Promise<boolean> {
    return fs.exists(getAbsolutePath(path));
  }
}

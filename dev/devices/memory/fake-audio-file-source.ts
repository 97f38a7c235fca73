import type {
  AudioFileSource,
  ExternalAudioFile,
} from '@sayline/app/src/services/audio-file-source';
import type { FileStore } from '@sayline/app/src/services/file-store';
import type { Unsubscribe } from '@sayline/app/src/services/unsubscribe';
import { OpenedFileQueue } from '@sayline/app/src/services/opened-file-queue';

interface FakeFile {
  name: string;
  bytes: Uint8Array;
  /** The size that the provider reports. Default: the length of `bytes`. */
  byteCount?: number | null;
}

export class FakeAudioFileSource implements AudioFileSource {
  /** What the picker returns; null is a cancelled picker. */
  nextFile: FakeFile | null = null;
  private readonly openedFiles = new OpenedFileQueue();

  constructor(private readonly fileStore: FileStore) {}

  async pickFile(): Promise<ExternalAudioFile | null> {
    return this.nextFile && this.toExternalFile(this.nextFile);
  }

  subscribeToOpenedFiles(listener: (file: ExternalAudioFile) => void): Unsubscribe {
    return this.openedFiles.subscribe(listener);
  }

  /** Simulates "Open in Sayline" in another app. */
  openFile(file: FakeFile): void {
    this.openedFiles.enqueue(this.toExternalFile(file));
  }

  private toExternalFile({ name, bytes, byteCount = bytes.length }: FakeFile): ExternalAudioFile {
    return { name, byteCount, copyTo: path => this.fileStore.append(path, bytes) };
  }
}

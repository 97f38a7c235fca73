import type {
  AudioFileSource,
  ExternalAudioFile,
} from '@sayline/app/src/services/audio-file-source';
import type { Unsubscribe } from '@sayline/app/src/services/unsubscribe';
import { OpenedFileQueue } from '@sayline/app/src/services/opened-file-queue';
import type { IndexedDbFileStore } from './indexed-db-file-store';

/** A file input is the picker, and dropping a file on the page is "Open in Sayline". */
export class BrowserAudioFileSource implements AudioFileSource {
  private readonly openedFiles = new OpenedFileQueue();

  constructor(private readonly fileStore: IndexedDbFileStore) {
    window.addEventListener('dragover', event => event.preventDefault());
    window.addEventListener('drop', event => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) {
        this.openedFiles.enqueue(this.toExternalFile(file));
      }
    });
  }

  async pickFile(): Promise<ExternalAudioFile | null> {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'audio/*,.oga,.opus', hidden: true });
    document.body.append(input);
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? this.toExternalFile(file) : null;
  }

  subscribeToOpenedFiles(listener: (file: ExternalAudioFile) => void): Unsubscribe {
    return this.openedFiles.subscribe(listener);
  }

  private toExternalFile(file: File): ExternalAudioFile {
    return {
      name: file.name,
      byteCount: file.size,
      copyTo: path => this.fileStore.writeBlob(path, file),
    };
  }
}

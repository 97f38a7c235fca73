import type { SharedFile, ShareSheet } from '@sayline/app/src/services/share-sheet';
import type { IndexedDbFileStore } from './indexed-db-file-store';

/** Downloads a shared file, and copies a shared message to the clipboard. */
export class BrowserShareSheet implements ShareSheet {
  constructor(private readonly fileStore: IndexedDbFileStore) {}

  async shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
    const blob =
      'text' in content
        ? new Blob([content.text], { type: mimeType })
        : await this.fileStore.readBlob(content.path, mimeType);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  shareMessage(message: string): Promise<void> {
    return navigator.clipboard.writeText(message);
  }
}

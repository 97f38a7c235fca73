import * as fs from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { AudioFileSource, ExternalAudioFile } from '../services/audio-file-source';
import { OpenedFileQueue } from '../services/opened-file-queue';
import type { Unsubscribe } from '../services/unsubscribe';
import { getAbsolutePath } from './file-paths';
import OpenedFiles from './specs/NativeOpenedFilesAndroid';

const FILE_SCHEME = 'file://';

export class NativeAudioFileSource implements AudioFileSource {
  private readonly openedFiles = new OpenedFileQueue();

  /** Listens from launch, because a file can arrive before the user has signed in. */
  constructor() {
    if (OpenedFiles) {
      OpenedFiles.onFileOpened(() => this.receiveIntentFile());
      this.receiveIntentFile();
    } else {
      Linking.addEventListener('url', ({ url }) => this.receiveInboxFile(url));
      Linking.getInitialURL().then(url => this.receiveInboxFile(url));
    }
  }

  async pickFile(): Promise<ExternalAudioFile | null> {
    const oggType = Platform.OS === 'ios' ? 'org.xiph.ogg-audio' : 'application/ogg';
    try {
      const [{ uri, name, size }] = await pick({ type: [types.audio, oggType] });
      return createExternalFile(uri, name ?? '', size);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  }

  subscribeToOpenedFiles(listener: (file: ExternalAudioFile) => void): Unsubscribe {
    return this.openedFiles.subscribe(listener);
  }

  private async receiveIntentFile(): Promise<void> {
    const file = await OpenedFiles?.takeFile();
    if (file) {
      this.openedFiles.enqueue(createExternalFile(file.uri, file.name, file.byteCount));
    }
  }

  /** iOS copies an opened file to Documents/Inbox, where a refused one would stay forever. */
  private async receiveInboxFile(url: string | null): Promise<void> {
    if (!url?.startsWith(FILE_SCHEME)) {
      return;
    }
    const inboxPath = getFilePath(url);
    const temporaryPath = `${fs.TemporaryDirectoryPath}/${createUuid()}`;
    await fs.moveFile(inboxPath, temporaryPath);
    this.openedFiles.enqueue({
      name: inboxPath.slice(inboxPath.lastIndexOf('/') + 1),
      byteCount: (await fs.stat(temporaryPath)).size,
      copyTo: path => fs.moveFile(temporaryPath, getAbsolutePath(path)),
    });
  }
}

function createExternalFile(
  uri: string,
  name: string,
  byteCount: number | null,
): ExternalAudioFile {
  return {
    name,
    byteCount,
    // iOS hands over a temporary copy; Android hands over the original, usually as content://.
    copyTo: path =>
      Platform.OS === 'ios'
        ? fs.moveFile(getFilePath(uri), getAbsolutePath(path))
        : fs.copyFile(uri, getAbsolutePath(path)),
  };
}

/** react-native-fs removes the scheme of a file URL but does not decode it. */
function getFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}

import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile, ShareSheet } from '../services/share-sheet';
import { getAbsolutePath } from './file-paths';

export class NativeShareSheet implements ShareSheet {
  async shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
    // Android shares only from the cache. The receiving app can read the file after the sheet
    // has closed, so the file stays until the next one replaces it.
    const directory = `${fs.CachesDirectoryPath}/shared`;
    if (await fs.exists(directory)) {
      await fs.unlink(directory);
    }
    await fs.mkdir(directory);

    const path = `${directory}/${fileName}`;
    if ('text' in content) {
      await fs.writeFile(path, content.text, 'utf8');
    } else {
      await fs.copyFile(getAbsolutePath(content.path), path);
    }

    const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    await Share.open({ url, type: mimeType, failOnCancel: false });
  }

  async shareMessage(message: string): Promise<void> {
    await Share.open({ message, failOnCancel: false });
  }
}

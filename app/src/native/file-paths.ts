import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

/** Resolves a FileStore path against the current location of the app's container. */
export function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

import type { Unsubscribe } from './unsubscribe';

/** A file outside the FileStore that the user chose. */
export interface ExternalAudioFile {
  name: string;
  /** Null when the provider does not report a size. */
  byteCount: number | null;
  /** `path` is relative to the FileStore root; its directory must exist. */
  copyTo(path: string): Promise<void>;
}

export interface AudioFileSource {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<ExternalAudioFile | null>;
  /** Reports files opened from another app, including one that arrived before subscribing. */
  subscribeToOpenedFiles(listener: (file: ExternalAudioFile) => void): Unsubscribe;
}

export interface SharedFile {
  /** A single path component, with its extension. */
  fileName: string;
  mimeType: string;
  /** UTF-8 text, or a path relative to the FileStore root. */
  content: { text: string } | { path: string };
}

/** The system share sheet. Cancelling is not an error. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareMessage(message: string): Promise<void>;
}

const DEFAULT_EXTENSION = 'audio';

export function getDatabaseName(userId: string): string {
  return `account-${userId}.sqlite`;
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

/** The directory for a note's first audio file. */
export function getNoteDirectory(userId: string, noteId: string): string {
  return `${getAccountDirectory(userId)}/${noteId}`;
}

/**
 * Holds every file of the note that has `audioPath`. A recording that replaces a deleted note keeps
 * that note's directory, so it cannot be derived from the id.
 */
export function getAudioDirectory(audioPath: string): string {
  return audioPath.slice(0, audioPath.lastIndexOf('/'));
}

/** iOS chooses the decoder by extension. `fileName` may also be an extension alone. */
export function getSafeExtension(fileName: string): string {
  return /(?:^|\.)([a-z0-9]{1,8})$/.exec(fileName.toLowerCase())?.[1] ?? DEFAULT_EXTENSION;
}

/** Holds imports and downloads until they are complete. It is emptied when the account opens. */
export function getTemporaryDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/temporary`;
}

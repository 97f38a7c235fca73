const DEFAULT_EXTENSION = 'audio';

export function getDatabaseName(userId: string): string {
  return `account-${userId}.sqlite`;
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

/** Holds every file of the note, so that removing the directory leaves nothing behind. */
export function getNoteDirectory(userId: string, noteId: string): string {
  return `${getAccountDirectory(userId)}/${noteId}`;
}

/** iOS chooses the decoder by extension. `fileName` may also be an extension alone. */
export function getSafeExtension(fileName: string): string {
  return /(?:^|\.)([a-z0-9]{1,8})$/.exec(fileName.toLowerCase())?.[1] ?? DEFAULT_EXTENSION;
}

/** Holds imports and downloads until they are complete. It is emptied when the account opens. */
export function getTemporaryDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/temporary`;
}

import { ApiError, type ApiErrorCode } from '../api/api-error';
import {
  getAudioDirectory,
  getNoteDirectory,
  getSafeExtension,
  getTemporaryDirectory,
} from '../database/audio-paths';
import { getNoteRow, isUploadTruncated, updateNoteRow } from '../database/tables/notes';
import type { SyncContext } from './sync-context';

type ProgressListener = (fraction: number) => void;

export type DownloadAudio = (noteId: string, onProgress?: ProgressListener) => Promise<string>;

const DOWNLOAD_ERROR_CODES: Record<number, ApiErrorCode> = {
  401: 'unauthenticated',
  404: 'not_found',
  409: 'audio_not_ready',
  410: 'note_deleted',
};

/** Makes the complete download the note's local audio, in place of an unplayable original. */
function saveDownload(
  context: SyncContext,
  noteId: string,
  temporaryPath: string,
): Promise<string> {
  const { database, fileStore, userId } = context;
  return database.write(async tx => {
    const row = await getNoteRow(tx.db, noteId);
    if (!row?.note.remoteAudioKey) {
      throw new ApiError('note_deleted');
    }
    if (row.isRecording || isUploadTruncated(row)) {
      // The local file has audio that the download lacks.
      throw new ApiError('audio_not_ready');
    }
    const directory = row.localAudioPath
      ? getAudioDirectory(row.localAudioPath)
      : getNoteDirectory(userId, noteId);
    const localAudioPath = `${directory}/download.${getSafeExtension(row.note.remoteAudioKey)}`;
    await fileStore.createDirectory(directory);
    await fileStore.move(temporaryPath, localAudioPath);
    const localByteCount = (await fileStore.getByteCount(localAudioPath)) ?? 0;
    await updateNoteRow(tx, noteId, { localAudioPath, localByteCount, isAudioDownloaded: true });
    if (row.localAudioPath && row.localAudioPath !== localAudioPath) {
      await fileStore.remove(row.localAudioPath);
    }
    return localAudioPath;
  });
}

async function downloadNoteAudio(
  context: SyncContext,
  noteId: string,
  onProgress: ProgressListener,
): Promise<string> {
  const { api, database, fileStore, userId } = context;
  const row = await database.read(db => getNoteRow(db, noteId));
  if (!row?.note.remoteAudioKey) {
    throw new ApiError(row ? 'audio_not_ready' : 'note_deleted');
  }
  const path = `${getTemporaryDirectory(userId)}/${noteId}`;
  await fileStore.createDirectory(getTemporaryDirectory(userId));
  try {
    const { statusCode } = await fileStore
      .download({ ...api.getAudioRequest(noteId), path, onProgress })
      .catch(() => Promise.reject(new ApiError('offline')));
    if (statusCode !== 200) {
      throw new ApiError(DOWNLOAD_ERROR_CODES[statusCode] ?? 'service_unavailable');
    }
    return await saveDownload(context, noteId, path);
  } finally {
    await fileStore.remove(path);
  }
}

/** Returns a function that fetches a note's playable audio and resolves to its local path. */
export function createAudioDownloader(context: SyncContext): DownloadAudio {
  const downloads = new Map<string, { path: Promise<string>; listeners: ProgressListener[] }>();
  return (noteId, onProgress) => {
    let download = downloads.get(noteId);
    if (!download) {
      const listeners: ProgressListener[] = [];
      const path = downloadNoteAudio(context, noteId, fraction =>
        listeners.forEach(listener => listener(fraction)),
      ).finally(() => downloads.delete(noteId));
      download = { path, listeners };
      downloads.set(noteId, download);
    }
    if (onProgress) {
      download.listeners.push(onProgress);
    }
    return download.path;
  };
}

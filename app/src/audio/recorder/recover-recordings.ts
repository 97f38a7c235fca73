import type { RecordingActions } from '../../database/actions/recording-actions';
import type { FileStore } from '../../services/file-store';
import { RecordingFile } from './recording-file';

/**
 * Finishes the recordings that an earlier process left open, and returns their note ids. One that
 * cannot be written now, on a full disk for example, keeps its files for the next launch.
 */
export async function recoverRecordings(
  fileStore: FileStore,
  actions: RecordingActions,
): Promise<string[]> {
  const recordings = await actions.listInterruptedRecordings();
  const results = await Promise.allSettled(
    recordings.map(async ({ noteId, audioPath, byteCount: reportedByteCount }) => {
      const file = new RecordingFile(fileStore, audioPath);
      await file.recover();
      if (file.byteCount === 0 && reportedByteCount === 0) {
        await actions.discardRecording(noteId);
        return [];
      }
      await file.removeParts();
      return [await actions.finishRecording(noteId, { durationSec: file.durationSec, peaks: [] })];
    }),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
}

import { MAX_UPLOAD_PART_BYTE_COUNT } from '@sayline/contracts';
import { importAudio } from '../database/import-audio';
import type { NoteRow } from '../database/schema';
import { updateNoteRow } from '../database/tables/notes';
import { removeLocalAudio } from '../database/tables/uploads';
import type { FileStore } from '../services/file-store';
import type { SyncContext } from './sync-context';

async function copyFile(fileStore: FileStore, fromPath: string, toPath: string): Promise<void> {
  const byteCount = (await fileStore.getByteCount(fromPath)) ?? 0;
  for (let byteOffset = 0; byteOffset < byteCount; byteOffset += MAX_UPLOAD_PART_BYTE_COUNT) {
    const bytes = await fileStore.readRange(fromPath, byteOffset, MAX_UPLOAD_PART_BYTE_COUNT);
    await fileStore.append(toPath, bytes);
  }
}

/**
 * Gives the whole local audio a note of its own, because the server accepts no more bytes for
 * `row`. The file is copied and not moved, so that a crash at any point leaves it in a note.
 */
export async function saveAudioAsNewNote(
  context: SyncContext,
  row: NoteRow,
  audioPath: string,
): Promise<void> {
  await importAudio(context, {
    title: row.note.title,
    fileExtension: audioPath,
    languageRequested: row.note.languageRequested,
    copyTo: path => copyFile(context.fileStore, audioPath, path),
  });
  await context.database.write(async tx => {
    await updateNoteRow(tx, row.id, { uploadState: null, localDurationSec: 0, localPeaks: null });
    await removeLocalAudio(tx, context, row.id);
  });
}

import { createReadStream } from 'node:fs';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/database';
import { notes, type NoteRow } from '../database/schema/notes';
import { audioParts } from '../database/schema/transcription';
import { enqueueJob, MAX_JOB_ATTEMPTS, type Job } from '../jobs/job';
import { lockNoteIfExists } from '../notes/note-access';
import { enqueueNoteObjectDeletion, getNotePrefix } from '../notes/note-objects';
import { updateNote } from '../notes/update-note';
import { ignoreAudioError } from './audio-error';
import { getPartsPrefix, withAudioFile } from './audio-parts';
import { createPlaybackAudio } from './playback-audio';

/** Joins the uploaded parts into the object at `remoteAudioKey`, and measures the waveform. */
export const joinAudioJob: Job<{ noteId: string }> = {
  name: 'join_audio',
  pool: 'playback',
  maxAttempts: MAX_JOB_ATTEMPTS,

  async run(context, { noteId }, { signal }) {
    const [note] = await context.database.select().from(notes).where(eq(notes.id, noteId));
    if (note?.remoteAudioKey) {
      return;
    }
    // Audio that cannot be decoded fails its transcription, which tells the user.
    const values =
      note && (await storePlaybackAudio(context, note, signal).catch(ignoreAudioError));
    await runTransaction(context.database, async transaction => {
      if (!(await lockNoteIfExists(transaction, noteId))) {
        await enqueueNoteObjectDeletion(transaction, noteId);
      } else if (values) {
        await deletePartsIfUnused(transaction, await updateNote(transaction, noteId, values));
      }
    });
  },
};

export const deletePartsJob: Job<{ noteId: string; remoteAudioKey: string }> = {
  name: 'delete_audio_parts',
  pool: 'general',
  maxAttempts: MAX_JOB_ATTEMPTS,

  async run({ database, storage }, { noteId, remoteAudioKey }) {
    await database.delete(audioParts).where(eq(audioParts.noteId, noteId));
    await storage.deletePrefix(getPartsPrefix(noteId));
    // A worker that was killed while it stored the playback audio has left a partial copy.
    await storage.deleteInterruptedWrites(remoteAudioKey);
  },
};

/** The parts are needed until the note is transcribed and its playback audio is stored. */
export async function deletePartsIfUnused(transaction: Transaction, note: NoteRow): Promise<void> {
  if (note.status === 'done' && note.remoteAudioKey !== null) {
    await enqueueJob(transaction, deletePartsJob, {
      noteId: note.id,
      remoteAudioKey: note.remoteAudioKey,
    });
  }
}

function storePlaybackAudio(
  context: ServerContext,
  note: NoteRow,
  signal: AbortSignal,
): Promise<Pick<NoteRow, 'remoteAudioKey' | 'peaks'>> {
  return withAudioFile(context, note, async (filePath, outputDirectory) => {
    const { durationMs } = note;
    const audio = await createPlaybackAudio({ filePath, durationMs, outputDirectory, signal });
    const remoteAudioKey = `${getNotePrefix(note.id)}audio.${audio.extension}`;
    await context.storage.putObject(remoteAudioKey, createReadStream(audio.filePath));
    return { remoteAudioKey, peaks: audio.peaks };
  });
}

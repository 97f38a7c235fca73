import { randomUUID } from 'node:crypto';
import { MAX_AUDIO_BYTE_COUNT, MAX_UPLOAD_PART_BYTE_COUNT } from '@sayline/contracts';
import { and, eq, ne, sql, sum } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runTransaction, type Queryable, type Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { notes, type NoteRow } from '../database/schema/notes';
import { audioParts, type AudioPartRow } from '../database/schema/transcription';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { createNoteDeletedError, lockNoteIfExists } from '../notes/note-access';
import { updateNote, updateNoteWithoutSync } from '../notes/update-note';
import { continueLiveTranscription } from '../transcription/live-transcription';
import { getAdtsPositionAfter } from './adts-audio';
import { assertDurationWithinLimit } from './audio-error';
import { getPartsPrefix, insertPart } from './audio-parts';

/** Per account, in all notes that are not `done`: ten imports of the largest size. */
const MAX_UNTRANSCRIBED_BYTE_COUNT = 10 * MAX_AUDIO_BYTE_COUNT;
/** A note with this many parts takes no further small one. A 4-hour recording has 2,880. */
export const MAX_PART_COUNT = 30_000;
const SMALL_PART_BYTE_COUNT = 4096;

export const uploadAudioPart: RouteHandler<'uploadAudioPart'> = async (context, call) => {
  const { byteOffset } = call.query;
  const bytes = call.body as Uint8Array;
  const endOffset = byteOffset + bytes.length;

  let { note } = call;
  assertNoGap(note, byteOffset);
  // Repeats only when a concurrent request has appended a shorter part first.
  while (note.audioByteCount < endOffset) {
    note = await appendPart(context, note, bytes.subarray(note.audioByteCount - byteOffset));
  }
  return { byteCount: note.audioByteCount };
};

function assertNoGap({ audioByteCount }: NoteRow, byteOffset: number): void {
  if (byteOffset > audioByteCount) {
    throw new ApiError(
      'byte_count_mismatch',
      `byteOffset is ${byteOffset}, but the server has ${audioByteCount} bytes`,
      { byteCount: audioByteCount },
    );
  }
}

/** Returns the note as it is afterwards. The object is stored first, so that no lock waits for it. */
async function appendPart(
  context: ServerContext,
  note: NoteRow,
  bytes: Uint8Array,
): Promise<NoteRow> {
  await assertWithinLimits(context.database, note, bytes.length);
  const part: AudioPartRow = {
    noteId: note.id,
    byteOffset: note.audioByteCount,
    byteCount: bytes.length,
    objectKey: `${getPartsPrefix(note.id)}${note.audioByteCount}-${randomUUID()}`,
    ...(await getAdtsPositionAfter(context, note, bytes)),
  };
  assertDurationWithinLimit(part.adtsDurationMs ?? 0);
  await context.storage.putObject(part.objectKey, bytes);

  const { currentNote, isAppended } = await runTransaction(context.database, async transaction => {
    const lockedNote = await lockNoteIfExists(transaction, note.id);
    return lockedNote?.audioByteCount === part.byteOffset && !lockedNote.isAudioComplete
      ? { currentNote: await recordPart(transaction, lockedNote, part), isAppended: true }
      : { currentNote: lockedNote, isAppended: false };
  });
  if (!isAppended) {
    await context.storage.deleteObject(part.objectKey);
  }
  if (!currentNote) {
    throw createNoteDeletedError(note.id);
  }
  return currentNote;
}

const selectUntranscribedByteCount = definePreparedQuery('select_untranscribed_bytes', database =>
  database
    .select({ byteCount: sum(notes.audioByteCount).mapWith(Number) })
    .from(notes)
    .where(and(eq(notes.ownerId, sql.placeholder('ownerId')), ne(notes.status, 'done'))),
);

async function assertWithinLimits(
  database: Queryable,
  note: NoteRow,
  addedByteCount: number,
): Promise<void> {
  const { audioByteCount } = note;
  if (note.isAudioComplete) {
    throw new ApiError('audio_already_complete', `The audio ended at ${audioByteCount} bytes`);
  }
  if (audioByteCount + addedByteCount > MAX_AUDIO_BYTE_COUNT) {
    throw new ApiError('audio_too_large', `The audio exceeds ${MAX_AUDIO_BYTE_COUNT} bytes`);
  }
  if (
    addedByteCount < SMALL_PART_BYTE_COUNT &&
    (await database.$count(audioParts, eq(audioParts.noteId, note.id))) >= MAX_PART_COUNT
  ) {
    throw new ApiError(
      'count_limit_exceeded',
      `After ${MAX_PART_COUNT} parts, a part must have at least ${SMALL_PART_BYTE_COUNT} bytes`,
    );
  }

  // The sum is read once per started mebibyte, not for each small part of a live recording.
  const countMebibytes = (byteCount: number): number =>
    Math.ceil(byteCount / MAX_UPLOAD_PART_BYTE_COUNT);
  if (countMebibytes(audioByteCount + addedByteCount) === countMebibytes(audioByteCount)) {
    return;
  }
  const [untranscribed] = await selectUntranscribedByteCount(database, { ownerId: note.ownerId });
  if ((untranscribed?.byteCount ?? 0) + addedByteCount > MAX_UNTRANSCRIBED_BYTE_COUNT) {
    throw new ApiError(
      'untranscribed_audio_limit_exceeded',
      `An account holds at most ${MAX_UNTRANSCRIBED_BYTE_COUNT} bytes of untranscribed audio`,
    );
  }
}

async function recordPart(
  transaction: Transaction,
  note: NoteRow,
  part: AudioPartRow,
): Promise<NoteRow> {
  await insertPart(transaction, part);
  if (note.source === 'recorded' && part.adtsDurationMs) {
    await continueLiveTranscription(transaction, note, Math.floor(part.adtsDurationMs));
  }

  const values = { audioByteCount: part.byteOffset + part.byteCount };
  if (note.status !== 'uploading') {
    const status = { status: 'uploading', errorCode: null, errorMessage: null } as const;
    return updateNote(transaction, note.id, { ...values, ...status });
  }
  // Not recorded for sync, which would send the note to every phone for each part.
  return updateNoteWithoutSync(transaction, note.id, values);
}

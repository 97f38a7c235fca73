import { MAX_UPLOAD_PART_BYTE_COUNT } from '@sayline/contracts';
import { and, desc, eq, gt, inArray, isNull, notInArray, or, sql } from 'drizzle-orm';
import { ApiError, getErrorCode, getRefusalCode } from '../api/api-error';
import type { SqlDatabase } from '../database/local-database';
import { applyServerDeletion } from '../database/remove-note';
import { notes, type NoteRow } from '../database/schema';
import {
  getNoteRow,
  isUploadTruncated,
  updateNoteRow,
  type NoteRowUpdate,
} from '../database/tables/notes';
import { getSyncCursor } from './pull-changes';
import { saveAudioAsNewNote } from './save-audio-as-new-note';
import { storeResponse } from './store-response';
import type { SyncContext } from './sync-context';

const MIN_PART_BYTE_COUNT = 32 * 1024;
/** A full part that uploads faster than this doubles the part size. */
const FAST_PART_DURATION_MS = 5000;

interface UploadQueueOptions {
  /** Checked before each request. */
  isEnabled(): boolean;
  /** Called when the server has answered a request to transcribe. */
  onTranscriptionAnswered(): void;
  onPartUploaded(): void;
}

/**
 * The next note to send a request for: the running recording, then finished recordings from the
 * newest, then imports from the oldest. A note waits for its outbox entries, so that the server
 * has its row and its final language.
 */
async function findNextNote(db: SqlDatabase, skippedIds: string[]): Promise<NoteRow | undefined> {
  const isRecorded = sql`${notes.note} ->> 'source' = 'recorded'`;
  const [row] = await db
    .select()
    .from(notes)
    .where(
      and(
        inArray(notes.uploadState, ['waiting', 'uploading']),
        eq(notes.isOnServer, true),
        isNull(notes.deleteAtMs),
        notInArray(notes.id, skippedIds),
        or(eq(notes.isRecording, false), gt(notes.localByteCount, notes.uploadedByteCount)),
        sql`NOT EXISTS (SELECT 1 FROM outbox WHERE note_id = notes.id AND NOT is_sent)`,
      ),
    )
    .orderBy(
      desc(notes.isRecording),
      desc(isRecorded),
      sql`iif(${isRecorded}, -${notes.createdAtMs}, ${notes.createdAtMs})`,
    )
    .limit(1);
  return row;
}

/** Uploads audio one part at a time, and requests transcription when a note's audio is complete. */
export class UploadQueue {
  private readonly context: SyncContext;
  private readonly options: UploadQueueOptions;
  private partByteCount = MAX_UPLOAD_PART_BYTE_COUNT;

  constructor(context: SyncContext, options: UploadQueueOptions) {
    this.context = context;
    this.options = options;
  }

  /** Works until nothing is left to send. Rejects when a note has to be tried again later. */
  async run(): Promise<void> {
    const failures = new Map<string, unknown>();
    try {
      while (this.options.isEnabled()) {
        // The choice is made again for each part, so a recording overtakes a running import.
        const row = await this.context.database.read(db => findNextNote(db, [...failures.keys()]));
        if (!row) {
          break;
        }
        try {
          await this.advanceNote(row);
        } catch (error) {
          failures.set(row.id, error);
          // Any other failure may be particular to this note, and must not block the others.
          if (['offline', 'timeout', 'unauthenticated'].includes(getErrorCode(error))) {
            break;
          }
        }
      }
    } finally {
      await this.markUploadsWaiting();
    }
    if (failures.size > 0) {
      throw [...failures.values()].pop();
    }
  }

  /** Shows every started upload as queued, because no request is being made for it. */
  private markUploadsWaiting(): Promise<void> {
    return this.context.database.write(async tx => {
      const rows = await tx.db
        .select({ id: notes.id })
        .from(notes)
        .where(eq(notes.uploadState, 'uploading'));
      for (const { id } of rows) {
        await updateNoteRow(tx, id, { uploadState: 'waiting' });
      }
    });
  }

  private async advanceNote(row: NoteRow): Promise<void> {
    const hasUnsentAudio =
      !row.serverNote.isAudioComplete && row.uploadedByteCount < row.localByteCount;
    try {
      if (hasUnsentAudio && row.localAudioPath) {
        await this.uploadPart(row, row.localAudioPath);
      } else if (isUploadTruncated(row) && row.localAudioPath && !row.isRecording) {
        await saveAudioAsNewNote(this.context, row, row.localAudioPath);
      } else {
        await this.requestTranscription(row);
      }
    } catch (error) {
      await this.handleRefusal(row, error);
    }
  }

  private async uploadPart(row: NoteRow, audioPath: string): Promise<void> {
    const { api, fileStore } = this.context;
    const byteOffset = row.uploadedByteCount;
    const fileByteCount = (await fileStore.getByteCount(audioPath)) ?? 0;
    if (fileByteCount < row.localByteCount) {
      // Power loss can cut a file short. What remains is still worth transcribing.
      return this.updateNote(row, { localByteCount: fileByteCount });
    }
    if (row.uploadState === 'waiting' && !row.isRecording) {
      await this.updateNote(row, { uploadState: 'uploading' });
    }
    const length = Math.min(this.partByteCount, row.localByteCount - byteOffset);
    // The copy has a buffer of its own: axios sends the whole buffer behind a typed array.
    const body = new Uint8Array(await fileStore.readRange(audioPath, byteOffset, length)).buffer;
    const startTimeMs = Date.now();
    try {
      const { byteCount } = await api.request('uploadAudioPart', {
        params: { noteId: row.id },
        query: { byteOffset },
        body,
      });
      if (length === this.partByteCount && Date.now() - startTimeMs < FAST_PART_DURATION_MS) {
        this.partByteCount = Math.min(MAX_UPLOAD_PART_BYTE_COUNT, length * 2);
      }
      await this.updateNote(row, { uploadedByteCount: byteCount });
      this.options.onPartUploaded();
    } catch (error) {
      if (getErrorCode(error) === 'timeout') {
        this.partByteCount = Math.max(MIN_PART_BYTE_COUNT, Math.floor(length / 2));
      }
      throw error;
    }
  }

  private async requestTranscription(row: NoteRow): Promise<void> {
    const { api, database } = this.context;
    const { isAudioComplete, audioByteCount } = row.serverNote;
    const cursor = await database.read(getSyncCursor);
    const { note } = await api.request('transcribeNote', {
      params: { noteId: row.id },
      body: { byteCount: isAudioComplete ? audioByteCount : row.uploadedByteCount },
    });
    await database.write(async tx => {
      await updateNoteRow(tx, row.id, { uploadState: null });
      // The answer to a repeated request can be `done`, but only a pull brings the segments.
      const isPulled = (await getNoteRow(tx.db, row.id))?.serverNote.status === 'done';
      const status = note.status === 'done' && !isPulled ? 'transcribing' : note.status;
      await storeResponse(tx, this.context, cursor, [{ type: 'note', note: { ...note, status } }]);
    });
    this.options.onTranscriptionAnswered();
  }

  /** Rethrows an error that a retry can overcome. */
  private async handleRefusal(row: NoteRow, error: unknown): Promise<void> {
    const code = getRefusalCode(error);
    const serverByteCount = error instanceof ApiError ? error.byteCount : undefined;
    if (code === null) {
      throw error;
    }
    if (code === 'note_deleted') {
      return this.context.database.write(tx => applyServerDeletion(tx, this.context, row.id));
    }
    if (serverByteCount !== undefined && serverByteCount !== row.uploadedByteCount) {
      return this.updateNote(row, { uploadedByteCount: serverByteCount });
    }
    await this.updateNote(row, { uploadState: 'refused', uploadErrorCode: code });
    this.options.onTranscriptionAnswered();
  }

  private updateNote(row: NoteRow, update: NoteRowUpdate): Promise<void> {
    return this.context.database.write(tx => updateNoteRow(tx, row.id, update));
  }
}

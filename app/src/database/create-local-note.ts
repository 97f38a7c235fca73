import { routes, type Note } from '@sayline/contracts';
import type { LocalDatabase } from './local-database';
import { buildCreateNoteChange } from './outbox-change';
import { addPendingChange } from './pending-changes';
import type { NoteFiles } from './remove-note';
import { insertNote, type NoteRowUpdate } from './tables/notes';
import { getStoredValue } from './tables/stored-values';

export type NewNoteFields = Pick<Note, 'title' | 'source' | 'mode' | 'languageRequested'>;

export interface NoteStorage extends NoteFiles {
  database: LocalDatabase;
}

function buildDraftNote(
  identity: Pick<Note, 'id' | 'ownerId' | 'ownerName'>,
  fields: NewNoteFields,
): Note {
  const createdAt = new Date().toISOString();
  const { title, languageRequested } = routes.createNote.body.parse({ ...fields, createdAt });
  return {
    ...identity,
    ...fields,
    title,
    languageRequested,
    createdAt,
    updatedAt: createdAt,
    teamId: null,
    durationSec: 0,
    languageDetected: null,
    status: 'draft',
    errorCode: null,
    errorMessage: null,
    progress: 0,
    audioByteCount: 0,
    isAudioComplete: false,
    remoteAudioKey: null,
    peaks: [],
    transcriptRevision: 0,
    segmentCount: 0,
    wordCount: 0,
    modelVersion: null,
    retranscription: null,
    hasFreeRetranscription: true,
    bookmarks: [],
    tagIds: [],
    shareLink: null,
  };
}

/** Inserts a note that exists only on this phone, and queues its creation and its upload. */
export function createLocalNote(
  { database, userId }: NoteStorage,
  { id, ...fields }: NewNoteFields & { id: string },
  audio: NoteRowUpdate,
): Promise<void> {
  return database.write(async tx => {
    const account = await getStoredValue(tx.db, 'serverAccount');
    const ownerName = account?.user.displayName ?? '';
    const note = buildDraftNote({ id, ownerId: userId, ownerName }, fields);
    await insertNote(tx, note, { ...audio, isOnServer: false, uploadState: 'waiting' });
    await addPendingChange(tx, buildCreateNoteChange(note, audio.localDurationSec));
  });
}

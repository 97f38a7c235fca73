import { routes, type Note } from '@sayline/contracts';
import type { Transaction } from './local-database';
import { buildCreateNoteChange } from './outbox-change';
import { addPendingChange } from './pending-changes';
import { insertNote, type NoteRowUpdate } from './tables/notes';
import { getStoredValue } from './tables/stored-values';

export type NewNoteFields = Pick<Note, 'title' | 'source' | 'mode' | 'languageRequested'>;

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
export async function createLocalNote(
  tx: Transaction,
  { id, ownerId, ...fields }: NewNoteFields & Pick<Note, 'id' | 'ownerId'>,
  audio: NoteRowUpdate,
): Promise<void> {
  const account = await getStoredValue(tx.db, 'serverAccount');
  const ownerName = account?.user.displayName ?? '';
  const note = buildDraftNote({ id, ownerId, ownerName }, fields);
  await insertNote(tx, note, { ...audio, isOnServer: false, uploadState: 'waiting' });
  await addPendingChange(tx, buildCreateNoteChange(note, audio.localDurationSec));
}

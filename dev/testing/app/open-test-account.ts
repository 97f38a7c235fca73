import type { RecordingTarget } from '@sayline/app/src/database/actions/recording-actions';
import type { LocalNote } from '@sayline/app/src/database/types';
import { openAccountContext, type AccountContext } from '@sayline/app/src/session/account-context';
import { pullChanges } from '@sayline/app/src/sync/pull-changes';
import type { Account, SyncChange } from '@sayline/contracts';
import { createMemoryServices, type MemoryServices } from '../../devices/memory/memory-services';
import { buildAccount } from './fixtures';
import { ScriptedApiClient } from './scripted-api-client';

interface TestAccountOptions {
  /** Pass the services of a closed account to simulate a restart. */
  services?: MemoryServices;
  account?: Account;
  changes?: SyncChange[];
}

export interface TestAccountContext extends AccountContext {
  api: ScriptedApiClient;
  services: MemoryServices;
  /** Delivers `changes`, and `account` when given, through one pull. */
  pull(changes?: SyncChange[], account?: Account): Promise<void>;
  getNote(noteId: string): Promise<LocalNote | null>;
}

/** An open account on a real SQLite database, with a scripted server. Its sync is not started. */
export async function openTestAccount({
  services = createMemoryServices(),
  account = buildAccount(),
  changes = [],
}: TestAccountOptions = {}): Promise<TestAccountContext> {
  const api = new ScriptedApiClient();
  const context = await openAccountContext({ services, api, account, userId: account.user.id });
  const server = { account, changes };
  api.handlers.getChanges = ({ query }) => {
    const cursor = String(Number(query.cursor) + server.changes.length);
    const page = { ...server, cursor, hasMore: false };
    server.changes = [];
    return page;
  };
  if (changes.length > 0) {
    await pullChanges(context);
  }
  return {
    ...context,
    api,
    services,
    pull: async (nextChanges = [], nextAccount = server.account) => {
      Object.assign(server, { changes: nextChanges, account: nextAccount });
      await pullChanges(context);
    },
    getNote: noteId => context.database.read(db => context.noteReader.getNote(db, noteId)),
  };
}

/** Imports `bytes` as an MP3 file. Resolves to the id of the note. */
export function importTestAudio(
  { actions, fileStore }: AccountContext,
  bytes: Uint8Array = Uint8Array.of(1, 2, 3),
): Promise<string> {
  return actions.importAudio({
    title: 'Interview',
    fileExtension: 'mp3',
    languageRequested: 'auto',
    copyTo: path => fileStore.append(path, bytes),
  });
}

/** Creates a recording that holds `bytes` and is still running. */
export async function startTestRecording(
  { actions, fileStore }: AccountContext,
  bytes: Uint8Array = Uint8Array.of(1, 2, 3),
): Promise<RecordingTarget> {
  const file = await actions.createRecording({
    title: 'Recording',
    mode: 'quick',
    languageRequested: 'auto',
  });
  await fileStore.append(file.audioPath, bytes);
  await actions.reportRecordingProgress(file.noteId, { byteCount: bytes.length, durationSec: 2 });
  return file;
}

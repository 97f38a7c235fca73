import type { Account } from '@sayline/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { createEditClock, type ActionContext } from '../database/actions/action-context';
import { createNoteActions, type NoteActions } from '../database/actions/note-actions';
import {
  createRecordingActions,
  type RecordingActions,
} from '../database/actions/recording-actions';
import { createSettingsActions, type SettingsActions } from '../database/actions/settings-actions';
import { createTagActions, type TagActions } from '../database/actions/tag-actions';
import {
  getAccountDirectory,
  getDatabaseName,
  getTemporaryDirectory,
} from '../database/audio-paths';
import {
  DatabaseClosedError,
  openLocalDatabase,
  type LocalDatabase,
  type SqlDatabase,
} from '../database/local-database';
import { NoteReader } from '../database/note-reader';
import { getAccount, saveServerAccount } from '../database/tables/account';
import { getPreferences } from '../database/tables/preferences';
import { getStoredValue } from '../database/tables/stored-values';
import type { Preferences } from '../database/types';
import type { AppServices } from '../services/app-services';
import { createAudioDownloader, type DownloadAudio } from '../sync/download-audio';
import type { SyncContext } from '../sync/sync-context';
import { SyncEngine } from '../sync/sync-engine';

export interface Actions extends NoteActions, TagActions, SettingsActions, RecordingActions {
  downloadAudio: DownloadAudio;
}

/** The stored values that screens need without a loading state. */
interface AccountState {
  account: Account;
  preferences: Preferences;
  hasSynced: boolean;
}

/** One account's database, files and sync. */
export interface AccountContext extends SyncContext {
  actions: Actions;
  noteReader: NoteReader;
  store: StoreApi<AccountState>;
  /** Not started yet when the context opens. */
  sync: SyncEngine;
  isRecording(): boolean;
  close(): Promise<void>;
}

type StorageServices = Pick<AppServices, 'sqlDriver' | 'fileStore'>;

interface AccountContextOptions {
  services: StorageServices & Pick<AppServices, 'crashReporter'>;
  userId: string;
  api: ApiClient;
  /** The account as the server just sent it. Without it, the stored one is used. */
  account?: Account;
}

/** The database has no account, as after a reinstall on iOS, where the keychain survives. */
export class AccountNotStoredError extends Error {
  constructor() {
    super('The local database holds no account');
    this.name = 'AccountNotStoredError';
  }
}

async function readAccountState(db: SqlDatabase): Promise<AccountState> {
  const account = await getAccount(db);
  if (!account) {
    throw new AccountNotStoredError();
  }
  const hasSynced = (await getStoredValue(db, 'hasSynced')) ?? false;
  return { account, preferences: await getPreferences(db), hasSynced };
}

async function createAccountStore(
  database: LocalDatabase,
  reportError: (error: unknown) => void,
): Promise<StoreApi<AccountState>> {
  const initialState = await database.read(readAccountState);
  const store = createStore(() => initialState);
  database.subscribe(topics => {
    if (topics.has('account') || topics.has('preferences')) {
      database
        .read(readAccountState)
        .then(state => store.setState(previous => replaceEqualDeep(previous, state)))
        .catch(reportError);
    }
  });
  return store;
}

export async function openAccountContext(options: AccountContextOptions): Promise<AccountContext> {
  const { services, userId, api, account } = options;
  const { fileStore } = services;

  function reportError(error: unknown): void {
    if (!(error instanceof DatabaseClosedError)) {
      services.crashReporter.reportError(error);
    }
  }

  await fileStore.remove(getTemporaryDirectory(userId));
  const database = await openLocalDatabase(services.sqlDriver, getDatabaseName(userId));
  if (account) {
    await database.write(tx => saveServerAccount(tx, account));
  }
  const store = await createAccountStore(database, reportError).catch(async error => {
    await database.close();
    throw error;
  });

  const syncContext: SyncContext = { userId, fileStore, database, api };
  const actionContext: ActionContext = {
    ...syncContext,
    activeRecordingIds: new Set(),
    getEditedAt: createEditClock(),
  };
  const sync = new SyncEngine(syncContext, reportError);
  sync.setWifiOnlyUpload(store.getState().preferences.isWifiOnlyUpload);
  store.subscribe(state => sync.setWifiOnlyUpload(state.preferences.isWifiOnlyUpload));

  return {
    ...syncContext,
    store,
    sync,
    noteReader: new NoteReader(database, userId),
    actions: {
      ...createNoteActions(actionContext),
      ...createTagActions(actionContext),
      ...createSettingsActions(actionContext),
      ...createRecordingActions(actionContext),
      downloadAudio: createAudioDownloader(syncContext),
    },
    isRecording: () => actionContext.activeRecordingIds.size > 0,
    close: () => {
      sync.stop();
      return database.close();
    },
  };
}

/** The account's context must be closed. */
export async function removeAccountData(services: StorageServices, userId: string): Promise<void> {
  await services.sqlDriver.deleteDatabase(getDatabaseName(userId));
  await services.fileStore.remove(getAccountDirectory(userId));
}

import type { Account } from '@sayline/contracts';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';
import { getUnsyncedWork } from '../database/tables/uploads';
import type { AppServices } from '../services/app-services';
import type { NetworkState } from '../services/network-monitor';
import type { Unsubscribe } from '../services/unsubscribe';
import {
  AccountNotStoredError,
  openAccountContext,
  removeAccountData,
  type AccountContext,
} from './account-context';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
  type StoredSession,
} from './stored-session';

/** `expired` follows a 401. The account stays open, so a running recording goes on. */
export type SessionStatus = 'loading' | 'signed_out' | 'signed_in' | 'expired';

interface SessionState {
  status: SessionStatus;
  context: AccountContext | null;
  network: NetworkState;
}

export interface SessionActions {
  signIn(): Promise<'signed_in' | 'cancelled'>;
  /** Keeps the account's local data when some of it has not reached the server. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  actions: SessionActions;
  /** Opens the stored session, without the network, unless an account is open already. */
  open(): Promise<void>;
  /** Closes the database and keeps the stored session. */
  closeUnlessRecording(): Promise<void>;
}

type SessionServices = Pick<
  AppServices,
  | 'apiBaseUrl'
  | 'crashReporter'
  | 'fileStore'
  | 'identityProvider'
  | 'networkMonitor'
  | 'secureStore'
  | 'sqlDriver'
>;

export function createSessionManager(services: SessionServices): SessionManager {
  const { apiBaseUrl: baseUrl, secureStore } = services;
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    context: null,
    network: { isOnline: true, isWifi: false },
  }));
  const runExclusively = pLimit(1);
  // An account's client keeps its own object, so it can never send the next account's token.
  let credentials = { sessionToken: '' };
  let unsubscribeFromNetwork: Unsubscribe | undefined;

  function setNetworkState(network: NetworkState): void {
    store.setState({ network });
    store.getState().context?.sync.setNetworkState(network);
  }

  function createAccountApi(sessionToken: string): ApiClient {
    const ownCredentials = { sessionToken };
    credentials = ownCredentials;
    return createApiClient({
      baseUrl,
      getSessionToken: () => ownCredentials.sessionToken,
      onUnauthenticated: rejectedToken => {
        const { context } = store.getState();
        if (context && rejectedToken === credentials.sessionToken) {
          context.sync.stop();
          store.setState({ status: 'expired' });
        }
      },
    });
  }

  async function openAccount(session: StoredSession, account?: Account): Promise<void> {
    const api = createAccountApi(session.sessionToken);
    const context = await openAccountContext({ services, userId: session.userId, api, account });
    context.sync.setNetworkState(store.getState().network);
    store.setState({ status: 'signed_in', context });
    context.sync.start();
  }

  function assertNotRecording(): void {
    if (store.getState().context?.isRecording()) {
      throw new ApiError('recording_in_progress');
    }
  }

  async function closeAccount(removal: 'always' | 'when_synced'): Promise<void> {
    const { context } = store.getState();
    if (!context) {
      return;
    }
    await removeStoredSession(secureStore);
    store.setState({ status: 'signed_out', context: null });
    // Queued back to back, so that no write can come between the count and the close.
    const [{ recordingCount, changeCount }] = await Promise.all([
      context.database.read(getUnsyncedWork),
      context.close(),
    ]);
    if (removal === 'always' || recordingCount + changeCount === 0) {
      await removeAccountData(services, context.userId);
    }
  }

  async function startSession(idToken: string): Promise<void> {
    const { sessionToken, user } = await createApiClient({ baseUrl }).request('signIn', {
      body: { idToken },
    });
    const session = { userId: user.id, sessionToken };
    const { context } = store.getState();
    if (context?.userId === user.id) {
      await writeStoredSession(secureStore, session);
      credentials.sessionToken = sessionToken;
      store.setState({ status: 'signed_in' });
      return context.sync.start();
    }
    const api = createApiClient({ baseUrl, getSessionToken: () => sessionToken });
    const account = await api.request('getAccount');
    assertNotRecording();
    await closeAccount('when_synced');
    await writeStoredSession(secureStore, session);
    await openAccount(session, account);
  }

  async function restoreSession(): Promise<void> {
    const session = await readStoredSession(secureStore);
    if (!session) {
      return store.setState({ status: 'signed_out' });
    }
    try {
      await openAccount(session);
    } catch (error) {
      if (!(error instanceof AccountNotStoredError)) {
        throw error;
      }
      await removeStoredSession(secureStore);
      store.setState({ status: 'signed_out' });
    }
  }

  return {
    store,

    actions: {
      signIn: async () => {
        const idToken = await services.identityProvider.requestIdToken();
        if (idToken === null) {
          return 'cancelled';
        }
        await runExclusively(() => startSession(idToken));
        return 'signed_in';
      },

      signOut: () =>
        runExclusively(async () => {
          assertNotRecording();
          const { context } = store.getState();
          // A deletion that stayed on the phone would leave the note's public link working.
          await context?.sync.flush();
          // A recording can start while `flush` waits for the server.
          assertNotRecording();
          await closeAccount('when_synced');
          // Signing out works offline too. The token is gone from the phone either way.
          context?.api.request('signOut').catch(() => undefined);
        }),

      deleteAccount: () =>
        runExclusively(async () => {
          assertNotRecording();
          await store.getState().context?.api.request('deleteAccount');
          await closeAccount('always');
        }),
    },

    open: () => {
      unsubscribeFromNetwork ??= services.networkMonitor.subscribe(setNetworkState);
      return runExclusively(() => (store.getState().context ? undefined : restoreSession()));
    },

    closeUnlessRecording: async () => {
      const { context } = store.getState();
      if (context?.isRecording()) {
        return;
      }
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      // The state changes at once, so that a tree mounted next never gets the closing account.
      store.setState({ status: 'loading', context: null });
      await runExclusively(async () => {
        const openContext = context ?? store.getState().context;
        store.setState({ status: 'loading', context: null });
        await openContext?.close();
      });
    },
  };
}

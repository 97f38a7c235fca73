import type { Account } from '@sayline/contracts';
import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ApiClient } from '../api/api-client';
import { DEFAULT_PREFERENCES } from '../database/tables/preferences';
import type { Preferences } from '../database/types';
import type { NetworkState } from '../services/network-monitor';
import { getUploadWaitReason, type UploadWaitReason } from '../sync/sync-engine';
import { useRequiredContext } from '../use-required-context';
import type { AccountContext, Actions } from './account-context';
import { SessionContext, type SessionContextValue } from './session-context';
import type { SessionActions, SessionStatus } from './session-manager';

interface SyncStatus {
  /** False until the first complete pull on this phone. */
  hasSynced: boolean;
  /** The last request failed although the phone is online. */
  isUnreachable: boolean;
  uploadWaitReason: UploadWaitReason;
}

const signedOutStore = createStore(() => ({ preferences: DEFAULT_PREFERENCES }));

function useSessionContext(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSession(): { status: SessionStatus; userId: string | null } {
  const { status, accountContext } = useSessionContext();
  return { status, userId: accountContext?.userId ?? null };
}

export function useSessionActions(): SessionActions {
  return useSessionContext().manager.actions;
}

export function useNetworkState(): NetworkState {
  const { store } = useSessionContext().manager;
  return useStore(
    store,
    useShallow(state => state.network),
  );
}

/** The defaults while signed out. */
export function usePreferences(): Preferences {
  const store = useSessionContext().accountContext?.store ?? signedOutStore;
  return useStore(store, state => state.preferences);
}

export function useAccountContext(): AccountContext {
  const { accountContext } = useSessionContext();
  if (!accountContext) {
    throw new Error('An account hook was called while no account is open');
  }
  return accountContext;
}

export function useAccount(): Account {
  return useStore(useAccountContext().store, state => state.account);
}

export function useActions(): Actions {
  return useAccountContext().actions;
}

export function useApi(): ApiClient {
  return useAccountContext().api;
}

export function useSyncStatus(): SyncStatus {
  const { store, sync } = useAccountContext();
  return {
    hasSynced: useStore(store, state => state.hasSynced),
    isUnreachable: useStore(sync.store, state => state.isOnline && state.isUnreachable),
    uploadWaitReason: useStore(sync.store, getUploadWaitReason),
  };
}

/** For pull-to-refresh. The function never rejects. */
export function useRefresh(): () => Promise<void> {
  const { sync } = useAccountContext();
  return useCallback(() => sync.refresh(), [sync]);
}

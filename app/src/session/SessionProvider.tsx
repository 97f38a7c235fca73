import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { getRefusalCode } from '../api/api-error';
import { invalidateLiveQueries } from '../database/hooks/use-live-query';
import type { AppServices } from '../services/app-services';
import { useServices } from '../services/ServicesProvider';
import { SessionContext } from './session-context';
import { createSessionManager, type SessionManager } from './session-manager';

const MAX_QUERY_RETRY_COUNT = 2;

// Android unmounts the React tree while the process and a recording go on, so the next tree must
// find the same open account.
const sessionManagers = new WeakMap<AppServices, SessionManager>();

function getSessionManager(services: AppServices): SessionManager {
  const manager = sessionManagers.get(services) ?? createSessionManager(services);
  sessionManagers.set(services, manager);
  return manager;
}

function createQueryClient(): QueryClient {
  // `always`, because database queries work offline and a server call must fail, not wait.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && getRefusalCode(error) === null,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the session at launch, and keeps the open account's queries and sync running. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => getSessionManager(services));
  const [queryClient] = useState(createQueryClient);
  const [launchError, setLaunchError] = useState<unknown>(null);
  const status = useStore(manager.store, state => state.status);
  const accountContext = useStore(manager.store, state => state.context);

  useEffect(() => {
    manager.open().catch(setLaunchError);
    return () => {
      manager.closeUnlessRecording();
    };
  }, [manager]);

  useEffect(() => {
    if (!accountContext) {
      return;
    }
    const unsubscribe = accountContext.database.subscribe(topics =>
      invalidateLiveQueries(queryClient, topics),
    );
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        accountContext.sync.refresh();
      } else if (appState === 'background') {
        // Timers stop in the background, so an Undo window would stay open until the next launch.
        accountContext.sync.flush();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      queryClient.clear();
    };
  }, [accountContext, queryClient]);

  const value = useMemo(
    () => ({ manager, status, accountContext }),
    [manager, status, accountContext],
  );

  if (launchError) {
    throw launchError;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext.Provider value={value}>{children}</SessionContext.Provider>
    </QueryClientProvider>
  );
}

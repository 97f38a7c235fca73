import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { getRefusalCode } from '../api/api-error';
import { invalidateLiveQueries } from '../database/hooks/use-live-query';
import { useServices } from '../services/ServicesProvider';
import { SessionContext } from './session-context';
import { createSessionManager } from './session-manager';

const MAX_QUERY_RETRY_COUNT = 2;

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
  const [manager] = useState(() => createSessionManager(services));
  const [queryClient] = useState(createQueryClient);
  const [launchError, setLaunchError] = useState<unknown>(null);
  const status = useStore(manager.store, state => state.status);
  const accountContext = useStore(manager.store, state => state.context);

  useEffect(() => {
    const unsubscribe = services.networkMonitor.subscribe(manager.setNetworkState);
    manager.restore().catch(setLaunchError);
    return () => {
      unsubscribe();
      manager.close();
    };
  }, [manager, services.networkMonitor]);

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

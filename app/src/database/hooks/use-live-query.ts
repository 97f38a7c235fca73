import {
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useAccountContext } from '../../session/use-session';
import { DatabaseClosedError } from '../local-database';
import type { Topic } from '../topics';

const LIVE_QUERY_KEY = 'database';

export interface LiveQuery<Result> {
  key: QueryKey;
  /** The query runs again after a transaction that publishes one of these. */
  topics: Topic[];
  load(): Promise<Result>;
}

export function getLiveQueryOptions<Result>(
  userId: string,
  { key, topics, load }: LiveQuery<Result>,
): UseQueryOptions<Result> {
  return {
    queryKey: [LIVE_QUERY_KEY, userId, ...key],
    queryFn: load,
    meta: { topics },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    throwOnError: error => !(error instanceof DatabaseClosedError),
  };
}

async function invalidateQuery(queryClient: QueryClient, query: Query): Promise<void> {
  if (query.state.status === 'pending') {
    // TanStack Query ignores an invalidation during a first load, which may have read older data.
    await Promise.allSettled([query.promise]);
  }
  await queryClient.invalidateQueries({ predicate: candidate => candidate === query });
}

export function invalidateLiveQueries(queryClient: QueryClient, topics: ReadonlySet<Topic>): void {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: [LIVE_QUERY_KEY],
    predicate: query => (query.meta?.topics as Topic[]).some(topic => topics.has(topic)),
  });
  queries.forEach(query => invalidateQuery(queryClient, query));
}

/** Returns undefined until the first result. */
export function useLiveQuery<Result>(
  query: LiveQuery<Result>,
  options?: Pick<UseQueryOptions<Result>, 'placeholderData' | 'structuralSharing'>,
): Result | undefined {
  const { userId } = useAccountContext();
  return useQuery({ ...getLiveQueryOptions(userId, query), ...options }).data;
}

import { type Thread, trimThread } from '@frutear/core/thread';
import { DAY_MS, SECOND_MS } from '@frutear/core/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { isTransientError } from '../errors';
import type { UserStorage } from '../storage/userStorage';
import { showErrorToast } from '../toast';
import { queryKeys } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    /** With `hasOwnErrorDisplay` the mutation's errors are not shown as a toast. */
    mutationMeta: { hasOwnErrorDisplay?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;
// Below 24.8 days, the longest delay that setTimeout accepts.
const UNUSED_QUERY_LIFETIME_MS = 14 * DAY_MS;

/** Query options for data that stays available offline and after a restart. */
export const PERSISTED_QUERY = { gcTime: UNUSED_QUERY_LIFETIME_MS, meta: { isPersisted: true } };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15 * SECOND_MS,
        retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // An offline mutation fails immediately instead of running later, unexpectedly.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // A refusal means that the user may no longer see the cached data.
      onError(error, query) {
        if (!isTransientError(error)) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasOwnErrorDisplay) showErrorToast(error);
      },
    }),
  });
}

function shouldPersistQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  if (!query.meta?.isPersisted || !data || typeof data !== 'object') return false;
  const isUnjoinedWalk = 'attending' in data && !data.attending;
  const isExpired = !query.isActive() && Date.now() - dataUpdatedAt > UNUSED_QUERY_LIFETIME_MS;
  return !isUnjoinedWalk && !isExpired;
}

const isThread = (data: object): data is Thread => 'afterSeq' in data;

export function createPersistOptions(
  storage: UserStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
      // Android limits an AsyncStorage value to about 2 MB.
      serializeData: (data: object) => (isThread(data) ? trimThread(data) : data),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: UNUSED_QUERY_LIFETIME_MS } } },
  };
}

/** Refetches the queries under `queryKey`, discarding in-flight responses that predate a change. */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Call after a block or a report. Cached threads are dropped, so that hidden text never shows again. */
export async function refreshVisibleContent(queryClient: QueryClient) {
  queryClient.removeQueries({ queryKey: queryKeys.threads, type: 'inactive' });
  await refreshQueries(queryClient);
}

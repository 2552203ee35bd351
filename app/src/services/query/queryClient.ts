import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { isPassingFault, toApiError, type ApiError } from '../api/ApiError';
import { createListeners } from '../listeners';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { keepOffline?: boolean };
    /** `showsOwnError`: the screen puts the message beside its form, so no toast is needed. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

const RETRIES = 2;

export const failedMutationListeners = createListeners<[ApiError]>();

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (mutation.meta?.showsOwnError) return;
      failedMutationListeners.notify(toApiError(error));
    },
  }),
  defaultOptions: {
    queries: {
      // Events keep data fresh, and a reconnect refetches it.
      staleTime: 30_000,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      retry: (failures, error) => failures < RETRIES && isPassingFault(toApiError(error)),
    },
    // Offline, a change fails at once and says so. Only the outbox waits for the network.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the queries whose key starts with `queryKey`; an empty key means all. */
export async function refreshQueries(queryKey: QueryKey): Promise<void> {
  // Invalidation joins a first fetch that is under way, though its answer may predate the change.
  const firstFetches = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    ...firstFetches.map(async query => {
      await query.promise?.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }),
  ]);
}

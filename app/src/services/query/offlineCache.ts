import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { queryClient } from './queryClient';
import { serializeWithinBounds } from './serializeWithinBounds';

const KEPT_FOR_MS = 14 * 24 * 60 * 60 * 1000;
/** Change it when a stored query's shape changes. */
const FORMAT = '1';

/** Spread into a query's options to keep it on the device. Never for anything holding a secret. */
export const KEEP_OFFLINE = { meta: { keepOffline: true }, gcTime: KEPT_FOR_MS } as const;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queries',
  throttleTime: 500,
  serialize: serializeWithinBounds,
});

export async function restoreQueries(): Promise<void> {
  const cache = { queryClient, persister, buster: FORMAT };
  await persistQueryClientRestore({
    ...cache,
    maxAge: KEPT_FOR_MS,
    hydrateOptions: { defaultOptions: { queries: KEEP_OFFLINE } },
    // An unreadable cache has been discarded by now, and the server has it all.
  }).catch(() => undefined);
  persistQueryClientSubscribe({
    ...cache,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.keepOffline && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function wipeQueries(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}

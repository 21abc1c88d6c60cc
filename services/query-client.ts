import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { failedWith } from './api/api';

const MAX_LOADING_RETRIES = 60;

/** Work runs offline too, and is tried again unasked only while the server loads a model. */
const RUN_POLICY = {
  networkMode: 'always',
  retry: (failures: number, error: Error) =>
    failedWith(error, 'engine_loading') && failures < MAX_LOADING_RETRIES,
  retryDelay: (_failures: number, error: Error) =>
    1000 * ((failedWith(error, 'engine_loading') && error.retryAfterSeconds) || 1),
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { ...RUN_POLICY, refetchOnReconnect: true }, mutations: RUN_POLICY },
  });
}

/** The options of a query whose last reply is stored between runs. */
export const KEPT_OFFLINE = { gcTime: Infinity, meta: { keepOffline: true } };

export const queryPersistence: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'replies' }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.keepOffline === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

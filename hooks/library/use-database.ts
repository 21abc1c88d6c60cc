import { useSyncExternalStore } from 'react';

import type { Database } from '@/db/database';
import { useServices } from '@/hooks/use-services';
import type { OpenLibrary } from '@/services/library/library';

export function useOpenLibrary(): OpenLibrary {
  const { library } = useServices();
  return useSyncExternalStore(library.onSwitch, library.current);
}

/** The signed-in account's database, or else the guest's. */
export function useDatabase(): Database {
  return useOpenLibrary().db;
}

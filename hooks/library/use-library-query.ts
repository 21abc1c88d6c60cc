import { useIsFocused } from '@react-navigation/native';
import {
  partialMatchKey,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/db/database';
import type { Page } from '@/db/search';
import type { Loadable } from '@/hooks/loadable';
import { libraryKey } from '@/services/library/library';

import { useOpenLibrary } from './use-database';

const PAGE_ROWS = 50;

// Only a write makes rows stale, and a screen that opens must not show them as they were before it.
const CACHING = { staleTime: Infinity, gcTime: 0 };

export type LibraryPages<Row> = Loadable<Row[]> & { loadMore(): void };

/**
 * Reads from the device, and again after every write or pull and when the date changes. A covered
 * screen waits until it shows, so that its reads do not hold up those of the screen in use.
 */
export function useLibraryQuery<Data>(
  key: QueryKey,
  read: (db: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { userId, db } = useOpenLibrary();
  return useQuery<Data>({
    ...CACHING,
    queryKey: [...libraryKey(userId), ...key],
    queryFn: () => read(db),
    enabled: useIsFocused(),
  });
}

/** The same for a long list, which grows a page at a time and stays in view while a search changes. */
export function useLibraryPages<Row>(
  key: QueryKey,
  read: (db: Database, page: Page) => Promise<Row[]>,
): LibraryPages<Row> {
  const { userId, db } = useOpenLibrary();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...CACHING,
    queryKey: [...libraryKey(userId), ...key],
    queryFn: ({ pageParam }) => read(db, { offset: pageParam, limit: PAGE_ROWS }),
    enabled: useIsFocused(),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length === PAGE_ROWS ? offset + PAGE_ROWS : null,
    // The rows of an earlier search may stand in, but never those of another account.
    placeholderData: (earlier, query) =>
      query && partialMatchKey(query.queryKey, libraryKey(userId)) ? earlier : undefined,
  });

  return {
    data: data?.pages.flat(),
    error,
    refetch,
    loadMore() {
      // Cancelling would drop a refresh that is under way, and leave the earlier pages stale.
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

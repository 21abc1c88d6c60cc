import { useIsFocused } from '@react-navigation/native';
import {
  partialMatchKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/db/database';
import type { Page } from '@/db/search';
import { libraryKey } from '@/services/library/library';

import { useOpenLibrary } from './use-database';

const PAGE_ROWS = 50;

// Only a write makes rows stale, and a screen that opens must not show them as they were before it.
const CACHING = { staleTime: Infinity, gcTime: 0 };

type Options = {
  enabled?: boolean;
  /** Shows the last key's data while the new key's is read. */
  keepPrevious?: boolean;
};

export type LibraryPages<Row> = {
  data: Row[] | undefined;
  error: Error | null;
  refetch(): unknown;
  loadMore(): void;
};

function previousDataOf<Data>(userId: string | null) {
  return (data: Data | undefined, query?: { queryKey: QueryKey }) =>
    query && partialMatchKey(query.queryKey, libraryKey(userId)) ? data : undefined;
}

/**
 * Reads from the device, and again after every write or pull and when the date changes. A covered
 * screen waits until it shows, so that its reads do not hold up those of the screen in use.
 */
export function useLibraryQuery<Data>(
  key: QueryKey,
  read: (db: Database) => Promise<Data>,
  { enabled = true, keepPrevious }: Options = {},
): UseQueryResult<Data> {
  const { userId, db } = useOpenLibrary();
  return useQuery<Data>({
    ...CACHING,
    queryKey: [...libraryKey(userId), ...key],
    queryFn: () => read(db),
    enabled: useIsFocused() && enabled,
    placeholderData: keepPrevious ? previousDataOf(userId) : undefined,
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
    placeholderData: previousDataOf<InfiniteData<Row[], number>>(userId),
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

import type { TranslationQuery } from '@wordwren/core';

import { findHistoryEntry } from '@/db/history';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import type { Result } from '@/hooks/lookup/result';

import { resultOfHistoryEntry } from './history-result';

/** What History holds for the text, which needs no connection. */
export function useRememberedResult(query: TranslationQuery | null): Result | undefined {
  const { data: entry } = useLibraryQuery(
    ['history-entry', query],
    async (db) => query && findHistoryEntry(db, query),
  );
  return entry ? resultOfHistoryEntry(entry) : undefined;
}

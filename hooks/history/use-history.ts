import type { HistoryEntry } from '@wordwren/core';

import { listHistory } from '@/db/history';
import { useLibraryPages, type LibraryPages } from '@/hooks/library/use-library-query';

export function useHistory(search: string): LibraryPages<HistoryEntry> {
  return useLibraryPages(['history', search], (db, page) => listHistory(db, { ...page, search }));
}

import type { HistoryEntry } from '@wordwren/core';

import { deleteHistoryEntry } from '@/db/history';
import { useDatabase } from '@/hooks/library/use-database';
import { useOpenTab } from '@/hooks/routes';
import { useAction } from '@/hooks/use-action';

type EntryActions = { reopen(): void; remove(): void };

export function useEntryActions(entry: HistoryEntry): EntryActions {
  const { id, sourceText: text, sourceLang, targetLang, inputMode } = entry;
  const db = useDatabase();
  const openTab = useOpenTab();
  const removal = useAction(() => deleteHistoryEntry(db, id));

  return {
    reopen: () =>
      openTab({ screen: 'Translate', params: { text, sourceLang, targetLang, inputMode } }),
    remove: removal.run,
  };
}

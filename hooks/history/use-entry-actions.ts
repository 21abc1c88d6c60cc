import type { HistoryEntry } from '@wordwren/core';

import { deleteHistoryEntry } from '@/db/history';
import { useDatabase } from '@/hooks/library/use-database';
import { useOpenTab } from '@/hooks/routes';
import { useAction } from '@/hooks/use-action';
import { expectTranslation } from '@/stores/translate-store';

type EntryActions = { reopen(): void; remove(): void };

export function useEntryActions(entry: HistoryEntry): EntryActions {
  const { id, sourceText: text, sourceLang, targetLang, inputMode } = entry;
  const db = useDatabase();
  const openTab = useOpenTab();
  const removal = useAction(() => deleteHistoryEntry(db, id));

  function reopen() {
    expectTranslation(text, entry.translatedText);
    openTab({ screen: 'Translate', params: { text, sourceLang, targetLang, inputMode } });
  }

  return { reopen, remove: removal.run };
}

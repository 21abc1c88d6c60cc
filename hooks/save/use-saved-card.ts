import { toCardText, type CardDraft } from '@wordwren/core';

import { findSavedCard, type SavedCard } from '@/db/duplicates';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { useProfile } from '@/hooks/use-profile';

/** The card that already has this draft's front, in any deck. */
export function useSavedCard(draft: CardDraft): SavedCard | null {
  const text = toCardText(draft, useProfile());
  return useLibraryQuery(['saved-card', text], (db) => findSavedCard(db, text)).data ?? null;
}

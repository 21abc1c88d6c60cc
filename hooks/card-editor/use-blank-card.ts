import type { UseQueryResult } from '@tanstack/react-query';
import { toCardText, type CardText } from '@wordwren/core';

import { listCards } from '@/db/card-list';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { useProfile } from '@/hooks/use-profile';

/** An empty card in the languages of the deck's newest, or else in the user's own. */
export function useBlankCard(deckId: string): UseQueryResult<CardText> {
  const profile = useProfile();
  return useLibraryQuery(['blank-card', deckId], async (db) => {
    const [newest] = await listCards(db, deckId, { search: '', offset: 0, limit: 1 });
    const front = { text: '', lang: newest?.frontLang ?? profile.nativeLang };
    const back = { text: '', lang: newest?.backLang ?? profile.targetLang };
    return toCardText({ front, back }, profile);
  });
}

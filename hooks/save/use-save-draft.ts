import { toCardText, type CardDraft, type TranslationWarning } from '@wordwren/core';
import { useState } from 'react';

import { findOneTapDeck } from '@/db/deck-list';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { useSavePath } from './use-save-path';
import { useSavedCard } from './use-saved-card';

type SaveDraft = {
  /** The deck that `saveInOneTap` goes to without asking, if there is one. */
  deckName?: string;
  isSaved: boolean;
  tapCount: number;
  chooseDeck(): void;
  saveInOneTap(): void;
};

export function useSaveDraft(draft: CardDraft, warnings: TranslationWarning[] = []): SaveDraft {
  const { decks } = useText();
  const save = useSavePath();
  const { lang } = toCardText(draft, useProfile());
  const { data: deck } = useLibraryQuery(['one-tap-deck', lang], (db) => findOneTapDeck(db, lang));
  const [tapCount, setTapCount] = useState(0);

  return {
    deckName: deck ? decks.name(deck.name) : undefined,
    isSaved: useSavedCard(draft)?.hasMeaning === true,
    tapCount,
    chooseDeck: () => save({ draft, warnings, oneTap: false }),
    saveInOneTap() {
      setTapCount(tapCount + 1);
      save({ draft, warnings, oneTap: true });
    },
  };
}

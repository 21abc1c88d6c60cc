import { toCardText } from '@wordwren/core';

import { findOneTapDeck } from '@/db/deck-list';
import { useDatabase } from '@/hooks/library/use-database';
import { useAppNavigation } from '@/hooks/routes';
import { useAction } from '@/hooks/use-action';
import { useHasAccount } from '@/hooks/use-has-account';
import { useProfile } from '@/hooks/use-profile';
import { goToSaveStep, type SaveRequest } from '@/stores/save-store';

import { useSaveToDeck } from './use-save-to-deck';

/** The one way in which anything becomes a card. It stops at the first thing that it must ask. */
export function useSavePath(): (request: SaveRequest) => void {
  const db = useDatabase();
  const profile = useProfile();
  const hasAccount = useHasAccount();
  const navigation = useAppNavigation();
  const saveToDeck = useSaveToDeck();

  return useAction(async (request: SaveRequest) => {
    if (request.warnings.length > 0) return goToSaveStep({ name: 'warnings', request });
    if (!hasAccount) {
      navigation.navigate('SignIn', { reason: 'save' });
      return goToSaveStep({ name: 'signIn', request });
    }

    const text = toCardText(request.draft, profile);
    const deck = request.oneTap && (await findOneTapDeck(db, text.lang));
    return deck ? saveToDeck(text, deck) : goToSaveStep({ name: 'deck', text });
  }).run;
}

import type { Card } from '@wordwren/core';

import { useAppNavigation } from '@/hooks/routes';

export function useOpenCard(): (card: Card) => void {
  const navigation = useAppNavigation();
  return ({ id, deckId }) => navigation.navigate('Deck', { deckId, cardId: id }, { pop: true });
}

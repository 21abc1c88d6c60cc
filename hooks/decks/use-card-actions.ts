import type { Card, CardText, Deck } from '@wordwren/core';

import { deleteCard, editCard, moveCard } from '@/db/cards';
import { useDatabase } from '@/hooks/library/use-database';
import { useCheckedWrite } from '@/hooks/save/use-checked-write';
import { useAction } from '@/hooks/use-action';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

export function useEditCard(cardId: string, onDone: () => void): (text: CardText) => void {
  const db = useDatabase();
  const { run } = useCheckedWrite();
  return (text) =>
    run({
      write: (options) => editCard(db, cardId, text, options),
      back: text.back,
      onSaved: onDone,
      onMeaningAdded: onDone,
    });
}

export function useMoveCard(card: Card, onDone: () => void): (deck: Deck) => void {
  const db = useDatabase();
  const { decks } = useText();
  const { run } = useCheckedWrite();
  return (deck) =>
    run({
      write: (options) => moveCard(db, card.id, deck.id, options),
      back: card.back,
      onSaved() {
        showToast({ tone: 'success', message: decks.card.movedTo(decks.name(deck.name)) });
        onDone();
      },
      onMeaningAdded: onDone,
    });
}

export function useDeleteCard(card: Card, onSuccess: () => void): () => void {
  const db = useDatabase();
  return useAction(() => deleteCard(db, card.id), { onSuccess }).run;
}

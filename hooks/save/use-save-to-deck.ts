import type { CardText, Deck } from '@wordwren/core';

import { deleteCard, saveCard } from '@/db/cards';
import { useDatabase } from '@/hooks/library/use-database';
import { useAction } from '@/hooks/use-action';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

import { useCheckedWrite, type Saved } from './use-checked-write';

/** The last step of every save: the duplicate check, the card, and a toast that offers Undo. */
export function useSaveToDeck(onDone?: () => void): (text: CardText, deck: Deck) => void {
  const db = useDatabase();
  const { common, decks, save } = useText();
  const checkedWrite = useCheckedWrite();
  const undo = useAction((cardId: string) => deleteCard(db, cardId));

  function announce({ card, hint }: Saved, deck: Deck): void {
    showToast({
      tone: 'success',
      message: save.savedTo(decks.name(deck.name)),
      detail: hint ? save.hints[hint.kind](decks.name(hint.deckName)) : undefined,
      action: { label: common.undo, onPress: () => undo.run(card.id) },
    });
    onDone?.();
  }

  return (text, deck) =>
    checkedWrite.run({
      write: (options) => saveCard(db, deck.id, text, options),
      back: text.back,
      onSaved: (saved) => announce(saved, deck),
      onMeaningAdded: onDone,
    });
}

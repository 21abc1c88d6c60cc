import type { Change } from '@wordwren/core';

import type { Batch } from '../batch';
import type { ChangeOf } from '../records';
import { createCard, deleteCard, deleteCardWithDeck, editCard, moveCard } from './cards';
import { createDeck, deleteDeck, renameDeck, starDeck } from './decks';
import { deleteEntry, saveEntry } from './history';
import { addLog, undoLog } from './logs';
import { setProfile } from './profile';

type Merge<Kind extends Change['kind']> = (batch: Batch, change: ChangeOf<Kind>) => void;

const MERGES: { [Kind in Change['kind']]: Merge<Kind> } = {
  'deck.create': createDeck,
  'deck.rename': renameDeck,
  'deck.star': starDeck,
  'deck.delete': deleteDeck,
  'card.create': createCard,
  'card.edit': editCard,
  'card.move': moveCard,
  'card.delete': deleteCard,
  'card.deleteWithDeck': deleteCardWithDeck,
  'log.add': addLog,
  'log.undo': undoLog,
  'history.save': saveEntry,
  'history.delete': deleteEntry,
  'profile.set': setProfile,
};

/**
 * The higher stamp wins each field, and the later arrival wins a tie. A change that names a row
 * which this account lacks throws `UnknownRow`, and leaves the batch as it was.
 */
export function mergeChange(batch: Batch, change: Change): void {
  const merge = MERGES[change.kind] as Merge<Change['kind']>;
  merge(batch, change);
}

import { count } from './common';

const cardCount = (cards: number) => count(cards, 'card', 'cards');

export const decks = {
  title: 'Decks',
  /** A deck has no name once it was deleted while another device was adding to it. */
  name: (name: string | null) => name ?? 'Recovered',
  guest: {
    title: 'Keep what you look up',
    message: 'Sign in to save translations as cards and review them on all your devices.',
  },
  empty: {
    title: 'No decks yet',
    message: 'Save any translation, and it comes back before you forget it.',
  },
  gone: { title: 'No longer here', message: 'This has been deleted.' },
  translateSomething: 'Translate something',
  cardCount,
  lastUsedCount: (cards: number) => `Last used · ${cardCount(cards)}`,
  dueBadge: (cards: number) => count(cards, 'due', 'due'),
  dueToday: (cards: number) => count(cards, 'due today', 'due today'),
  nothingDue: 'Nothing due today',
  newWaiting: (cards: number) => count(cards, 'new waiting', 'new waiting'),
  when: {
    today: 'today',
    tomorrow: 'tomorrow',
    inDays: (days: number) => `in ${count(days, 'day', 'days')}`,
  },
  reviewAll: 'Review all',
  reviewDeck: 'Review this deck',
  favorite: (deck: string) => `Add ${deck} to favourites`,
  unfavorite: (deck: string) => `Remove ${deck} from favourites`,
  newDeck: 'New deck',
  create: 'Create deck',
  nameLabel: 'Deck name',
  nameInvalid: (most: number) => `Give it a name of 1 to ${most} characters.`,
  options: 'Deck options',
  rename: 'Rename deck',
  delete: 'Delete deck',
  deleteQuestion: (deck: string, cards: number) =>
    cards === 0
      ? `Delete “${deck}”? It has no cards.`
      : `Delete “${deck}” and its ${cardCount(cards)}? This cannot be undone.`,
  search: 'Search this deck',
  noMatch: {
    title: 'No card matches',
    message: 'Try fewer letters, or the other side of the card.',
  },
  noCards: { title: 'No cards yet', message: 'Add one here, or save a translation to this deck.' },
  addCard: 'Add card',
  card: {
    title: 'Card',
    statuses: { new: 'New', learning: 'Learning', review: 'Review', mastered: 'Mastered' },
    due: (when: string) => `due ${when}`,
    edit: 'Edit card',
    move: 'Move to another deck',
    chooser: {
      confirm: (deck: string) => `Move to ${deck}`,
      noDeck: 'There is no other deck yet. Create one.',
      createAndConfirm: 'Create deck and move',
    },
    movedTo: (deck: string) => `Moved to ${deck}`,
    delete: 'Delete card',
    deleteQuestion: 'Delete this card? This cannot be undone.',
  },
};

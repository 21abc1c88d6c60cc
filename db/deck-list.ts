import { applyNewCardLimit, type Deck, type DueCounts, type Language } from '@wordwren/core';

import type { Database } from './database';
import { toDeck, type DeckRow } from './decks';
import { countNewGradedToday } from './review-logs';

export type DeckSummary = Deck &
  DueCounts & {
    cardCount: number;
    /** The studied languages of its cards. */
    languages: Language[];
    /** The last save on this device went here. */
    isLastUsed: boolean;
  };

type SummaryRow = DeckRow & {
  cardCount: number;
  repeats: number;
  newCards: number;
  languagesJson: string;
  isLastUsed: number;
};

/** A deleted deck shows as Recovered for as long as it has cards. */
const IS_SHOWN = '(name IS NOT NULL OR EXISTS (SELECT 1 FROM cards WHERE deckId = decks.id))';
const IS_LAST_USED = 'decks.id IS (SELECT lastDeckId FROM device)';

const ONE_TAP_DECK = `
  SELECT * FROM (
    SELECT * FROM decks WHERE ${IS_SHOWN}
    ORDER BY ${IS_LAST_USED} DESC, createdAt DESC, rowid DESC LIMIT 1
  ) AS deck
  WHERE EXISTS (SELECT 1 FROM cards WHERE deckId = deck.id AND lang = ?)
    OR NOT EXISTS (SELECT 1 FROM cards WHERE deckId = deck.id)`;

const SUMMARIES = `
  WITH due AS MATERIALIZED (
    SELECT deckId, count(*) AS repeats FROM cards INDEXED BY gradedCards
    WHERE intervalDays > 0 AND dueDate <= ? GROUP BY deckId
  )
  SELECT decks.*,
    coalesce(due.repeats, 0) AS repeats,
    (SELECT count(*) FROM cards WHERE deckId = decks.id) AS cardCount,
    (SELECT count(*) FROM cards WHERE deckId = decks.id AND intervalDays = 0) AS newCards,
    (SELECT json_group_array(lang) FROM (SELECT DISTINCT lang FROM cards WHERE deckId = decks.id))
      AS languagesJson,
    ${IS_LAST_USED} AS isLastUsed
  FROM decks LEFT JOIN due ON due.deckId = decks.id
  WHERE ${IS_SHOWN}
  ORDER BY createdAt, decks.rowid`;

/** The oldest first. Each due count is what a review of that deck alone would serve. */
export function listDecks(db: Database): Promise<DeckSummary[]> {
  return db.read(async (turn) => {
    const newGradedToday = await countNewGradedToday(turn);
    const rows = await turn.query<SummaryRow>(SUMMARIES, [turn.today]);
    return rows.map(({ cardCount, repeats, newCards, languagesJson, isLastUsed, ...deck }) => ({
      ...toDeck(deck),
      ...applyNewCardLimit({ repeats, newCards }, newGradedToday),
      cardCount,
      languages: JSON.parse(languagesJson) as Language[],
      isLastUsed: isLastUsed === 1,
    }));
  });
}

/** The last deck used, else the newest, unless it holds only other languages' cards. */
export function findOneTapDeck(db: Database, lang: Language): Promise<Deck | null> {
  return db.read(async (turn) => {
    const [row] = await turn.query<DeckRow>(ONE_TAP_DECK, [lang]);
    return row ? toDeck(row) : null;
  });
}

import type { Card, Language } from '@wordwren/core';

import { selectCard, selectCards } from './card-rows';
import type { Database } from './database';
import { searchValues, type SearchPage } from './search';

/** The newest first. The search covers both sides and the reading, whatever the case or accents. */
export function listCards(db: Database, deckId: string, page: SearchPage): Promise<Card[]> {
  return db.read((turn) =>
    selectCards(
      turn,
      `WHERE deckId = ? AND instr(searchText, ?)
       ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [deckId, ...searchValues(page)],
    ),
  );
}

export function findCard(db: Database, cardId: string): Promise<Card | null> {
  return db.read((turn) => selectCard(turn, cardId));
}

export function pickRandomCards(db: Database, lang: Language, count: number): Promise<Card[]> {
  return db.read((turn) =>
    selectCards(
      turn,
      `WHERE rowid IN (SELECT rowid FROM cards WHERE lang = ? ORDER BY random() LIMIT ?)
       ORDER BY random()`,
      [lang, count],
    ),
  );
}

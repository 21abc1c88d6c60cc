import type { Deck, ReviewDay } from '@wordwren/core';

import type { Notice } from '../notices/notifier';
import type { Batch } from './batch';
import { queryOwned, readRecords, type Owner } from './tables';

/** The distinct cards reviewed on each day whose logs the batch changed. */
export async function countChangedDays(owner: Owner, batch: Batch): Promise<ReviewDay[]> {
  const dates = [...new Set(batch.logs.changed().map((log) => log.reviewDate))];
  if (dates.length === 0) return [];
  return queryOwned<ReviewDay>(
    owner,
    `SELECT date, (
       SELECT count(DISTINCT card_id) FROM review_logs
       WHERE user_id = $1 AND review_date = date AND NOT is_undone
     ) AS "cardsReviewed"
     FROM unnest($2::date[]) AS date`,
    [dates],
  );
}

/** One notice for each favourite deck that the batch gave new cards. */
export async function favoriteDeckNotices(
  owner: Owner,
  batch: Batch,
  exceptSignInId: string,
): Promise<Notice[]> {
  const deckIds = batch.cards
    .created()
    .filter((card) => !card.isDeleted)
    .map((card) => card.deckId);
  const decks = await readRecords<Deck>(owner, 'decks', deckIds);

  return decks.flatMap(({ id, name, isFavorite }) => {
    if (!isFavorite || name === null) return [];
    return {
      kind: 'favoriteDeck',
      userId: owner.userId,
      deckId: id,
      deckName: name,
      newCards: deckIds.filter((deckId) => deckId === id).length,
      exceptSignInId,
    };
  });
}

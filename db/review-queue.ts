import {
  addLocalDays,
  applyNewCardLimit,
  type Card,
  type DueCounts,
  type LocalDate,
} from '@wordwren/core';

import { selectCards } from './card-rows';
import type { Database, Turn } from './database';
import { countNewGradedToday } from './review-logs';
import { queryOne } from './statements';

const FORECAST_DAYS = 7;

// In every statement here, ?1 is a deck's id, or null for all decks.
const GRADED = 'intervalDays > 0 AND (?1 IS NULL OR deckId = ?1)';
const NEW = 'intervalDays = 0 AND (?1 IS NULL OR deckId = ?1)';

export type ReviewQueue = DueCounts & { cards: Card[] };
export type ForecastDay = { date: LocalDate; dueCount: number };

async function tally(turn: Turn, deckId: string | null) {
  const ready = await queryOne<{ repeats: number; newCards: number }>(
    turn,
    `SELECT (SELECT count(*) FROM cards WHERE ${GRADED} AND dueDate <= ?2) AS repeats,
            (SELECT count(*) FROM cards WHERE ${NEW}) AS newCards`,
    [deckId, turn.today],
  );
  const counts = applyNewCardLimit(ready, await countNewGradedToday(turn));
  return { counts, newServed: counts.dueCount - ready.repeats };
}

export function countDue(db: Database, deckId: string | null): Promise<DueCounts> {
  return db.read(async (turn) => (await tally(turn, deckId)).counts);
}

/**
 * The first `limit` cards to review: the most overdue, then new cards saved today, then the oldest
 * new cards. The card on screen stays first while it is due, whatever a sync has brought.
 */
export function readReviewQueue(
  db: Database,
  deckId: string | null,
  limit: number,
  shownId: string | null = null,
): Promise<ReviewQueue> {
  return db.read(async (turn) => {
    const { counts, newServed } = await tally(turn, deckId);
    const repeats = await selectCards(
      turn,
      `WHERE ${GRADED} AND dueDate <= ?2 ORDER BY dueDate, dueAt LIMIT ?3`,
      [deckId, turn.today, limit],
    );
    // A new card's due date is the day on which it was saved.
    const newCards = await selectCards(
      turn,
      `WHERE ${NEW} ORDER BY dueDate >= ?2 DESC, createdAt, rowid LIMIT ?3`,
      [deckId, turn.today, Math.min(newServed, limit - repeats.length)],
    );
    const shown = await selectCards(
      turn,
      `WHERE id = ?3 AND ((${GRADED} AND dueDate <= ?2) OR (${NEW} AND ?4 > 0))`,
      [deckId, turn.today, shownId, newServed],
    );
    const others = [...repeats, ...newCards].filter(({ id }) => id !== shownId);
    return { ...counts, cards: [...shown, ...others].slice(0, Math.min(limit, counts.dueCount)) };
  });
}

/** The first day after today with something to review, if there is one. */
export function findNextDueDate(db: Database, deckId: string | null): Promise<LocalDate | null> {
  return db.read(async (turn) => {
    const { counts } = await tally(turn, deckId);
    if (counts.newWaiting > 0) return addLocalDays(turn.today, 1);

    const { date } = await queryOne<{ date: LocalDate | null }>(
      turn,
      `SELECT min(dueDate) AS date FROM cards WHERE ${GRADED} AND dueDate > ?2`,
      [deckId, turn.today],
    );
    return date;
  });
}

/** What each of the 7 days from tomorrow brings, with its share of the waiting new cards. */
export function readForecast(db: Database, deckId: string | null): Promise<ForecastDay[]> {
  return db.read(async (turn) => {
    const scheduled = await turn.query<{ dueDate: LocalDate; repeats: number }>(
      `SELECT dueDate, count(*) AS repeats FROM cards
       WHERE ${GRADED} AND dueDate > ?2 AND dueDate <= ?3 GROUP BY dueDate`,
      [deckId, turn.today, addLocalDays(turn.today, FORECAST_DAYS)],
    );
    let { counts } = await tally(turn, deckId);

    const forecast: ForecastDay[] = [];
    for (let day = 1; day <= FORECAST_DAYS; day++) {
      const date = addLocalDays(turn.today, day);
      const repeats = scheduled.find(({ dueDate }) => dueDate === date)?.repeats ?? 0;
      counts = applyNewCardLimit({ repeats, newCards: counts.newWaiting }, 0);
      forecast.push({ date, dueCount: counts.dueCount });
    }
    return forecast;
  });
}

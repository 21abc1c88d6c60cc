import type { ReviewDay, ReviewLog } from '@wordwren/core';

import type { Database, Turn } from './database';
import { JSON_LIST, putRows, queryOne } from './statements';

async function recountDays(turn: Turn, logs: ReviewLog[]): Promise<void> {
  if (logs.length === 0) return;
  const dates = JSON.stringify([...new Set(logs.map((log) => log.reviewDate))]);
  await turn.query(`DELETE FROM reviewDays WHERE date IN ${JSON_LIST}`, [dates]);
  await turn.query(
    `INSERT INTO reviewDays (date, cardsReviewed)
     SELECT reviewDate, count(DISTINCT cardId) FROM reviewLogs
     WHERE reviewDate IN ${JSON_LIST} GROUP BY reviewDate`,
    [dates],
  );
}

export async function putLogs(turn: Turn, logs: ReviewLog[]): Promise<void> {
  await putRows(turn, 'reviewLogs', logs);
  await recountDays(turn, logs);
}

export async function deleteLogs(turn: Turn, logs: ReviewLog[]): Promise<void> {
  for (const { reviewDate, cardId, id } of logs) {
    await turn.query('DELETE FROM reviewLogs WHERE reviewDate = ? AND cardId = ? AND id = ?', [
      reviewDate,
      cardId,
      id,
    ]);
  }
  await recountDays(turn, logs);
}

export async function countNewGradedToday(turn: Turn): Promise<number> {
  const { count } = await queryOne<{ count: number }>(
    turn,
    'SELECT count(DISTINCT cardId) AS count FROM reviewLogs WHERE reviewDate = ? AND prevInterval = 0',
    [turn.today],
  );
  return count;
}

/** The distinct cards reviewed on each day that had a review, the oldest day first. */
export function listReviewDays(db: Database): Promise<ReviewDay[]> {
  return db.read((turn) => turn.query<ReviewDay>('SELECT * FROM reviewDays ORDER BY date'));
}

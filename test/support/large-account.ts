import type { Pool } from 'pg';

const LOGS_PER_CARD = 10;

// $1 is the user and $2 the number of cards. Decks, cards and logs are numbered on from each other.
const DECKS = `
  INSERT INTO decks (user_id, id, seq, name, is_favorite, created_at, updated_at, name_stamp, favorite_stamp)
  SELECT $1, gen_random_uuid(), n, 'Deck ' || n, false, made, made, 1, 1
  FROM generate_series(1, 10) AS n, LATERAL (SELECT now() - make_interval(days => 900 - n)) AS t (made)`;

const CARDS = `
  INSERT INTO cards (
    user_id, id, seq, deck_id, front, back, front_lang, back_lang, lang, example_source, example_target,
    ease_factor, interval_days, repetitions, lapses, due_at, due_date, created_at, created_date,
    updated_at, text_stamp, deck_stamp, schedule_stamp, is_deleted, went_with_deck)
  SELECT $1, gen_random_uuid(), 10 + n, decks.id, 'word ' || n, 'palabra ' || n, 'en', 'es', 'es',
    'Hoy repasamos la palabra número ' || n || '.', 'Today we review word number ' || n || '.',
    2.5, graded * (1 + n % 200), graded * 5, 0, due, due::date, made, made::date,
    made, 1, 1, graded, false, false
  FROM generate_series(1, $2) AS n
  JOIN decks ON decks.user_id = $1 AND decks.seq = greatest(1, (n - 1) * 18 / $2 - 7),
  LATERAL (SELECT (n % 10 > 0)::int, now() - interval '800 days' + make_interval(mins => n)) AS a (graded, made),
  LATERAL (SELECT CASE graded WHEN 1 THEN now() + make_interval(days => n % 199 - 19) ELSE made END) AS b (due)`;

const LOGS = `
  WITH graded AS (
    SELECT *, row_number() OVER () - 1 AS place FROM cards WHERE user_id = $1 AND interval_days > 0)
  INSERT INTO review_logs (
    user_id, id, seq, card_id, grade, reviewed_at, review_date, prev_interval, new_interval,
    ease_factor, repetitions, lapses, due_at, due_date, schedule_stamp, is_undone)
  SELECT $1, gen_random_uuid(), 10 + $2 + n, id, 'good', reviewed, reviewed::date, 1, interval_days,
    ease_factor, repetitions, lapses, due_at, due_date, schedule_stamp, false
  FROM generate_series(1, $2 * ${LOGS_PER_CARD}) AS n
  JOIN graded ON place = n % ($2 - $2 / 10),
  LATERAL (SELECT now() - interval '1 day' * (731 - 730.0 * n / ($2 * ${LOGS_PER_CARD}))) AS t (reviewed)
  ORDER BY n`;

/**
 * Gives an empty account ten decks on the server, and ten logs a card from the last two years.
 * "Deck 1" holds half of the cards. A tenth of the cards are new, and nearly a tenth are due.
 */
export async function seedLargeAccount(db: Pool, userId: string, cardCount: number) {
  await db.query(DECKS, [userId]);
  await db.query(CARDS, [userId, cardCount]);
  await db.query('ANALYZE decks, cards');
  await db.query(LOGS, [userId, cardCount]);
  await db.query(
    `INSERT INTO sync_states SELECT $1, max(seq), 1, '{}' FROM review_logs WHERE user_id = $1`,
    [userId],
  );
  await db.query('INSERT INTO applied_changes SELECT $1, id FROM review_logs WHERE user_id = $1', [
    userId,
  ]);
  await db.query('VACUUM ANALYZE cards, review_logs, applied_changes');
}

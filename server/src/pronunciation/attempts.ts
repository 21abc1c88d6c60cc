import { queryOne, type Queryable } from '../database/pool';
import type { Marks } from './mark-attempt';

type NewAttempt = Marks & { userId: string; id: string; phrase: string };

/** A repeated request gets the marks that were stored the first time. */
export function storeAttempt(db: Queryable, attempt: NewAttempt, now: Date): Promise<Marks> {
  const { userId, id, phrase, transcript, score, mismatches } = attempt;
  return queryOne<Marks>(
    db,
    `INSERT INTO pronunciation_attempts (user_id, id, phrase, transcript, score, mismatches, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, id) DO UPDATE SET id = excluded.id
     RETURNING score, transcript, mismatches`,
    [userId, id, phrase, transcript, score, JSON.stringify(mismatches), now],
  );
}

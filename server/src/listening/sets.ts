import type { ListeningMarks, ListeningSet } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';
import { ApiError } from '../http/api-error';
import type { WrittenSet } from './write-set';

/** Leaves out the right answers. */
const SET_COLUMNS = 'id, lang, native_lang AS "nativeLang", level, passage, words, questions';

type SetKey = { userId: string; id: string };
type Marking = { rightAnswers: number[]; answers: number[] | null; xp: number };

export async function findSet(
  db: Queryable,
  { userId, id }: SetKey,
): Promise<ListeningSet | undefined> {
  const { rows } = await db.query<ListeningSet>(
    `SELECT ${SET_COLUMNS} FROM listening_sets WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return rows[0];
}

/** Returns the stored set, which is another try's if that one got here first. */
export function storeSet(
  db: Queryable,
  { userId, id }: SetKey,
  set: WrittenSet,
  now: Date,
): Promise<ListeningSet> {
  const { lang, nativeLang, level, passage, rightAnswers } = set;
  const words = JSON.stringify(set.words);
  const questions = JSON.stringify(set.questions);
  return queryOne<ListeningSet>(
    db,
    `INSERT INTO listening_sets
       (user_id, id, lang, native_lang, level, passage, words, questions, right_answers, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (user_id, id) DO UPDATE SET level = listening_sets.level
     RETURNING ${SET_COLUMNS}`,
    [userId, id, lang, nativeLang, level, passage, words, questions, rightAnswers, now],
  );
}

export async function lockMarking(tx: Queryable, { userId, id }: SetKey): Promise<Marking> {
  const { rows } = await tx.query<Marking>(
    `SELECT right_answers AS "rightAnswers", answers, xp FROM listening_sets
     WHERE user_id = $1 AND id = $2 FOR UPDATE`,
    [userId, id],
  );
  if (!rows[0]) throw new ApiError('not_found', 'There is no such listening set.');
  return rows[0];
}

export async function storeAnswers(
  tx: Queryable,
  { userId, id }: SetKey,
  { answers, xp }: Pick<ListeningMarks, 'answers' | 'xp'>,
): Promise<void> {
  await tx.query('UPDATE listening_sets SET answers = $3, xp = $4 WHERE user_id = $1 AND id = $2', [
    userId,
    id,
    answers,
    xp,
  ]);
}

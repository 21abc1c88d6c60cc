import type { ListeningMarks, ListeningSet } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';
import { ApiError } from '../http/api-error';
import type { WrittenSet } from './write-set';

/** Leaves out the right answers. */
const SET_COLUMNS = 'id, lang, native_lang AS "nativeLang", level, passage, words, questions';

type SetKey = { userId: string; id: string };
type Answered = Pick<ListeningMarks, 'answers' | 'rightAnswers'>;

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

/** Returns the answers that stand, which are the first that were sent. */
export async function storeAnswers(
  tx: Queryable,
  { userId, id }: SetKey,
  answers: number[],
): Promise<Answered> {
  const { rows } = await tx.query<Answered>(
    `UPDATE listening_sets SET answers = coalesce(answers, $3) WHERE user_id = $1 AND id = $2
     RETURNING answers, right_answers AS "rightAnswers"`,
    [userId, id, answers],
  );
  if (!rows[0]) throw new ApiError('not_found', 'There is no such listening set.');
  return rows[0];
}

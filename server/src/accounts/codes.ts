import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_MINUTES, type Language } from '@wordwren/core';
import { addMinutes } from 'date-fns';

import type { Queryable } from '../database/pool';
import { hashSecret, matchesSecret } from './secrets';

const TRIES_PER_CODE = 5;

export type IssuedCode = { email: string; code: string; nativeLang: Language };

type StoredCode = { userId: string; codeHash: string };

/** Replaces the account's code. Null if the address has no account. */
export async function issueCode(
  db: Queryable,
  email: string,
  now: Date,
): Promise<IssuedCode | null> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const {
    rows: [owner],
  } = await db.query<{ nativeLang: Language }>(
    `INSERT INTO sign_in_codes (user_id, code_hash, tries_left, expires_at)
     SELECT id, $2, $3, $4 FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, tries_left = $3, expires_at = $4
     RETURNING (SELECT native_lang FROM users WHERE id = user_id) AS "nativeLang"`,
    [email, await hashSecret(code), TRIES_PER_CODE, addMinutes(now, CODE_MINUTES)],
  );
  return owner ? { email, code, ...owner } : null;
}

/** Counts the try before judging it, so that guesses sent together get no extra ones. */
export async function tryCode(
  db: Queryable,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<StoredCode | null> {
  const {
    rows: [stored],
  } = await db.query<StoredCode>(
    `UPDATE sign_in_codes SET tries_left = tries_left - 1
     FROM users
     WHERE users.id = user_id AND email = $1 AND tries_left > 0 AND expires_at > $2
     RETURNING user_id AS "userId", code_hash AS "codeHash"`,
    [email, now],
  );
  const isRight = await matchesSecret(stored?.codeHash, code);
  return stored && isRight ? stored : null;
}

/** False if another request spent it first. */
export async function spendCode(db: Queryable, { userId, codeHash }: StoredCode): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2',
    [userId, codeHash],
  );
  return rowCount === 1;
}

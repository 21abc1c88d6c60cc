import { hash, randomBytes } from 'node:crypto';

import type { User } from '@wordwren/core';

import type { Queryable } from '../database/pool';
import { toUser, USER_COLUMNS, type UserRow } from './users';

const TOKEN_BYTES = 32;

/** Who is calling, and from which of their devices. */
export type Caller = { user: User; signInId: string };

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the new token. Only its hash is stored. */
export async function startSignIn(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.query('INSERT INTO sign_ins (user_id, token_hash, created_at) VALUES ($1, $2, $3)', [
    userId,
    hashToken(token),
    now,
  ]);
  return token;
}

export async function findCaller(db: Queryable, token: string, now: Date): Promise<Caller | null> {
  const {
    rows: [row],
  } = await db.query<UserRow & { signInId: string }>(
    `SELECT sign_ins.id AS "signInId", ${USER_COLUMNS}
     FROM sign_ins JOIN users ON users.id = sign_ins.user_id
     WHERE token_hash = $1`,
    [hashToken(token)],
  );
  if (!row) return null;
  const { signInId, ...user } = row;
  return { signInId, user: toUser(user, now) };
}

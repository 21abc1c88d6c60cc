import { hash, randomBytes } from 'node:crypto';

import type { SignedIn, User } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';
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

/** The last step of every route that signs in. */
export async function signIn(db: Queryable, userId: string, now: Date): Promise<SignedIn> {
  const row = await queryOne<UserRow>(db, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
  return { token: await startSignIn(db, userId, now), user: toUser(row, now) };
}

export async function endSignIn(db: Queryable, signInId: string): Promise<void> {
  await db.query('DELETE FROM sign_ins WHERE id = $1', [signInId]);
}

export async function endAllSignIns(db: Queryable, userId: string): Promise<void> {
  await db.query('DELETE FROM sign_ins WHERE user_id = $1', [userId]);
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

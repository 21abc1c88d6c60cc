import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { Queryable } from '../database/pool';

const NONCE_MINUTES = 15;

export async function issueNonce(db: Queryable, now: Date): Promise<string> {
  const nonce = randomUUID();
  await db.query('DELETE FROM platform_nonces WHERE expires_at <= $1', [now]);
  await db.query('INSERT INTO platform_nonces (nonce, expires_at) VALUES ($1, $2)', [
    nonce,
    addMinutes(now, NONCE_MINUTES),
  ]);
  return nonce;
}

/** True once for each nonce, so that an identity token cannot be replayed. */
export async function spendNonce(db: Queryable, nonce: string, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM platform_nonces WHERE nonce = $1 AND expires_at > $2',
    [nonce, now],
  );
  return rowCount === 1;
}

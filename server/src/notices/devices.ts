import type { PushAddress } from '@wordwren/core';

import type { Caller } from '../accounts/sign-ins';
import type { Queryable } from '../database/pool';

/**
 * Ends a query of `users` and `devices` whose rows are about to get notices, so that no sign-out can
 * fail the insert. A user who is being deleted is passed over, since waiting could deadlock.
 */
export const HOLD_RECIPIENTS = 'FOR KEY SHARE OF users SKIP LOCKED FOR KEY SHARE OF devices';

/** Takes the token from whichever other sign-in holds it. */
export async function releaseToken(tx: Queryable, token: string, signInId: string): Promise<void> {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('devices'), hashtext($1))`, [token]);
  await tx.query('DELETE FROM devices WHERE token = $1 AND sign_in_id <> $2', [token, signInId]);
}

export async function storeDevice(
  tx: Queryable,
  { user, signInId }: Caller,
  { platform, token }: PushAddress,
  now: Date,
): Promise<void> {
  await tx.query(
    `INSERT INTO devices (sign_in_id, user_id, platform, token, registered_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (sign_in_id) DO UPDATE SET platform = $3, token = $4`,
    [signInId, user.id, platform, token, now],
  );
}

export async function removeDevice(db: Queryable, signInId: string): Promise<void> {
  await db.query('DELETE FROM devices WHERE sign_in_id = $1', [signInId]);
}

export async function dropToken(db: Queryable, token: string): Promise<void> {
  await db.query('DELETE FROM devices WHERE token = $1', [token]);
}

import type { Entitlement } from '@wordwren/core';
import { subHours } from 'date-fns';

import { inTransaction, type Queryable } from '../database/pool';
import type { Infrastructure } from '../infrastructure';
import type { Subscription } from './receipt-verifier';

const RECHECK_AFTER_HOURS = 6;

type Claim = Subscription & { userId: string; receipt: string; takeOver: boolean };

export async function readEntitlement(
  { db, clock }: Infrastructure,
  userId: string,
): Promise<Entitlement> {
  const { rows } = await db.query<{ proUntil: Date | null }>(
    'SELECT pro_until AS "proUntil" FROM users WHERE id = $1',
    [userId],
  );
  const proUntil = rows[0]?.proUntil;
  if (!proUntil) return { isPro: false, proUntil: null };
  return { isPro: proUntil > clock.now(), proUntil: proUntil.toISOString() };
}

/** Those that may have been renewed or refunded since the store was last asked. */
export async function receiptsToRecheck(
  { db, clock }: Infrastructure,
  userId: string,
): Promise<string[]> {
  const now = clock.now();
  const { rows } = await db.query<{ receipt: string }>(
    `SELECT receipt FROM subscriptions
     WHERE user_id = $1 AND (checked_at < $2 OR expires_at BETWEEN $2 AND $3)`,
    [userId, subHours(now, RECHECK_AFTER_HOURS), now],
  );
  return rows.map(({ receipt }) => receipt);
}

async function lockSubscription(tx: Queryable, id: string) {
  // A new subscription has no row to lock yet.
  await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`subscription ${id}`]);
  const { rows } = await tx.query<{ userId: string; expiresAt: Date }>(
    'SELECT user_id AS "userId", expires_at AS "expiresAt" FROM subscriptions WHERE id = $1',
    [id],
  );
  return rows[0];
}

/** Stores what the store said, and brings `pro_until` into line for its old holder and its new one. */
export function recordSubscription({ db, clock }: Infrastructure, claim: Claim): Promise<void> {
  return inTransaction(db, async (tx) => {
    const before = await lockSubscription(tx, claim.id);
    const holderId = before && !claim.takeOver ? before.userId : claim.userId;
    await tx.query(
      `INSERT INTO subscriptions (id, user_id, receipt, expires_at, checked_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (id) DO UPDATE SET user_id = $2, receipt = $3, expires_at = $4, checked_at = $5`,
      [claim.id, holderId, claim.receipt, claim.expiresAt, clock.now()],
    );
    // A date that did not come from this subscription, such as one that an operator gave, stands.
    await tx.query(
      `UPDATE users SET pro_until = greatest(
         nullif(pro_until, $3),
         (SELECT max(expires_at) FROM subscriptions WHERE user_id = users.id))
       WHERE id IN ($1, $2)`,
      [holderId, before?.userId, before?.expiresAt],
    );
  });
}

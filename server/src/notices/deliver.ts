import type { PushPlatform } from '@wordwren/core';

import { USER_COLUMNS, type UserRow } from '../accounts/users';
import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { earnedXpOn } from './daily-notices';
import { dropToken } from './devices';
import { SWITCH_OF_KIND, type DailyNotice, type News } from './kinds';
import { nextDaytime } from './local-time';
import type { SendPush } from './push-sender';
import { toMessage } from './wording';

const BATCH_SIZE = 100;
/** Longer than any send can last. It doubles with each try. */
const FIRST_RETRY = '2 minutes';

type Delivery = UserRow & {
  noticeId: string;
  notice: News | DailyNotice;
  expiresAt: Date;
  token: string;
  hasXpThatDay: boolean;
};

/** Claiming a notice moves it to its next try, so no lock is held while a push service answers. */
async function claimDue(db: Queryable, platform: PushPlatform, now: Date): Promise<Delivery[]> {
  const { rows } = await db.query<Delivery>(
    `UPDATE queued_notices AS queued
     SET tries = tries + 1, send_at = $2::timestamptz + $3::interval * 2 ^ tries
     FROM devices JOIN users ON users.id = devices.user_id
     WHERE devices.sign_in_id = queued.sign_in_id AND queued.id = ANY(ARRAY(
       SELECT id FROM queued_notices JOIN devices USING (sign_in_id)
       WHERE platform = $1 AND send_at <= $2 AND expires_at > $2
       ORDER BY send_at LIMIT $4 FOR UPDATE OF queued_notices SKIP LOCKED))
     RETURNING queued.id AS "noticeId", notice, expires_at AS "expiresAt", token,
       ${earnedXpOn(`(notice ->> 'date')::date`)} AS "hasXpThatDay", ${USER_COLUMNS}`,
    [platform, now, FIRST_RETRY, BATCH_SIZE],
  );
  return rows;
}

/** Asked at the last moment, since a notice may have waited for hours. */
function isWanted(delivery: Delivery): boolean {
  const { kind } = delivery.notice;
  return delivery[SWITCH_OF_KIND[kind]] && !(kind === 'streak' && delivery.hasXpThatDay);
}

/** Leagues end at one moment for the whole world. Every other kind follows the user's own day. */
function earliestSend({ notice, timezone }: Delivery, now: Date): Date {
  return notice.kind === 'league' ? nextDaytime(timezone, now) : now;
}

/** Resolves to whether the notice is done with. */
async function deliver(
  { db, clock }: Dependencies,
  send: SendPush,
  delivery: Delivery,
): Promise<boolean> {
  const { noticeId, notice, token, expiresAt } = delivery;
  if (!isWanted(delivery)) return true;

  const now = clock.now();
  const sendAt = earliestSend(delivery, now);
  if (sendAt > now) {
    await db.query('UPDATE queued_notices SET send_at = $2 WHERE id = $1', [noticeId, sendAt]);
    return false;
  }

  const outcome = await send({ id: noticeId, token, expiresAt, ...toMessage(notice, delivery) });
  if (outcome === 'dead-token') await dropToken(db, token);
  return true;
}

async function deliverBatch(
  dependencies: Dependencies,
  send: SendPush,
  batch: Delivery[],
): Promise<void> {
  const { db, log } = dependencies;
  const doneIds: string[] = [];
  const results = await Promise.allSettled(
    batch.map(async (delivery) => {
      if (await deliver(dependencies, send, delivery)) doneIds.push(delivery.noticeId);
    }),
  );
  await db.query('DELETE FROM queued_notices WHERE id = ANY($1)', [doneIds]);

  const failures = results.filter((result) => result.status === 'rejected');
  if (failures[0])
    log.warn({ error: failures[0].reason, count: failures.length }, 'Could not push notices');
}

/** Sends all that is due on a platform. What fails stays queued for a later try. */
export async function deliverNotices(
  dependencies: Dependencies,
  platform: PushPlatform,
): Promise<void> {
  const { db, clock, push } = dependencies;
  const send = push[platform];
  if (!send) return;

  let batch: Delivery[];
  do {
    batch = await claimDue(db, platform, clock.now());
    await deliverBatch(dependencies, send, batch);
  } while (batch.length === BATCH_SIZE);
}

export async function dropExpiredNotices({ db, clock }: Dependencies): Promise<void> {
  await db.query('DELETE FROM queued_notices WHERE expires_at <= $1', [clock.now()]);
}

import { PUSH_PLATFORMS, type PushPlatform } from '@wordwren/core';

import type { Queryable } from '../database/pool';
import type { Infrastructure } from '../infrastructure';
import { HOLD_RECIPIENTS } from './devices';
import type { News } from './kinds';

export type Notice = News & {
  userId: string;
  /** The device that caused it, which needs no telling. */
  exceptSignInId?: string;
};

export type Notifier = {
  /** The notices are sent once `tx` commits, to users who have their kind switched on. */
  queue(tx: Queryable, notices: Notice[]): Promise<void>;
};

/** Its jobs carry nothing, and only wake a sender. With one for each, an outage stalls no other. */
export function deliveryQueue(platform: PushPlatform): string {
  return `deliver-to-${platform}`;
}

/** Returns the platforms that now have something to send. */
async function storeNotices(tx: Queryable, notices: Notice[], now: Date): Promise<PushPlatform[]> {
  const addressed = notices.map(({ userId, exceptSignInId, ...notice }) => ({
    userId,
    exceptSignInId,
    notice,
  }));
  const { rows } = await tx.query<{ platform: PushPlatform }>(
    `WITH recipients AS (
       SELECT user_id, sign_in_id, platform, notice
       FROM json_to_recordset($1) AS given ("userId" uuid, "exceptSignInId" uuid, notice jsonb)
       JOIN users ON users.id = "userId"
       JOIN devices ON user_id = users.id AND sign_in_id IS DISTINCT FROM "exceptSignInId"
       ${HOLD_RECIPIENTS}
     ), queued AS (
       INSERT INTO queued_notices (user_id, sign_in_id, notice, send_at, expires_at)
       SELECT user_id, sign_in_id, notice, $2, $2::timestamptz + interval '24 hours' FROM recipients
     )
     SELECT DISTINCT platform FROM recipients`,
    [JSON.stringify(addressed), now],
  );
  return rows.map(({ platform }) => platform);
}

export async function createNotifier({ jobs, clock }: Infrastructure): Promise<Notifier> {
  for (const platform of PUSH_PLATFORMS) await jobs.createQueue(deliveryQueue(platform));

  return {
    async queue(tx, notices) {
      if (notices.length === 0) return;
      const db = { executeSql: (sql: string, values: unknown[]) => tx.query(sql, values) };
      for (const platform of await storeNotices(tx, notices, clock.now()))
        await jobs.send(deliveryQueue(platform), {}, { db });
    },
  };
}

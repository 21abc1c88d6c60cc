import { syncContract, type SyncReply } from '@wordwren/core';

import { lockUser } from '../accounts/users';
import { inTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { route, type Call, type Route } from '../http/route';
import { countChangedDays, favoriteDeckNotices } from './effects';
import { pullRows } from './pull';
import { pushChanges } from './push';

/** A large account's first sync takes over a hundred requests. */
const SYNCS_PER_MINUTE = 600;

async function answerSync(
  { clock, progress, notifier }: Dependencies,
  tx: Queryable,
  { user: { id: userId }, signInId, input }: Call<typeof syncContract>,
): Promise<SyncReply> {
  const owner = { tx, userId };
  const now = clock.now();
  // Were two syncs to overlap, a row could appear behind a cursor.
  const storedUser = await lockUser(tx, userId, now);

  const { batch, state, namedIds, refused } = await pushChanges(owner, input.changes, now);
  const user = { ...storedUser, ...batch.changedProfile };
  const pulled = await pullRows(owner, input, { lastSeq: state.lastSeq, namedIds, now });

  // This comes last, because other users may wait on it to join a league.
  if (batch.cards.changed().length > 0) {
    await notifier.queue(tx, await favoriteDeckNotices(owner, batch, signInId));
    await progress.recordStudy(tx, user, await countChangedDays(owner, batch));
  }

  return {
    ...pulled,
    refused,
    profile: syncContract.reply.shape.profile.parse(user),
    profileStamp: Math.max(0, ...Object.values(state.profileStamps)),
    serverTime: clock.now().getTime(),
  };
}

export function syncRoutes(dependencies: Dependencies): Route[] {
  return [
    route(
      syncContract,
      (call) => inTransaction(dependencies.db, (tx) => answerSync(dependencies, tx, call)),
      { perMinute: SYNCS_PER_MINUTE },
    ),
  ];
}

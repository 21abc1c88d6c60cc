import { profileSchema, syncContract, type SyncReply } from '@wordwren/core';

import { inTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { route, type Call, type Route } from '../http/route';
import { countChangedDays, favoriteDeckNotices } from './effects';
import { countRows, withRecentFirstGradings } from './first-sync';
import { planPage, readRows } from './pull';
import { pushChanges } from './push';
import { lockUser } from './sync-state';

/** A large account's first sync takes over a hundred requests. */
const SYNCS_PER_MINUTE = 600;

async function answerSync(
  { clock, progress, notifier }: Dependencies,
  tx: Queryable,
  { user: { id: userId }, signInId, input }: Call<typeof syncContract>,
): Promise<SyncReply> {
  const owner = { tx, userId };
  const now = clock.now();
  const storedUser = await lockUser(owner, now);

  const { batch, state, namedIds, refused } = await pushChanges(owner, input.changes, now);
  const user = { ...storedUser, ...batch.changedProfile };
  if (batch.cards.changed().length > 0) {
    await progress.recordStudy(tx, user, await countChangedDays(owner, batch));
    await notifier.queue(tx, await favoriteDeckNotices(owner, batch, signInId));
  }

  const isNewDevice = input.cursor === null;
  const extraIds = isNewDevice ? await withRecentFirstGradings(owner, namedIds, now) : namedIds;
  const page = await planPage(owner, input, state.lastSeq);
  return {
    refused,
    rows: await readRows(owner, page, extraIds),
    profile: profileSchema.parse(user),
    profileStamp: Math.max(0, ...Object.values(state.profileStamps)),
    cursor: page.to,
    hasMore: page.hasMore,
    totalRows: isNewDevice ? await countRows(owner) : null,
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

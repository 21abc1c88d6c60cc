import { randomUUID } from 'node:crypto';

import { inTransaction } from '../../server/src/database/pool';
import type { Dependencies } from '../../server/src/dependencies';
import type { Notice } from '../../server/src/notices/notifier';
import { createProgressTracker } from '../../server/src/progress/progress-tracker';
import type { Activity } from '../../server/src/progress/xp-events';
import { noRateLimits, startTestServer } from './test-server';

/** Ways to earn XP without going through the features that pay it. */
export function earnersOf({ db, progress }: Pick<Dependencies, 'db' | 'progress'>) {
  return {
    practise: ({ user }, source: Activity['source'], id: string = randomUUID()) =>
      inTransaction(db, (tx) => progress.awardXp(tx, user, { source, id })),

    /** Reports how many cards have now been reviewed on each date, as a sync does. */
    review({ user }, counts: Record<string, number>) {
      const days = Object.entries(counts).map(([date, cardsReviewed]) => ({ date, cardsReviewed }));
      return inTransaction(db, (tx) => progress.recordStudy(tx, user, days));
    },
  };
}

async function read({ http }, path: string) {
  return (await http.get(path).expect(200)).body;
}

/** Null for a caller who is in no league this week. */
async function leagueXp(caller) {
  const { members } = await read(caller, '/league');
  return members.find(({ isYou }) => isYou)?.weeklyXp ?? null;
}

async function achievementsOf(caller) {
  const { achievements } = await read(caller, '/achievements');
  return Object.fromEntries(achievements.map(({ key, ...state }) => [key, state]));
}

/** A test server that collects its notices in `notices`. */
export async function startProgressServer() {
  const notices: Notice[] = [];
  const queue = async (_tx, queued: Notice[]) => void notices.push(...queued);
  const server = await startTestServer({
    infrastructure: { rateLimiter: noRateLimits },
    replace: (real) => ({
      notifier: { ...real.notifier, queue },
      progress: createProgressTracker(real, { queue }),
    }),
  });
  return { ...server, ...earnersOf(server), notices, read, leagueXp, achievementsOf };
}

export type ProgressServer = Awaited<ReturnType<typeof startProgressServer>>;

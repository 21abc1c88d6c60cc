import type { ReviewDay, User } from '@wordwren/core';

import { lockUser } from '../accounts/users';
import type { Queryable } from '../database/pool';
import type { Infrastructure } from '../infrastructure';
import type { Notifier } from '../notices/notifier';
import { unlockAchievements } from './achievements';
import { updateLeagueEntry } from './league-membership';
import { payForActivity, payForReviews, type Activity } from './xp-events';

/**
 * Keeps XP, league standing and achievements in step, inside the caller's transaction. Other users
 * may wait on that transaction to join a league, so it must do nothing slow afterwards.
 */
export type ProgressTracker = {
  /** Pays for the activity with this id once, within its daily cap. A retry returns the same XP. */
  awardXp(tx: Queryable, user: User, activity: Activity): Promise<number>;
  /** Follows a sync that changed cards or logs, with the new count of each day that it touched. */
  recordStudy(tx: Queryable, user: User, days: ReviewDay[]): Promise<void>;
};

export function createProgressTracker(
  { clock }: Pick<Infrastructure, 'clock'>,
  notifier: Pick<Notifier, 'queue'>,
): ProgressTracker {
  async function announceAchievements(tx: Queryable, user: User, now: Date): Promise<void> {
    const unlocked = await unlockAchievements(tx, user, now);
    await notifier.queue(
      tx,
      unlocked.map((achievement) => ({ kind: 'achievement', userId: user.id, achievement })),
    );
  }

  return {
    async awardXp(tx, user, activity) {
      const now = clock.now();
      await lockUser(tx, user.id, now);
      const xp = await payForActivity(tx, user, activity, now);
      await updateLeagueEntry(tx, user.id, now);
      await announceAchievements(tx, user, now);
      return xp;
    },

    async recordStudy(tx, user, days) {
      const now = clock.now();
      await lockUser(tx, user.id, now);
      if (days.length > 0) {
        await payForReviews(tx, user, days, now);
        await updateLeagueEntry(tx, user.id, now);
      }
      await announceAchievements(tx, user, now);
    },
  };
}

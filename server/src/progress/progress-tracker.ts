import type { LocalDate, User } from '@wordwren/core';

import type { Queryable } from '../database/pool';
import type { Infrastructure } from '../infrastructure';
import type { Notifier } from '../notices/notifier';

/** Keeps XP, league standing and achievements in step, inside the caller's transaction. */
export type ProgressTracker = {
  /** Pays for the activity with this id once, within its daily cap, and returns the XP paid. */
  awardXp(
    tx: Queryable,
    user: User,
    activity: { source: 'tutor' | 'listening' | 'story' | 'pronunciation'; id: string },
  ): Promise<number>;
  /** Follows a sync that changed cards or logs: `days` has the distinct cards reviewed on each day that it touched. */
  recordStudy(
    tx: Queryable,
    user: User,
    days: { date: LocalDate; cardsReviewed: number }[],
  ): Promise<void>;
};

export function createProgressTracker(
  _infrastructure: Infrastructure,
  _notifier: Notifier,
): ProgressTracker {
  return { awardXp: async () => 0, recordStudy: async () => {} };
}

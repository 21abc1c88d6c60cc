import {
  ACHIEVEMENT_KEYS,
  achievementProgress,
  ACHIEVEMENTS,
  earnedAchievements,
  type Achievement,
  type AchievementKey,
  type User,
} from '@wordwren/core';

import type { Queryable } from '../database/pool';
import { measureFeats } from './feats';

/** Returns those that the user has just earned for the first time. */
export async function unlockAchievements(
  tx: Queryable,
  user: User,
  now: Date,
): Promise<AchievementKey[]> {
  const earned = earnedAchievements(await measureFeats(tx, user, now));
  const { rows } = await tx.query<{ key: AchievementKey }>(
    `INSERT INTO achievements (user_id, key, unlocked_at) SELECT $1, unnest($2::text[]), $3
     ON CONFLICT DO NOTHING RETURNING key`,
    [user.id, earned, now],
  );
  return rows.map(({ key }) => key);
}

/** An unlocked achievement stays complete, even once its cards or reviews are gone. */
export async function listAchievements(
  db: Queryable,
  user: User,
  now: Date,
): Promise<Achievement[]> {
  const feats = await measureFeats(db, user, now);
  const { rows } = await db.query<{ key: AchievementKey; unlockedAt: Date }>(
    'SELECT key, unlocked_at AS "unlockedAt" FROM achievements WHERE user_id = $1',
    [user.id],
  );
  return ACHIEVEMENT_KEYS.map((key) => {
    const { threshold } = ACHIEVEMENTS[key];
    const unlockedAt = rows.find((row) => row.key === key)?.unlockedAt.toISOString() ?? null;
    const progress = unlockedAt ? threshold : achievementProgress(key, feats);
    return { key, threshold, progress, unlockedAt };
  });
}

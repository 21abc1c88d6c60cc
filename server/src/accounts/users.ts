import type { Profile, User } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';
import { ApiError } from '../http/api-error';

export const PROFILE_COLUMNS: Record<keyof Profile, string> = {
  nativeLang: 'native_lang',
  targetLang: 'target_lang',
  level: 'level',
  dailyGoalXp: 'daily_goal_xp',
  timezone: 'timezone',
  notifyStreak: 'notify_streak',
  notifyWordOfDay: 'notify_word_of_day',
  notifyAchievements: 'notify_achievements',
  notifyLeagues: 'notify_leagues',
  notifyFavoriteDecks: 'notify_favorite_decks',
  reminderTime: 'reminder_time',
};

const PROFILE_FIELDS = Object.keys(PROFILE_COLUMNS) as (keyof Profile)[];

/** Selects a `UserRow`. */
export const USER_COLUMNS = `users.id, users.email, users.pro_until AS "proUntil", users.created_at AS "createdAt",
  ${PROFILE_FIELDS.map((field) => `users.${PROFILE_COLUMNS[field]} AS "${field}"`).join(', ')}`;

export type UserRow = Omit<User, 'isPro' | 'createdAt'> & {
  proUntil: Date | null;
  createdAt: Date;
};

export function toUser({ proUntil, createdAt, ...fields }: UserRow, now: Date): User {
  return {
    ...fields,
    isPro: proUntil !== null && proUntil > now,
    createdAt: createdAt.toISOString(),
  };
}

type NewUser = { email: string | null; passwordHash: string | null; profile: Profile };

export async function insertUser(
  db: Queryable,
  { email, passwordHash, profile }: NewUser,
  now: Date,
): Promise<User> {
  const values = [email, passwordHash, now, ...PROFILE_FIELDS.map((field) => profile[field])];
  const row = await queryOne<UserRow>(
    db,
    `INSERT INTO users (email, password_hash, created_at, ${Object.values(PROFILE_COLUMNS).join(', ')})
     VALUES (${values.map((_, index) => `$${index + 1}`).join(', ')})
     RETURNING ${USER_COLUMNS}`,
    values,
  );
  return toUser(row, now);
}

/** Makes the transactions that change a user's cards or XP take turns. */
export async function lockUser(tx: Queryable, userId: string, now: Date): Promise<User> {
  const { rows } = await tx.query<UserRow>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (!rows[0]) throw new ApiError('unauthenticated', 'This account has been deleted.');
  return toUser(rows[0], now);
}

/** Every table with a user's rows cascades from `users`. */
export async function deleteUser(db: Queryable, userId: string): Promise<void> {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}

import { tz } from '@date-fns/tz';
import { addLocalDays, FREE_MESSAGES_PER_DAY, type LocalDate, type User } from '@wordwren/core';
import { addMilliseconds, parseISO } from 'date-fns';

import { localDateIn } from '../clock';
import { inTransaction, queryOne, type Queryable } from '../database/pool';
import { ApiError } from '../http/api-error';
import type { Infrastructure } from '../infrastructure';
import { PRACTICE_TIMEOUT_MS } from '../practice/ask-for-learner';

/** If the server dies while a message waits, its place comes back after this long. */
const WAITING_HOLD_MS = 2 * PRACTICE_TIMEOUT_MS;

type TutorDay = { date: LocalDate; endsAt: Date };

/** One message's place in the day's allowance. */
type Reservation = { spend(tx: Queryable): Promise<unknown>; release(): Promise<unknown> };

function dayIn(timezone: string, date: LocalDate): TutorDay {
  return { date, endsAt: new Date(parseISO(addLocalDays(date, 1), { in: tz(timezone) })) };
}

/**
 * Also locks the day, so that a user's reservations are made one at a time.
 * A day runs to the midnight that it began with and no date comes twice, whatever the time zone does.
 */
async function enterDay(tx: Queryable, user: User, now: Date): Promise<TutorDay> {
  const today = dayIn(user.timezone, localDateIn(user.timezone, now));
  const latest = await queryOne<TutorDay>(
    tx,
    `INSERT INTO tutor_days (user_id, date, ends_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET date = tutor_days.date
     RETURNING date, ends_at AS "endsAt"`,
    [user.id, today.date, today.endsAt],
  );
  if (latest.endsAt > now) return latest;

  const next =
    today.date > latest.date ? today : dayIn(user.timezone, addLocalDays(latest.date, 1));
  await tx.query('UPDATE tutor_days SET date = $2, ends_at = $3 WHERE user_id = $1', [
    user.id,
    next.date,
    next.endsAt,
  ]);
  return next;
}

async function heldTurnIds(db: Queryable, userId: string, now: Date): Promise<Set<string>> {
  const { rows } = await db.query<{ turnId: string }>(
    'SELECT turn_id AS "turnId" FROM tutor_reservations WHERE user_id = $1 AND held_until > $2',
    [userId, now],
  );
  return new Set(rows.map(({ turnId }) => turnId));
}

export async function freeMessagesLeft(
  { db, clock }: Infrastructure,
  userId: string,
): Promise<number> {
  const held = await heldTurnIds(db, userId, clock.now());
  return Math.max(0, FREE_MESSAGES_PER_DAY - held.size);
}

/** Tries of the same turn share one place, which is held for as long as any of them needs it. */
export function reserveFreeMessage(
  { db, clock }: Infrastructure,
  user: User,
  turnId: string,
): Promise<Reservation> {
  const now = clock.now();
  return inTransaction(db, async (tx) => {
    const { endsAt } = await enterDay(tx, user, now);
    await tx.query('DELETE FROM tutor_reservations WHERE user_id = $1 AND held_until <= $2', [
      user.id,
      now,
    ]);
    const { id } = await queryOne<{ id: string }>(
      tx,
      'INSERT INTO tutor_reservations (user_id, turn_id, held_until) VALUES ($1, $2, $3) RETURNING id',
      [user.id, turnId, addMilliseconds(now, WAITING_HOLD_MS)],
    );
    const held = await heldTurnIds(tx, user.id, now);
    if (held.size > FREE_MESSAGES_PER_DAY) {
      throw new ApiError(
        'quota_exceeded',
        `Today's ${FREE_MESSAGES_PER_DAY} free messages are used.`,
      );
    }
    return {
      spend: (saving) =>
        saving.query('UPDATE tutor_reservations SET held_until = $2 WHERE id = $1', [id, endsAt]),
      release: () => db.query('DELETE FROM tutor_reservations WHERE id = $1', [id]),
    };
  });
}

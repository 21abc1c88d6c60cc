import { profileSchema, type Profile } from '@wordwren/core';

import type { Database, Turn } from './database';
import { nextStamp, queueChanges } from './outbox';
import { putRows, queryOne } from './statements';

export function putProfile(turn: Turn, fields: Partial<Profile>, stamp: number): Promise<void> {
  const rows = Object.entries(fields).map(([id, value]) => ({
    id,
    json: JSON.stringify(value),
    stamp,
  }));
  return putRows(turn, 'profileFields', rows);
}

export function updateProfile(db: Database, changed: Partial<Profile>): Promise<void> {
  return db.write(async (turn) => {
    const fields = profileSchema.partial().parse(changed);
    const { newest } = await queryOne<{ newest: number }>(
      turn,
      'SELECT coalesce(max(stamp), 0) AS newest FROM profileFields',
    );
    const stamp = await nextStamp(turn, newest);
    await putProfile(turn, fields, stamp);
    await queueChanges(turn, [{ kind: 'profile.set', fields, stamp }]);
  });
}

/** Before the first sync, this holds only the fields that were changed on this device. */
export async function readProfile(db: Database): Promise<Partial<Profile>> {
  const rows = await db.read((turn) =>
    turn.query<{ id: string; json: string }>('SELECT id, json FROM profileFields'),
  );
  return Object.fromEntries(rows.map(({ id, json }) => [id, JSON.parse(json)]));
}

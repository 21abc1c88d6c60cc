import type { Profile } from '@wordwren/core';

import { PROFILE_COLUMNS } from '../accounts/users';
import { queryOwned, type Owner } from './tables';

export type SyncState = {
  lastSeq: number;
  /** No stored stamp is above this. */
  stampCap: number;
  profileStamps: Partial<Record<keyof Profile, number>>;
};

export async function readSyncState(owner: Owner): Promise<SyncState> {
  const [state] = await queryOwned<SyncState>(
    owner,
    `SELECT last_seq AS "lastSeq", stamp_cap AS "stampCap", profile_stamps AS "profileStamps"
     FROM sync_states WHERE user_id = $1`,
  );
  return state ?? { lastSeq: 0, stampCap: 0, profileStamps: {} };
}

export async function writeSyncState(owner: Owner, state: SyncState): Promise<void> {
  await queryOwned(
    owner,
    `INSERT INTO sync_states (user_id, last_seq, stamp_cap, profile_stamps) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET last_seq = $2, stamp_cap = $3, profile_stamps = $4`,
    [state.lastSeq, state.stampCap, state.profileStamps],
  );
}

export async function writeProfile(owner: Owner, changed: Partial<Profile>): Promise<void> {
  const fields = Object.keys(changed) as (keyof Profile)[];
  if (fields.length === 0) return;
  const assignments = fields.map((field, index) => `${PROFILE_COLUMNS[field]} = $${index + 2}`);
  await queryOwned(
    owner,
    `UPDATE users SET ${assignments.join()} WHERE id = $1`,
    Object.values(changed),
  );
}

import type { Profile } from '@wordwren/core';

import { capStamp, type Batch } from '../batch';
import type { ChangeOf } from '../records';

export function setProfile(batch: Batch, change: ChangeOf<'profile.set'>): void {
  const stamp = capStamp(batch, change.stamp);
  for (const field of Object.keys(change.fields) as (keyof Profile)[]) {
    if (stamp < (batch.profileStamps[field] ?? 0)) continue;
    batch.changedProfile = { ...batch.changedProfile, [field]: change.fields[field] };
    batch.profileStamps[field] = stamp;
  }
}

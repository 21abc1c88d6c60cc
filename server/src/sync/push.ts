import { changeSchema, type Change, type SyncReply } from '@wordwren/core';

import { idsNamedBy, loadBatch, UnknownRow, type Batch, type RowIds } from './batch';
import { mergeChange } from './merge/merge-change';
import { rescheduleCards } from './schedules';
import { readSyncState, writeProfile, writeSyncState, type SyncState } from './sync-state';
import { queryOwned, writeRecords, type Owner, type TableKey } from './tables';

type Refusals = SyncReply['refused'];
type SentChange = Change & { id: string };
type Pushed = { batch: Batch; state: SyncState; namedIds: RowIds; refused: Refusals };

function checkChanges(sent: { id: string }[]): { changes: SentChange[]; malformed: Refusals } {
  const changes: SentChange[] = [];
  const malformed: Refusals = [];
  for (const { id, ...fields } of sent) {
    const result = changeSchema.safeParse(fields);
    if (result.success) {
      changes.push({ ...result.data, id });
    } else {
      const faults = result.error.issues.map(
        ({ path, message }) => `${path.join('.')}: ${message}`,
      );
      malformed.push({ id, reason: faults.join('; ') });
    }
  }
  return { changes, malformed };
}

async function findApplied(owner: Owner, changes: SentChange[]): Promise<Set<string>> {
  if (changes.length === 0) return new Set();
  const rows = await queryOwned<{ id: string }>(
    owner,
    'SELECT id FROM applied_changes WHERE user_id = $1 AND id = ANY($2)',
    [changes.map(({ id }) => id)],
  );
  return new Set(rows.map(({ id }) => id));
}

function mergeEachOnce(batch: Batch, changes: SentChange[], applied: Set<string>) {
  const mergedIds = new Set<string>();
  const unknown: Refusals = [];
  for (const change of changes) {
    if (applied.has(change.id) || mergedIds.has(change.id)) continue;
    try {
      mergeChange(batch, change);
      mergedIds.add(change.id);
    } catch (error) {
      if (!(error instanceof UnknownRow)) throw error;
      unknown.push({ id: change.id, reason: error.message });
    }
  }
  return { mergedIds: [...mergedIds], unknown };
}

async function storeBatch(owner: Owner, batch: Batch, { lastSeq }: SyncState): Promise<SyncState> {
  const state = { lastSeq, stampCap: batch.stampCap, profileStamps: batch.profileStamps };

  async function store(key: TableKey): Promise<void> {
    const records = batch[key].changed();
    await writeRecords(owner, key, records, state.lastSeq);
    state.lastSeq += records.length;
  }

  await store('decks');
  await store('logs');
  await rescheduleCards(owner, batch);
  await store('cards');
  await store('history');
  await writeProfile(owner, batch.changedProfile);
  await writeSyncState(owner, state);
  return state;
}

/** Applies each change once, in order, and refuses a bad one without blocking the rest. */
export async function pushChanges(
  owner: Owner,
  sent: { id: string }[],
  now: Date,
): Promise<Pushed> {
  const { changes, malformed } = checkChanges(sent);
  const namedIds = idsNamedBy(changes);
  const before = await readSyncState(owner);
  const batch = await loadBatch(owner, namedIds, before, now);

  const { mergedIds, unknown } = mergeEachOnce(batch, changes, await findApplied(owner, changes));
  const pushed = { batch, namedIds, refused: [...malformed, ...unknown] };
  if (mergedIds.length === 0) return { ...pushed, state: before };

  await queryOwned(owner, 'INSERT INTO applied_changes SELECT $1, unnest($2::uuid[])', [mergedIds]);
  return { ...pushed, state: await storeBatch(owner, batch, before) };
}

import { capStamp, type Batch } from '../batch';
import type { ChangeOf } from '../records';

export function saveEntry(batch: Batch, { entryId, entry }: ChangeOf<'history.save'>): void {
  const stored = batch.history.find(entryId);
  const stamp = capStamp(batch, entry.stamp);
  if (stored && (stored.isDeleted || stamp < stored.stamp)) return;
  batch.history.put({ ...entry, id: entryId, stamp, isDeleted: false });
}

export function deleteEntry(batch: Batch, { entryId }: ChangeOf<'history.delete'>): void {
  const entry = batch.history.get(entryId);
  batch.history.put({ ...entry, sourceText: null, translatedText: null, isDeleted: true });
}

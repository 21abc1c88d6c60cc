import { capStamp, UnknownRow, type Batch } from '../batch';
import type { ChangeOf } from '../records';

export function addLog(batch: Batch, change: ChangeOf<'log.add'>): void {
  if (batch.logs.find(change.logId)) return;
  const { intervalDays, scheduleStamp, ...schedule } = change.result;
  batch.logs.put({
    id: change.logId,
    cardId: batch.cards.get(change.cardId).id,
    grade: change.grade,
    reviewedAt: change.reviewedAt,
    reviewDate: change.reviewDate,
    prevInterval: change.prevInterval,
    newInterval: intervalDays,
    ...schedule,
    scheduleStamp: capStamp(batch, scheduleStamp),
    isUndone: false,
  });
}

export function undoLog(batch: Batch, { logId, cardId }: ChangeOf<'log.undo'>): void {
  const log = batch.logs.get(logId);
  if (log.cardId !== cardId) throw new UnknownRow(`${logId} is not a log of this card`);
  batch.logs.put({ ...log, isUndone: true });
}

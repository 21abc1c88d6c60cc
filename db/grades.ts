import {
  dueAfter,
  nextSchedule,
  reviewStateSchema,
  type Card,
  type Grade,
  type ReviewLog,
} from '@wordwren/core';

import { selectCard, updateCard } from './card-rows';
import type { Database } from './database';
import { nextStamp, queueChanges } from './outbox';
import { deleteLogs, putLogs } from './review-logs';

export type Grading = { log: ReviewLog; before: Card; after: Card };

/**
 * Grades the card as the user saw it. If it has since been graded or deleted, as on a double tap,
 * nothing is written and the result is null.
 */
export function gradeCard(db: Database, shown: Card, grade: Grade): Promise<Grading | null> {
  return db.write(async (turn) => {
    const before = await selectCard(turn, shown.id);
    if (before?.scheduleStamp !== shown.scheduleStamp) return null;

    const schedule = nextSchedule(before, grade);
    const result = reviewStateSchema.parse({
      ...schedule,
      ...dueAfter(turn.now, schedule.intervalDays),
      scheduleStamp: await nextStamp(turn, before.scheduleStamp),
    });
    const review = {
      cardId: before.id,
      grade,
      reviewedAt: turn.now.toISOString(),
      reviewDate: turn.today,
      prevInterval: before.intervalDays,
    };
    const log = { id: turn.newId(), ...review, newInterval: result.intervalDays };

    await putLogs(turn, [log]);
    await queueChanges(turn, [{ kind: 'log.add', logId: log.id, ...review, result }]);
    return { log, before, after: await updateCard(turn, before, result) };
  });
}

export function undoGrade(db: Database, { log, before, after }: Grading): Promise<void> {
  return db.write(async (turn) => {
    await deleteLogs(turn, [log]);
    await queueChanges(turn, [{ kind: 'log.undo', logId: log.id, cardId: log.cardId }]);

    // A grade from another device may have taken over the schedule since.
    const card = await selectCard(turn, log.cardId);
    if (card?.dueAt === after.dueAt) await updateCard(turn, card, reviewStateSchema.parse(before));
  });
}

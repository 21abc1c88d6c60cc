import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { momentSchema } from '../fields';
import { localDateSchema, toLocalDate } from '../local-date';

export const NEW_CARDS_PER_DAY = 20;

export const dueSchema = z.object({
  dueAt: momentSchema,
  /** The card is due from the start of this day, wherever the user then is. */
  dueDate: localDateSchema,
});
type Due = z.infer<typeof dueSchema>;

/** The same wall time, that many calendar days on. */
export function dueAfter(moment: Date, days: number): Due {
  const due = addDays(moment, days);
  return { dueAt: new Date(due).toISOString(), dueDate: toLocalDate(due) };
}

export type DueCounts = {
  /** What a review will serve. */
  dueCount: number;
  /** New cards that the daily limit holds back. */
  newWaiting: number;
};

export function applyNewCardLimit(
  { repeats, newCards }: { repeats: number; newCards: number },
  newGradedToday: number,
): DueCounts {
  const served = Math.min(newCards, Math.max(NEW_CARDS_PER_DAY - newGradedToday, 0));
  return { dueCount: repeats + served, newWaiting: newCards - served };
}

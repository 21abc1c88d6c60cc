import { z } from 'zod';

import { idSchema, momentSchema } from '../fields';
import { localDateSchema } from '../local-date';
import { GRADES, scheduleSchema } from './schedule';

export const reviewLogSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  grade: z.enum(GRADES),
  reviewedAt: momentSchema,
  /** The day on the grading device's calendar. It is never worked out again. */
  reviewDate: localDateSchema,
  /** 0 for a card's first grading. */
  prevInterval: scheduleSchema.shape.intervalDays,
  newInterval: scheduleSchema.shape.intervalDays,
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;

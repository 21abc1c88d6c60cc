import { TZDate } from '@date-fns/tz';
import { toLocalDate, type LocalDate } from '@wordwren/core';

export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

export function localDateIn(timezone: string, moment: Date): LocalDate {
  return toLocalDate(new TZDate(moment, timezone));
}

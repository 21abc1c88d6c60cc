import { TZDate } from '@date-fns/tz';
import { toLocalDate, type LocalDate } from '@wordwren/core';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

export const MORNING_HOUR = 9;
const NIGHT_HOUR = 21;

export type WallClock = { timezone: string; date: LocalDate; time: string; midnight: Date };

export function wallClockIn(timezone: string, moment: Date): WallClock {
  const local = new TZDate(moment, timezone);
  return {
    timezone,
    date: toLocalDate(local),
    time: lightFormat(local, 'HH:mm:ss'),
    midnight: new Date(startOfDay(addDays(local, 1))),
  };
}

/** The moment itself by day, and the next morning by night. */
export function nextDaytime(timezone: string, moment: Date): Date {
  const local = new TZDate(moment, timezone);
  const hour = local.getHours();
  if (hour >= MORNING_HOUR && hour < NIGHT_HOUR) return moment;
  const day = hour < MORNING_HOUR ? local : addDays(local, 1);
  return new Date(setHours(startOfDay(day), MORNING_HOUR));
}

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A day on someone's own calendar, as `YYYY-MM-DD`. These sort as text. */
export type LocalDate = string;

export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900', 'is too far in the past');

/** The day in the moment's own zone: the device's for a `Date`, the named one for a `TZDate`. */
export function toLocalDate(moment: Date): LocalDate {
  return formatISO(moment, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), days));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

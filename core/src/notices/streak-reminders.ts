import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../languages';
import { addLocalDays, toLocalDate } from '../local-date';
import type { NoticeWording } from './messages';

// iOS keeps at most 64 scheduled notifications for an app.
const DAYS_PLANNED = 30;

/** The same words, whether the server sends the reminder or the device does. */
export function streakReminderWording(nativeLang: Language): NoticeWording {
  return nativeLang === 'es'
    ? { title: 'Hora de practicar', body: 'Repasa una tarjeta y hoy contará para tu racha.' }
    : { title: 'Time to practise', body: 'Review one card and today counts towards your streak.' };
}

/** When a device that reminds itself will do so, on its own calendar. */
export function comingReminders(now: Date, reminderTime: string, isTodayDone: boolean): Date[] {
  const today = toLocalDate(now);
  return Array.from({ length: DAYS_PLANNED }, (_, day) => addLocalDays(today, day))
    .filter((date) => date !== today || !isTodayDone)
    .map((date) => parseISO(`${date}T${reminderTime}`))
    .filter((moment) => moment > now);
}

import { comingReminders, streakReminderWording, type Profile } from '@wordwren/core';
import { isSameDay } from 'date-fns/isSameDay';

import { whenLoaded } from '@/stores/device-storage';
import { useReminderStore } from '@/stores/reminder-store';

import type { DeviceNotifications } from './device-notifications';

export type ReminderPlan = Pick<Profile, 'reminderTime' | 'nativeLang'> & {
  isOn: boolean;
  hasXpToday: boolean;
};

/** Schedules the device's own streak reminders. A day that has had one gets no other. */
export async function planOwnReminders(
  notifications: DeviceNotifications,
  { isOn, hasXpToday, reminderTime, nativeLang }: ReminderPlan,
  now: Date,
): Promise<void> {
  await whenLoaded(useReminderStore);
  const { scheduled } = useReminderStore.getState();
  const shownToday = scheduled.filter((time) => time <= now.getTime() && isSameDay(time, now));
  const isTodayDone = hasXpToday || shownToday.length > 0;
  const coming = isOn ? comingReminders(now, reminderTime, isTodayDone) : [];

  useReminderStore.setState({ scheduled: [...shownToday, ...coming.map(Number)] });
  await notifications.setReminders(coming, {
    ...streakReminderWording(nativeLang),
    subject: { kind: 'streak' },
  });
}

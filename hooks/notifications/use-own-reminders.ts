import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProgress } from '@/hooks/progress/use-progress';
import { useHasAccount } from '@/hooks/use-has-account';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { planOwnReminders, type ReminderPlan } from '@/services/notifications/own-reminders';

/** Keeps the device's own streak reminders scheduled while it needs them, and cancelled otherwise. */
export function useOwnReminders(isNeeded: boolean): void {
  const { notifications } = useServices();
  const { notifyStreak, reminderTime, nativeLang, timezone } = useProfile();
  const isOn = useHasAccount() && isNeeded && notifyStreak;
  const today = useToday();
  const progress = useProgress();
  const hasXpToday = progress && progress.todayXp > 0;

  const { mutate: plan } = useMutation({
    mutationFn: (wanted: ReminderPlan) => planOwnReminders(notifications, wanted, new Date()),
  });

  useEffect(() => {
    if (hasXpToday !== undefined) plan({ isOn, hasXpToday, reminderTime, nativeLang });
  }, [plan, isOn, hasXpToday, reminderTime, nativeLang, today, timezone]);
}

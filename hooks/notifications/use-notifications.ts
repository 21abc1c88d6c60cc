import { useNoticeTaps } from './use-notice-taps';
import { useNotificationPermission } from './use-notification-permission';
import { useOwnReminders } from './use-own-reminders';
import { usePushRegistration } from './use-push-registration';

export function useNotifications(): void {
  const isAllowed = useNotificationPermission().status === 'granted';
  const isPushedTo = usePushRegistration(isAllowed);
  useOwnReminders(isAllowed && !isPushedTo);
  useNoticeTaps();
}

import { useQuery } from '@tanstack/react-query';

import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import type { NotificationPermission } from '@/services/notifications/device-notifications';
import { useSettingsStore } from '@/stores/settings-store';

type Permission = { status?: NotificationPermission; ask(): void; openSettings(): void };

/** It is read again after onboarding, which asks for it, and on each return to the app. */
export function useNotificationPermission(): Permission {
  const { notifications, openSettings } = useServices();
  const hasOnboarded = useSettingsStore((settings) => settings.hasOnboarded);
  const { data: status, refetch } = useQuery({
    queryKey: ['notification-permission', hasOnboarded],
    queryFn: () => notifications.readPermission(),
  });
  const asking = useAction(() => notifications.requestPermission(), { onSuccess: () => refetch() });
  return { status, ask: asking.run, openSettings };
}

import { Linking } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';

type NotificationPermission = { ask(): void; isRefused: boolean; openSettings(): void };

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const asking = useAction(() => notifications.requestPermission());
  const opening = useAction(() => Linking.openSettings(), { onSuccess: asking.reset });
  return { ask: asking.run, isRefused: asking.result === false, openSettings: opening.run };
}

import type { DeviceNotifications } from '@/services/notifications/device-notifications';

export function createDevNotifications(_apiUrl: string): DeviceNotifications {
  return { requestPermission: async () => false, clearReminders: async () => {} };
}

import { expect, test, vi } from 'vitest';

import { deviceNotifications } from './device-notifications';

const system = vi.hoisted(() => ({ permission: {}, scheduled: [], lastTap: null, listener: null }));

vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  async dismissAllNotificationsAsync() {},
  getPermissionsAsync: async () => system.permission,
  scheduleNotificationAsync: async ({ trigger }) => system.scheduled.push(trigger.date),
  cancelAllScheduledNotificationsAsync: async () => (system.scheduled = []),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => (system.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    system.listener = listener;
    return { remove: () => (system.listener = null) };
  },
}));

const MESSAGE = { title: 'Title', body: 'Body', subject: { kind: 'streak' } };
const evenings = (hour) => [10, 11, 12, 13].map((day) => new Date(2027, 5, day, hour));

function tap(data) {
  system.lastTap = { notification: { request: { content: { data } } } };
  system.listener?.(system.lastTap);
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %o is %s', async (permission, status) => {
  system.permission = permission;
  expect(await deviceNotifications.readPermission()).toBe(status);
});

test('of changes to the reminders that overlap, the last holds', async () => {
  void deviceNotifications.setReminders(evenings(19), MESSAGE);
  await deviceNotifications.setReminders(evenings(21), MESSAGE);
  expect(system.scheduled).toEqual(evenings(21));

  const setting = deviceNotifications.setReminders(evenings(19), MESSAGE);
  await Promise.all([setting, deviceNotifications.clearReminders()]);
  expect(system.scheduled).toEqual([]);
});

test('each tap is reported once, even the one that started the app', () => {
  const listener = vi.fn();
  tap({ kind: 'league' });
  const stop = deviceNotifications.onTap(listener);
  tap({ kind: 'streak' });
  stop();
  deviceNotifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[{ kind: 'league' }], [{ kind: 'streak' }]]);
});

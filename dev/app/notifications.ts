import { focusManager } from '@tanstack/react-query';
import type { NoticeMessage } from '@wordwren/core';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type {
  DeviceNotifications,
  NotificationPermission,
} from '@/services/notifications/device-notifications';
import { deviceStorage, whenLoaded } from '@/stores/device-storage';

import { useBanner } from './notice-banner';

const CHECK_EVERY_MS = 1000;

/** What a phone's system would remember. */
type System = {
  permission: NotificationPermission;
  token: string | null;
  reminders: { time: number; message: NoticeMessage }[];
};

const useSystem = create<System>()(
  persist((): System => ({ permission: 'askable', token: null, reminders: [] }), {
    name: 'dev-notifications',
    storage: deviceStorage(),
  }),
);

function takeDueReminder(): NoticeMessage | null {
  const { reminders } = useSystem.getState();
  const now = Date.now();
  const due = reminders.find(({ time }) => time <= now);
  if (!due) return null;
  useSystem.setState({ reminders: reminders.filter(({ time }) => time > now) });
  return due.message;
}

async function takePush(apiUrl: string): Promise<NoticeMessage | null> {
  const { token } = useSystem.getState();
  if (!token) return null;
  return axios.post<NoticeMessage | null>(`${apiUrl}/dev/push/${token}/next`).then(
    ({ data }) => data,
    () => null,
  );
}

async function showNextNotice(apiUrl: string): Promise<void> {
  if (useBanner.getState().message || !focusManager.isFocused()) return;
  const message = takeDueReminder() ?? (await takePush(apiUrl));
  if (message) useBanner.setState({ message });
}

/** Serves the browser and Expo Go alike, since neither can take our pushes. */
export function createDevNotifications(apiUrl: string): DeviceNotifications {
  setInterval(() => void showNextNotice(apiUrl), CHECK_EVERY_MS);

  return {
    readPermission: () => whenLoaded(useSystem).then(() => useSystem.getState().permission),
    async requestPermission() {
      if (useSystem.getState().permission === 'denied') return false;
      useSystem.setState({ permission: 'granted' });
      return true;
    },
    async getPushAddress() {
      const token = useSystem.getState().token ?? randomUUID();
      useSystem.setState({ token });
      return { platform: 'android', token };
    },
    async setReminders(moments, message) {
      // A phone would have delivered these by now, so a new plan cannot take them back.
      const due = useSystem.getState().reminders.filter(({ time }) => time <= Date.now());
      const coming = moments.map((moment) => ({ time: moment.getTime(), message }));
      useSystem.setState({ reminders: [...due, ...coming] });
    },
    async clearReminders() {
      useSystem.setState({ token: null, reminders: [] });
      useBanner.setState({ message: null });
    },
    onTap(listener) {
      useBanner.setState({ onTap: listener });
      // An address such as /?kind=league starts the app as a tap on that notice would.
      const query = globalThis.location?.search;
      if (query) listener(Object.fromEntries(new URLSearchParams(query)));
      return () => useBanner.setState({ onTap: null });
    },
  };
}

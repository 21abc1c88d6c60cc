import { ANDROID_CHANNEL_ID, type NoticeMessage, type PushAddress } from '@wordwren/core';
import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';

/** Once it is `denied`, only the system's settings can change it. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export type DeviceNotifications = {
  readPermission(): Promise<NotificationPermission>;
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Rejects if Apple or Google gives no token. */
  getPushAddress(): Promise<PushAddress>;
  /** Replaces whatever was scheduled. */
  setReminders(moments: Date[], message: NoticeMessage): Promise<void>;
  /** Also takes away the notifications that are showing. */
  clearReminders(): Promise<void>;
  /** Reports each tap once, even the one that started the app. Returns the function that stops. */
  onTap(listener: (subject: unknown) => void): () => void;
};

const oneChange = new Mutex();

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Wordwren',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function schedule(date: Date, { title, body, subject }: NoticeMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: subject, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export const deviceNotifications: DeviceNotifications = {
  async readPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getPushAddress() {
    await createChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type === 'ios' ? 'ios' : 'android', token: data };
  },

  setReminders: (moments, message) =>
    oneChange.runExclusive(async () => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const moment of moments) await schedule(moment, message);
    }),

  clearReminders: () =>
    oneChange.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onTap(listener) {
    function report({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const earlierTap = Notifications.getLastNotificationResponse();
    if (earlierTap) report(earlierTap);
    return () => subscription.remove();
  },
};

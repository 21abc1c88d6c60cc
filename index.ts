import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';

import { createApp } from '@/app/create-app';
import { platformSignIn } from '@/services/account/platform-sign-in';
import { audioFiles } from '@/services/audio/audio-files';
import { databaseFiles } from '@/services/library/database-files';
import { mediaFiles } from '@/services/media-files';
import { deviceNotifications } from '@/services/notifications/device-notifications';
import { secrets } from '@/services/secrets';

registerRootComponent(
  createApp({
    // app.config.ts refuses a build without it.
    apiUrl: process.env.EXPO_PUBLIC_API_URL as string,
    secrets,
    databaseFiles,
    audioFiles,
    mediaFiles,
    notifications: deviceNotifications,
    platformSignIn,
    openSettings: () => void Linking.openSettings(),
    billing: null,
    AdSlot: null,
  }),
);

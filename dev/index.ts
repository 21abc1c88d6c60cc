import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/create-app';
import { audioFiles } from '@/services/audio/audio-files';
import { databaseFiles } from '@/services/library/database-files';
import { mediaFiles } from '@/services/media-files';
import { secrets } from '@/services/secrets';

import { SampleBanner } from './app/ad-banner';
import { devApiUrl } from './app/api-url';
import { browserAudioFiles } from './app/audio-files';
import { localBilling } from './app/billing';
import { browserMediaFiles } from './app/media-files';
import { createDevNotifications } from './app/notifications';
import { createDevPlatformSignIn } from './app/platform-sign-in';
import { browserSecrets } from './app/secrets';

const apiUrl = devApiUrl();

const storage =
  Platform.OS === 'web'
    ? { secrets: browserSecrets, audioFiles: browserAudioFiles, mediaFiles: browserMediaFiles }
    : { secrets, audioFiles, mediaFiles };

registerRootComponent(
  createApp({
    ...storage,
    apiUrl,
    databaseFiles,
    notifications: createDevNotifications(apiUrl),
    platformSignIn: createDevPlatformSignIn(apiUrl),
    billing: localBilling,
    AdSlot: SampleBanner,
  }),
);

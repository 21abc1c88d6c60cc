import { registerRootComponent } from 'expo';
import { Linking, Platform } from 'react-native';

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
import { withNoticeBanner } from './app/notice-banner';
import { createDevNotifications } from './app/notifications';
import { devPlatformSignIn } from './app/platform-sign-in';
import { browserSecrets } from './app/secrets';
import { explainBrowserSettings } from './app/settings';

const apiUrl = devApiUrl();

const system =
  Platform.OS === 'web'
    ? {
        secrets: browserSecrets,
        audioFiles: browserAudioFiles,
        mediaFiles: browserMediaFiles,
        openSettings: explainBrowserSettings,
      }
    : { secrets, audioFiles, mediaFiles, openSettings: () => void Linking.openSettings() };

const App = createApp({
  ...system,
  apiUrl,
  databaseFiles,
  notifications: createDevNotifications(apiUrl),
  platformSignIn: devPlatformSignIn,
  billing: localBilling,
  AdSlot: SampleBanner,
});

registerRootComponent(withNoticeBanner(App));

import type { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@/stores/session-store';

import { createAccount, type Account } from './account/account';
import type { PlatformSignIn } from './account/platform-sign-in';
import type { Api } from './api/api';
import { createHttpApi } from './api/http-api';
import { createAudio, type Audio } from './audio/audio';
import type { AudioFiles } from './audio/audio-files';
import type { DatabaseFiles } from './library/database-files';
import { createLibrary, type Library } from './library/library';
import type { MediaFiles } from './media-files';
import type { DeviceNotifications } from './notifications/device-notifications';
import type { AdSlot } from './pro/ad-slot';
import type { Billing } from './pro/billing';
import { createQueryClient } from './query-client';
import type { Secrets } from './secrets';
import { createSync, type Sync } from './sync/sync';

/** Everything that differs between a phone, a browser and a test. */
export type DeviceServices = {
  apiUrl: string;
  secrets: Secrets;
  databaseFiles: DatabaseFiles;
  audioFiles: AudioFiles;
  mediaFiles: MediaFiles;
  notifications: DeviceNotifications;
  platformSignIn: PlatformSignIn;
  openSettings: () => void;
  billing: Billing | null;
  AdSlot: AdSlot | null;
};

export type Services = DeviceServices & {
  api: Api;
  queryClient: QueryClient;
  library: Library;
  sync: Sync;
  audio: Audio;
  account: Account;
};

export function createServices(device: DeviceServices): Services {
  const api = createHttpApi({
    baseUrl: device.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onTokenRefused: (token) => void account.expire(token),
  });
  const base = { ...device, api, queryClient: createQueryClient() };
  const library = createLibrary(base);
  const sync = createSync({ ...base, library });
  const audio = createAudio(base);
  const account: Account = createAccount({ ...base, library, sync, audio });
  return { ...base, library, sync, audio, account };
}

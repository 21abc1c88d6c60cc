import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Secrets } from '@/services/secrets';

/** A browser has no keychain. */
export const browserSecrets: Secrets = {
  get: (name) => AsyncStorage.getItem(name),
  set: (name, value) => AsyncStorage.setItem(name, value),
  remove: (name) => AsyncStorage.removeItem(name),
};

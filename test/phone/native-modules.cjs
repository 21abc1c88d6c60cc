/* global jest */
// What a phone's native modules would answer. Everything above them is the shipped code.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { execute, query, close } =
      await require('../support/test-database').openMemoryConnection();
    return { execAsync: execute, getAllAsync: query, closeAsync: close };
  },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (_, text) => hash('sha256', text),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
  useCalendars: () => [{ timeZone: 'UTC' }],
}));

jest.mock('expo-notifications', () => {
  const permission = { granted: false, canAskAgain: true };
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => Object.assign(permission, { granted: true }),
    getDevicePushTokenAsync: async () => ({ type: process.env.EXPO_OS, data: 'ab'.repeat(32) }),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
  };
});

jest.mock('expo-audio', () => {
  const methods = [
    'addListener',
    'removeAllListeners',
    'setPlaybackRate',
    'play',
    'pause',
    'remove',
    'release',
  ];
  return {
    RecordingPresets: {},
    useAudioRecorder: () => ({}),
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: jest.fn(() => ({
      isLoaded: true,
      ...Object.fromEntries(methods.map((name) => [name, jest.fn()])),
    })),
  };
});

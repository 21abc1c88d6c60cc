import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the machine that serves the app. Browser tests serve both on one port. */
export function devApiUrl(): string {
  const app = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${app.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? app.port}`;
}

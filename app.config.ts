import type { ConfigContext } from 'expo/config';

/** The address is built into the app, so a build with a wrong one must not start. */
export default function configureBuild({ config }: ConfigContext): ConfigContext['config'] {
  const address = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(address) || new URL(address).protocol !== 'https:') {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of the Wordwren server.');
  }
  // Without Firebase's file, an Android build gets no push token.
  const googleServicesFile = process.env.GOOGLE_SERVICES_FILE || undefined;
  return { ...config, android: { ...config.android, googleServicesFile } };
}

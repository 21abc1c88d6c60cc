import type { ConfigContext } from 'expo/config';

/** The address is built into the app, so a build with a wrong one must not start. */
export default function checkApiAddress({ config }: ConfigContext): ConfigContext['config'] {
  const address = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(address) || new URL(address).protocol !== 'https:') {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of the Wordwren server.');
  }
  return config;
}

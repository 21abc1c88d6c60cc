import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test, vi } from 'vitest';

import checkApiAddress from '../app.config';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../dev/expo-cli';

test.each(['', 'api.example.com', 'http://api.example.com'])(
  'a build refuses the API address "%s"',
  (address) => {
    vi.stubEnv('EXPO_PUBLIC_API_URL', address);
    expect(() => checkApiAddress({ config: {} })).toThrow('Set EXPO_PUBLIC_API_URL');
  },
);

test('the resolved config asks only for the permissions in use, and says why', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    {
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    },
  );
  const { locales, _internal } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;

  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSMicrophoneUsageDescription: expect.stringMatching(/^Wordwren .* translate what you say/),
    NSCameraUsageDescription: expect.stringMatching(/^Wordwren .* signs and menus/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Wordwren .* photo that you choose/),
  });
  expect(Object.keys(locales.es.ios).sort()).toEqual(reasons.map(([key]) => key).sort());
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);

  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

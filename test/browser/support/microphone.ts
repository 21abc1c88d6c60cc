import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { recordingOf, spokenSamples } from '../../support/recordings';
import { createScratchFolder } from '../../support/scratch-folder';
import { chromiumOptions } from './chromium';
import { button, expect } from './fixtures';

/** For `test.use`: a microphone that is allowed, and says "buenos días" over and over. */
export const speakingMicrophone = {
  permissions: ['microphone'],
  async launchOptions({ browserName: _ }, use) {
    const folder = createScratchFolder({
      'speech.wav': await recordingOf(await spokenSamples('buenos días', 'es')),
    });
    await use(
      chromiumOptions(`--use-file-for-fake-audio-capture=${join(folder.path, 'speech.wav')}`),
    );
    folder.remove();
  },
};

/** Presses the button, and waits until two seconds are recorded. */
export async function startRecording(page: Page, buttonName: string) {
  await button(page, buttonName).click();
  await expect(page.getByText(/^0:(?!00|01)\d\d \/ 0:30$/)).toBeVisible();
}

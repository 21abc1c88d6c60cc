import type { Page } from '@playwright/test';

import type { AppServer } from './app-server';

const DAY_MS = 24 * 3600_000;

/** Sets the page and the server to one moment, and moves them on together. */
export async function shareClock(page: Page, server: AppServer, moment: string) {
  server.clock.set(moment);
  await page.clock.install({ time: moment });
  return {
    async passDays(days: number) {
      server.clock.advance(days * DAY_MS);
      await page.clock.fastForward(days * DAY_MS);
    },
  };
}

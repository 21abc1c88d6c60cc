import type { Page } from '@playwright/test';
import { DEFAULT_PROFILE, profileSchema, type Profile, type User } from '@wordwren/core';

type Visitor = { user?: User; token?: string; profile?: Partial<Profile> };

/** Opens the app past onboarding: as the given account, or else as a guest. */
export async function openApp(page: Page, url: string, { user, token, profile }: Visitor = {}) {
  const stored = (state) => JSON.stringify({ state, version: 0 });
  const storage = {
    settings: stored({
      hasOnboarded: true,
      profile: profileSchema.parse({ ...DEFAULT_PROFILE, ...user, ...profile }),
    }),
    ...(user && { session: stored({ user: { id: user.id, email: user.email } }), token }),
  };
  await page.goto(`${url}/metadata.json`);
  await page.evaluate((items) => void Object.assign(localStorage, items), storage);
  await page.goto(url);
  await page.getByRole('tablist').waitFor();
}

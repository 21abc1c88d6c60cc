import type { Page } from '@playwright/test';

import { PASSWORD } from '../../support/accounts';
import { button, expect, openTab } from './fixtures';

/** Skips the same field on a screen underneath. */
export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).and(page.locator(':is(input, select):visible'));
}

async function submitCredentials(page: Page, mode: string, email: string, password: string) {
  await page.getByRole('radio', { name: mode }).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, mode).click();
}

/** Fills in the Sign-in screen, which must be open. */
export function createAccount(page: Page, email: string, password = PASSWORD) {
  return submitCredentials(page, 'Create account', email, password);
}

/** Fills in the Sign-in screen, which must be open. */
export function signIn(page: Page, email: string, password = PASSWORD) {
  return submitCredentials(page, 'Sign in', email, password);
}

/** From the first step to Sign-in. */
export async function passOnboarding(page: Page, notificationAnswer = 'Not now') {
  for (const onward of ['Continue', 'Continue', notificationAnswer])
    await button(page, onward).click();
}

export async function openSignIn(page: Page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign in').click();
}

export function openedTab(page: Page) {
  return page.getByRole('tab', { selected: true });
}

export function expectSynced(page: Page) {
  return expect(page.getByText('All changes synced').last()).toBeVisible();
}

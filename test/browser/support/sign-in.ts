import type { Page } from '@playwright/test';

import { PASSWORD } from '../../support/accounts';
import { button } from './fixtures';

/** Skips the same field on a screen underneath. */
export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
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

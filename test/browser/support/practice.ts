import type { Page } from '@playwright/test';

import { button, openApp, openTab } from './fixtures';

/** Signs up a user with this profile and follows one of Home's shortcuts. */
export async function openPractice(page: Page, server, shortcut: string, profile = {}) {
  const account = await server.signUp(profile);
  await openApp(page, server.url, account);
  await followShortcut(page, shortcut);
  return account;
}

export async function followShortcut(page: Page, shortcut: string) {
  await openTab(page, 'Home');
  await button(page, new RegExp(`^${shortcut}`)).click();
}

export function paywall(page: Page) {
  return page.getByRole('heading', { name: 'Wordwren Pro', exact: true });
}

/** Screens under the top one stay in the page, hidden. */
export function shownText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Lets the next such request reach the server, and loses its reply. */
export function loseNextReply(page: Page, path: string) {
  return page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

export function streakOf(page: Page, days: number) {
  return button(page, `${days}-day streak. Open achievements`);
}

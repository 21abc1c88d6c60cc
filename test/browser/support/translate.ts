import type { Locator, Page, Route } from '@playwright/test';

import { button, expect } from './fixtures';

export function sourceField(page: Page) {
  return page.getByRole('textbox', { name: 'Text to translate' });
}

export function resultPanel(scope: Page | Locator) {
  return scope.getByRole('group', { name: 'Translation', exact: true });
}

export function resultText(scope: Page | Locator) {
  return resultPanel(scope).getByRole('status');
}

export function examples(page: Page) {
  return page.getByRole('list', { name: 'Examples' }).getByRole('listitem');
}

export function languageSelect(page: Page, side: 'from' | 'to') {
  return page.getByRole('combobox', { name: `Translate ${side}` });
}

/** Types on Translate, which must be open, and waits for that text's own result. */
export async function translate(page: Page, text: string, expected?: string | RegExp) {
  await sourceField(page).fill(text);
  await expect(resultText(page.locator('[aria-busy=false]'))).toHaveText(expected ?? /./);
}

/** Types the text and holds its request back. Gives the function that lets it through. */
export async function holdTranslation(page: Page, text: string) {
  let hold;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await page.route('**/translate', hold, { times: 1 });
  await sourceField(page).fill(text);
  const route = await held;
  return () => route.continue();
}

/** Opens History from Translate, and gives its rows. */
export async function openHistory(page: Page) {
  await button(page, 'History').click();
  return button(page, / to \w+ · /);
}

/** Saves for a user who has no deck yet. */
export async function saveToFirstDeck(saveButton: Locator) {
  const page = saveButton.page();
  await saveButton.click();
  await button(page, 'Create deck and save').click();
  await expect(page.getByRole('alert')).toContainText('Saved to');
}

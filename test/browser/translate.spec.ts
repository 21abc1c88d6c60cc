import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import {
  examples,
  languageSelect,
  openHistory,
  resultPanel,
  resultText,
  sourceField,
  translate,
} from './support/translate';

test('check 1: on a fresh install, a guest translates "hello"', async ({ page, server }) => {
  await page.goto(server.url);
  await button(page, 'Continue').click();
  await expect(page.getByText('Pick a daily goal')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
  await button(page, 'Continue as a guest').click();
  await expect(page.getByText('Look it up, then keep it')).toBeVisible();
  await expect(languageSelect(page, 'from')).toHaveValue('en');
  await expect(languageSelect(page, 'to')).toHaveValue('es');

  await sourceField(page).pressSequentially('hello');

  await expect(resultText(page)).toHaveText('hola');
  await expect(resultPanel(page)).toContainText('Spanish · Starter dictionary');
  await expect(examples(page).first()).toContainText(/hola/i);
  await expect(button(resultPanel(page), 'Play audio')).toBeVisible();
  await expect(button(resultPanel(page), 'Play slowly')).toBeVisible();
  await expectAccessible(page);
});

test('swapping makes the result the text, and so does picking the other side’s language', async ({
  page,
  server,
}) => {
  await openApp(page, server.url);
  await translate(page, 'dog', 'perro');

  await button(page, 'Swap languages').click();
  await expect(sourceField(page)).toHaveValue('perro');
  await expect(resultText(page)).toHaveText('dog');

  await languageSelect(page, 'to').selectOption('es');
  await expect(languageSelect(page, 'from')).toHaveValue('en');
  await expect(sourceField(page)).toHaveValue('dog');
  await expect(resultText(page)).toHaveText('perro');
});

test('the pair starts from the profile, is remembered, and recent languages come first', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, { profile: { nativeLang: 'de', targetLang: 'fr' } });
  await translate(page, 'Hund', 'chien');
  await languageSelect(page, 'to').selectOption('it');
  await expect(resultText(page)).toHaveText('cane');

  await page.reload();

  await expect(languageSelect(page, 'to')).toHaveValue('it');
  const names = await languageSelect(page, 'to').getByRole('option').allTextContents();
  expect(names.slice(0, 4)).toEqual(['German', 'Italian', 'French', 'Arabic']);
  expect(names).toHaveLength(45);
});

test('a word of the other language offers to translate from that one', async ({ page, server }) => {
  await openApp(page, server.url);
  await translate(page, 'perro');

  await button(page, 'Translate from Spanish instead').click();

  await expect(sourceField(page)).toHaveValue('perro');
  await expect(resultText(page)).toHaveText('dog');
  await expect(await openHistory(page)).toHaveText([/^perrodog/]);
});

test('emoji, line breaks and numbers come through, and the result can be copied', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, server.url);
  await translate(page, 'Thanks. 😀 See you tomorrow.', /^\S.+ 😀 \S.+/);
  await translate(page, '55', '55');
  await expect(resultPanel(page)).toContainText('Unchanged');
  await translate(page, 'soup\n\nbread');
  expect(await resultText(page).innerText()).toBe('sopa\n\npan');

  await button(page, 'Copy').click();

  await expect(page.getByRole('alert')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('sopa\n\npan');
});

test('other scripts get a reading, on either side', async ({ page, server }) => {
  await openApp(page, server.url, { profile: { targetLang: 'zh' } });
  await translate(page, 'dog', '狗');
  await expect(resultPanel(page)).toContainText('gǒu');

  await button(page, 'Swap languages').click();
  await translate(page, '猫和狗');

  await expect(page.getByText('māo hé gǒu')).toBeVisible();
});

test('nothing of an account stays after signing out', async ({ page, server }) => {
  await openApp(page, server.url, await server.signUp());
  await openTab(page, 'Translate');
  await languageSelect(page, 'to').selectOption('fr');
  await translate(page, 'dog', 'chien');
  await (await openHistory(page)).click();
  await expect(resultText(page)).toHaveText('chien');

  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign out')).toBeHidden();
  await openTab(page, 'Translate');

  await expect(sourceField(page)).toBeEmpty();
  await expect(languageSelect(page, 'to')).toHaveValue('es');
  await expect(resultPanel(page)).toBeHidden();
  await openHistory(page);
  await expect(page.getByText('No translations yet')).toBeVisible();
});

import { recordTranslation } from '@/db/history';

import { fixedTranslator } from '../support/fixed-engines';
import { createDevice } from '../support/test-device';
import { doubleTap, storedCards } from './support/cards';
import {
  button,
  expect,
  expectAccessible,
  expectSheet,
  openApp,
  openTab,
  test,
} from './support/fixtures';
import {
  languageSelect,
  openHistory,
  resultPanel,
  resultText,
  saveToFirstDeck,
  sourceField,
  translate,
} from './support/translate';

test('a text typed in steps and then reopened is one row', async ({ page, server }) => {
  await openApp(page, server.url);
  for (const step of ['go', 'good', 'good night']) await translate(page, step);
  await button(page, 'Clear text').click();
  await languageSelect(page, 'to').selectOption('fr');

  await (await openHistory(page)).click();

  await expect(sourceField(page)).toHaveValue('good night');
  await expect(resultText(page)).toHaveText(/buenas noches/i);
  await expect(await openHistory(page)).toHaveText([/^good night/]);
});

test('rows are searched, saved and deleted', async ({ page, server }) => {
  const account = await server.signUp();
  await openApp(page, server.url, account);
  await openTab(page, 'Translate');
  for (const word of ['coffee', 'dog', 'carpet']) await translate(page, word);
  const rows = await openHistory(page);
  const search = page.getByLabel('Search history');
  await expect(rows).toHaveText([/^carpet/, /^dog/, /^coffee/]);
  await expectAccessible(page);

  await search.fill('zebra');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await search.fill(' CAFE');
  await expect(rows).toHaveText([/^coffee/]);
  await saveToFirstDeck(button(page, 'Save “coffee” as a card'));

  await search.clear();
  await doubleTap(button(page, 'Delete “dog”'));
  await expect(rows).toHaveText([/^carpet/, /^coffee/]);

  await button(page, 'Delete all history').click();
  await expectSheet(page, 'Delete all history');
  await button(page, 'Delete all').click();
  await expect(page.getByText('No translations yet')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([{ front: 'coffee', back: 'café' }]);
});

test('a row reopens with no connection', async ({ page, context, server }) => {
  await openApp(page, server.url);
  await translate(page, 'dog', 'perro');
  await expect(await openHistory(page)).toHaveCount(1);
  await page.reload();
  const row = await openHistory(page);
  await context.setOffline(true);

  await row.click();

  await expect(resultText(page)).toHaveText('perro');
  await expect(resultPanel(page)).toContainText('Your history');
});

test('a long history is drawn as it is scrolled to', async ({ page, server }) => {
  const account = await server.signUp();
  const device = await createDevice(server, account);
  const pair = { sourceLang: 'en', targetLang: 'es', inputMode: 'voice' } as const;
  for (let room = 1; room <= 120; room++) {
    const texts = { sourceText: `room ${room}.`, translatedText: `habitación ${room}.` };
    await recordTranslation(device.db, { ...pair, ...texts });
  }
  await device.sync();
  await openApp(page, server.url, account);
  await openTab(page, 'Translate');

  const rows = await openHistory(page);
  await rows.first().hover();
  expect(await rows.count()).toBeLessThan(120);

  const seen = new Set();
  await expect(async () => {
    for (const text of await rows.allTextContents()) seen.add(text);
    await page.mouse.wheel(0, 3000);
    expect(seen.size).toBe(120);
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test.describe('with Arabic that starts in Latin letters', () => {
  const arabic = 'WiFi مجاني (24 ساعة).';
  const translator = fixedTranslator({ 'Free WiFi (24 hours).': arabic });
  test.use({ serverOptions: { replace: () => ({ translator }) } });

  test('the direction follows the language', async ({ page, server }) => {
    await openApp(page, server.url, { profile: { targetLang: 'ar' } });
    await translate(page, 'Free WiFi (24 hours).', arabic);
    await expect(resultText(page)).toHaveCSS('direction', 'rtl');

    const row = await openHistory(page);
    await expect(row.getByText(arabic)).toHaveCSS('direction', 'rtl');

    await row.click();
    await button(page, 'Swap languages').click();
    await expect(sourceField(page)).toHaveValue(arabic);
    await expect(sourceField(page)).toHaveCSS('direction', 'rtl');
  });
});

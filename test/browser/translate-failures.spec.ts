import { ERROR_STATUSES } from '@wordwren/core';

import { fixedTranslator } from '../support/fixed-engines';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { openHistory, resultPanel, resultText, sourceField, translate } from './support/translate';

const OFFLINE = 'Offline – translation unavailable';

function refuse(page, path, code) {
  return page.route(path, (route) =>
    route.fulfill({ status: ERROR_STATUSES[code], json: { error: { code, message: code } } }),
  );
}

test('offline says so, and the text is translated on reconnecting', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, server.url);
  await translate(page, 'carpet', 'alfombra');
  await context.setOffline(true);

  await sourceField(page).fill('dog');
  await expect(page.getByText(OFFLINE, { exact: true })).toBeVisible();
  await expect(resultPanel(page)).toBeHidden();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await context.setOffline(false);
  await expect(resultText(page)).toHaveText('perro');
  await expect(page.getByText(OFFLINE)).toBeHidden();
});

test('a timeout offers a retry, and saves nothing', async ({ page, server }) => {
  await openApp(page, server.url);
  await refuse(page, '**/translate', 'engine_timeout');
  await sourceField(page).fill('A homestead');
  await expect(page.getByRole('alert')).toContainText('took too long');
  await expectAccessible(page);
  await openHistory(page);
  await expect(page.getByText('No translations yet')).toBeVisible();
  await button(page, 'Back').click();

  await Promise.all([page.waitForResponse('**/translate'), button(page, 'Try again').click()]);
  await page.unroute('**/translate');
  await button(page.getByRole('alert'), 'Retry').click();

  await expect(resultText(page)).toHaveText('[es] A homestead');
});

test('a model that is loading is waited for', async ({ page, server }) => {
  await openApp(page, server.url);
  await translate(page, 'dog', 'perro');
  await refuse(page, '**/translate', 'engine_loading');

  await sourceField(page).fill('A homestead');
  await expect(page.getByText('Getting these languages ready')).toBeVisible();

  await page.unroute('**/translate');
  await expect(resultText(page)).toHaveText('[es] A homestead');
});

test('a text refused as the other language offers to turn around', async ({ page, server }) => {
  await openApp(page, server.url);
  await refuse(page, '**/translate', 'wrong_source_language');

  await sourceField(page).fill('perro');

  await expect(button(page, 'Translate from Spanish instead')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('with no entry, the translation shows and the empty sections hide', async ({
  page,
  server,
}) => {
  await openApp(page, server.url);
  const sections = page.getByRole('heading', { level: 2 });
  await translate(page, 'The homestead was far from any road.');
  await expect(sections).toHaveText(['Spanish · Machine translation']);

  await refuse(page, '**/lexical?*', 'internal');
  await translate(page, 'bank', 'banco');
  await expect(sections).toHaveText(['Spanish · Starter dictionary']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('with an engine that slips', () => {
  const translator = fixedTranslator({
    'It costs 1.250.300': 'Cuesta 1,250,30',
    'We paid 1.250.300': 'Pagamos 1,250,300',
    'A homestead': 'casa casa casa',
  });
  test.use({ serverOptions: { replace: () => ({ translator }) } });

  test('a warning shows before the result can become a card', async ({ page, server }) => {
    await openApp(page, server.url, await server.signUp());
    await openTab(page, 'Translate');
    await translate(page, 'It costs 1.250.300', 'Cuesta 1,250,30');
    await expect(resultPanel(page)).toContainText('The numbers');
    await translate(page, 'We paid 1.250.300', 'Pagamos 1,250,300');
    await expect(resultPanel(page)).not.toContainText('The numbers');
    await translate(page, 'A homestead', /casa casa casa/i);
    await expect(resultPanel(page)).toContainText('repeats itself');

    await openHistory(page);
    await button(page, 'Save “A homestead” as a card').click();
    await expect(page.getByRole('dialog')).toContainText('repeats itself');
    await expectAccessible(page);
  });
});

import { storedCards } from './support/cards';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import {
  examples,
  openHistory,
  resultPanel,
  resultText,
  saveToFirstDeck,
  translate,
} from './support/translate';

const sense = (page, name) => page.getByRole('radio', { name });
const wordSheet = (page) => page.getByRole('dialog', { name: 'Look up' });

async function openSignedIn(page, server) {
  const account = await server.signUp();
  await openApp(page, server.url, account);
  await openTab(page, 'Translate');
  return account;
}

test('case, spaces and end punctuation find the same entry', async ({ page, server }) => {
  await openApp(page, server.url);
  for (const text of ['Hello', ' hello ', 'HELLO', 'hello!']) {
    await translate(page, text, 'hola');
    await expect(sense(page, 'greeting when meeting someone')).toBeChecked();
  }
});

test('choosing a sense changes the result and what Save keeps', async ({ page, server }) => {
  const account = await openSignedIn(page, server);
  await translate(page, 'Bank', 'banco');
  await expect(examples(page).first()).toContainText('banco');

  await sense(page, 'orilla').click();

  await expect(resultText(page)).toHaveText('orilla');
  await expect(button(page, 'ribera')).toBeVisible();
  await expect(examples(page).filter({ hasText: 'banco' })).toHaveCount(0);
  await saveToFirstDeck(button(page, 'Save as card'));
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([{ front: 'bank', back: 'orilla', gender: 'f' }]);
});

test('the sense holds through a swap, and when reopened from History', async ({ page, server }) => {
  await openApp(page, server.url);
  await translate(page, 'bank', 'banco');
  await button(page, 'Swap languages').click();
  await expect(sense(page, /^bench/)).not.toBeChecked();
  await expect(resultText(page)).toHaveText('bank');

  await button(page, 'Swap languages').click();
  await sense(page, 'orilla').click();
  await expect(await openHistory(page)).toHaveText([/^bankorilla/, /^bancobank/]);
  await page.reload();
  await (await openHistory(page)).first().click();

  await expect(sense(page, 'orilla')).toBeChecked();
});

test('an inflected form shows its base, which can be saved in its place', async ({
  page,
  server,
}) => {
  const account = await openSignedIn(page, server);
  await translate(page, 'found', '[es] found');
  await expect(page.getByRole('radiogroup')).toContainText(/“found” is a form of\s*find/);
  await expect(sense(page, '[es] found')).toBeChecked();

  await sense(page, 'encontrar').click();
  await expect(resultPanel(page)).toContainText('Translation of “find”');
  await saveToFirstDeck(button(page, 'Save as card'));
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([{ front: 'find', back: 'encontrar' }]);

  await sense(page, '[es] found').click();
  await expect(resultText(page)).toHaveText('[es] found');
  await expect(page.getByRole('radiogroup')).toContainText('In Spanish, next review');
});

test('an example can be saved, and so can a word tapped in it', async ({ page, server }) => {
  const account = await openSignedIn(page, server);
  await translate(page, 'bank', 'banco');
  const example = examples(page).first();

  await example.getByRole('link', { name: 'banco' }).click();
  await expect(resultText(wordSheet(page))).toHaveText('bank');
  await expectAccessible(page);
  await saveToFirstDeck(button(wordSheet(page), 'Save as card'));
  await button(wordSheet(page), 'Close').click({ position: { x: 5, y: 150 } });
  await button(example, /^Save “/).click();

  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([
      { front: 'banco', back: 'bank' },
      { front: expect.stringContaining(' bank'), back: expect.stringContaining(' banco') },
    ]);
});

test('a word is tapped in a script without spaces, and a guest signs in to save it', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, { profile: { targetLang: 'zh' } });
  await translate(page, 'bank', '银行');

  await examples(page).first().getByRole('link', { name: '银行' }).click();
  await expect(resultText(wordSheet(page))).toHaveText('bank');
  await expect(wordSheet(page)).toContainText(/yín ?háng/);

  await button(wordSheet(page), 'Save as card').click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await expect(wordSheet(page)).toBeHidden();
});

test('a long entry unfolds, and a sense that is linked through English says so', async ({
  page,
  server,
}) => {
  const empty = { synonyms: [], examples: [] };
  const linked = (viaEnglish, ...texts) => ({
    ...empty,
    gloss: '',
    viaEnglish,
    translations: texts.map((text) => ({ text })),
  });
  const senses = [
    linked('appointment', 'зустріч'),
    linked('date', 'дата'),
    linked('hearing', 'слухання'),
    linked('deadline', 'термін', 'строк'),
  ];
  const entry = { ...empty, word: 'Termin', lang: 'de', partOfSpeech: 'noun', senses };
  await page.route('**/lexical?*', (route) =>
    route.fulfill({ json: { entries: [{ ...entry, origin: 'dictionary' }] } }),
  );
  await openApp(page, server.url, { profile: { nativeLang: 'de', targetLang: 'uk' } });
  await translate(page, 'Termin');

  await button(page, '1 more meaning').click();
  await sense(page, 'deadline').click();
  await button(page, 'Use “строк”').click();

  await expect(resultText(page)).toHaveText('строк');
  await expect(resultPanel(page)).toContainText('via English “deadline”');
  await expectAccessible(page);
});

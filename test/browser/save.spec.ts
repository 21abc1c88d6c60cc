import { createDeck } from '../../db/decks';
import { register } from '../support/accounts';
import { createDevice } from '../support/test-device';
import { doubleTap, signUpWithDecks, storedCards } from './support/cards';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { createAccount, signIn } from './support/sign-in';
import { languageSelect, translate } from './support/translate';

test('check 2: the first save asks for a deck, which then shows 1 card due today', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, await server.signUp());
  await openTab(page, 'Translate');
  await translate(page, 'hello', 'hola');
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();

  await button(page, 'Save as card').click();
  await expect(page.getByRole('textbox', { name: 'Deck name' })).toHaveValue('Spanish');
  await expectAccessible(page);
  await doubleTap(button(page, 'Create deck and save'));
  await expect(page.getByText('In Spanish, next review today')).toBeVisible();

  await openTab(page, 'Decks');
  await expect(button(page, /^Spanish/)).toHaveAccessibleName('Spanish 1 card 1 due');
  await expect(page.getByText('1 due today')).toBeVisible();
});

test('the picker opens on the last deck used, where the bookmark saves in one tap', async ({
  page,
  server,
}) => {
  const account = await signUpWithDecks(server, { Travel: {}, Exam: {} });
  await openApp(page, server.url, account);
  await openTab(page, 'Translate');
  await translate(page, 'dog', 'perro');
  await button(page, 'Save as card').click();
  await page.getByRole('radio', { name: 'Travel' }).click();
  await expectAccessible(page);
  await button(page, 'Save to Travel').click();

  await translate(page, 'house', 'casa');
  await doubleTap(button(page, 'Save to Travel'));
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([
      { deck: 'Travel', front: 'dog' },
      {
        deck: 'Travel',
        back: 'casa',
        lang: 'es',
        gender: 'f',
        example_source: expect.stringContaining('casa'),
      },
    ]);

  await translate(page, 'cat', 'gato');
  await button(page, 'Save as card').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Travel Last used · 2 cards',
  );
});

test('with many decks the picker scrolls, and its button stays in view', async ({
  page,
  server,
}) => {
  const decks = Object.fromEntries([...'ABCDEFGHIJKL'].map((letter) => [`Unit ${letter}`, {}]));
  await openApp(page, server.url, await signUpWithDecks(server, decks));
  await openTab(page, 'Translate');
  await translate(page, 'dog', 'perro');
  await button(page, 'Save as card').click();
  const picker = page.getByRole('dialog');
  await expect(button(picker, /^Save to/)).toBeInViewport();

  await picker.getByRole('radio', { name: 'Unit H' }).click();
  await button(picker, 'Save to Unit H').click();
  await expect(page.getByRole('alert')).toContainText('Saved to Unit H');
});

test('Undo takes a save back', async ({ page, server }) => {
  await openApp(page, server.url, await signUpWithDecks(server, { Travel: {} }));
  await openTab(page, 'Translate');
  await translate(page, 'dog', 'perro');
  await button(page, 'Save to Travel').click();
  await button(page, 'Undo').click();
  await openTab(page, 'Decks');
  await expect(button(page, 'Travel 0 cards')).toBeVisible();
});

test('the bookmark asks when the deck holds only another language', async ({ page, server }) => {
  await openApp(page, server.url, await signUpWithDecks(server, { Travel: { cat: 'gato' } }));
  await openTab(page, 'Translate');
  await languageSelect(page, 'to').selectOption('de');
  await translate(page, 'dog', 'Hund');
  await button(page, 'Save').click();
  await button(page, 'New deck').click();
  await button(page, 'Create deck and save').click();
  await expect(page.getByRole('alert')).toContainText('Saved to German');
});

test('a duplicate takes the new meaning and keeps its schedule, or opens', async ({
  page,
  server,
}) => {
  const account = await signUpWithDecks(server, { Travel: { bank: 'orilla' } });
  await server.db.query(
    'UPDATE cards SET interval_days = 8, repetitions = 3, due_date = due_date + 3',
  );
  await openApp(page, server.url, account);
  await openTab(page, 'Translate');
  await translate(page, 'bank', 'banco');
  await expect(page.getByText('In Travel, with another meaning')).toBeVisible();

  await button(page, 'Save to Travel').click();
  await expect(page.getByRole('dialog', { name: 'Already in Travel' })).toContainText(
    'Next review in 3 days',
  );
  await expectAccessible(page);
  await button(page, 'Add “banco” to this card').click();
  await expect(page.getByText('In Travel, next review in 3 days')).toBeVisible();
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([{ back: 'orilla; banco', interval_days: 8 }]);

  await button(page, 'Save to Travel').click();
  await button(page, 'Open existing').click();
  await expect(page.getByRole('dialog', { name: 'Card' })).toContainText('orilla; banco');
});

test('the same word in another deck, or the reversed pair, saves with a hint', async ({
  page,
  server,
}) => {
  await openApp(
    page,
    server.url,
    await signUpWithDecks(server, { Pets: { dog: 'perro', cat: 'gato' }, Travel: {} }),
  );
  await openTab(page, 'Translate');
  await translate(page, 'dog', 'perro');
  await button(page, 'Save to Travel').click();
  await expect(page.getByRole('alert')).toContainText('It is also in Pets.');

  await translate(page, 'cat', 'gato');
  await button(page, 'Swap languages').click();
  await translate(page, 'gato', 'cat');
  await button(page, 'Save to Travel').click();
  await expect(page.getByRole('alert')).toContainText('Pets has it the other way round.');
});

test.describe('a guest who saves', () => {
  test.beforeEach(async ({ page, server }) => {
    await openApp(page, server.url);
    await translate(page, 'dog', 'perro');
    await button(page, 'Save').click();
  });

  test('creates an account, and the save goes on', async ({ page }) => {
    await createAccount(page, 'ana@example.com');
    await button(page, 'Create deck and save').click();
    await expect(page.getByText('In Spanish, next review today')).toBeVisible();
  });

  test('signs in, and the card goes to the deck that the account has', async ({ page, server }) => {
    const { body: account } = await register(server);
    const device = await createDevice(server, account);
    await createDeck(device.db, 'Travel');
    await device.sync();
    await signIn(page, account.user.email);
    await expect(page.getByText('In Travel, next review today')).toBeVisible();
  });

  test('and turns back is not asked again at a later sign-in', async ({ page }) => {
    await page.getByText('Continue as a guest').click();
    await openTab(page, 'Decks');
    await button(page, 'Sign in').click();
    await createAccount(page, 'ana@example.com');
    await expect(page.getByText('All changes synced').first()).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

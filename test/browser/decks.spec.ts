import { deleteDeck } from '../../db/decks';
import { createStudyingDevice } from '../support/studying-device';
import { openDeck, signUpWithDecks, storedCards } from './support/cards';
import {
  button,
  expect,
  expectAccessible,
  expectSheet,
  openApp,
  openTab,
  test,
} from './support/fixtures';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a deck is created, starred, renamed and deleted', async ({ page, server }) => {
  await openApp(page, server.url, await server.signUp());
  await openTab(page, 'Decks');
  await expect(page.getByText('No decks yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New deck').click();
  await box(page, 'Deck name').fill('x'.repeat(51));
  await button(page, 'Create deck').click();
  await expect(page.getByText('1 to 50 characters')).toBeVisible();
  await expectAccessible(page);
  await box(page, 'Deck name').fill(' Travel ');
  await button(page, 'Create deck').click();
  await button(page, 'Add Travel to favourites').click();
  await expect(button(page, 'Remove Travel from favourites')).toBeVisible();
  await expectAccessible(page);

  await openDeck(page, 'Travel');
  await button(page, 'Deck options').click();
  await expectSheet(page, 'Deck options');
  await button(page, 'Rename deck').click();
  await expectSheet(page, 'Rename deck');
  await box(page, 'Deck name').fill('Madrid');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Madrid' })).toBeVisible();

  await button(page, 'Deck options').click();
  await button(page, 'Delete deck').click();
  await expect(page.getByText('Delete “Madrid”? It has no cards.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(page.getByText('No decks yet')).toBeVisible();
});

test('a card is found, edited, moved and deleted, and keeps its schedule meanwhile', async ({
  page,
  server,
}) => {
  const account = await signUpWithDecks(server, {
    Travel: { coffee: 'café', dog: 'perro' },
    Food: {},
  });
  await server.db.query(
    'UPDATE cards SET interval_days = 8, repetitions = 3, due_date = due_date + 3',
  );
  await openApp(page, server.url, account);
  await openDeck(page, 'Travel');
  await box(page, 'Search this deck').fill(' CAFE');
  await expect(button(page, /^dog/)).toBeHidden();
  await expectAccessible(page);

  await button(page, 'coffee café Review · due in 3 days').click();
  await expectAccessible(page);
  await button(page, 'Edit card').click();
  await box(page, 'Back').fill('el café');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Move to another deck').click();
  await expectSheet(page, 'Move to another deck');
  await button(page, 'Move to Food').click();
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([{ back: 'el café', deck: 'Food', interval_days: 8 }, { front: 'dog' }]);

  await box(page, 'Search this deck').fill('');
  await button(page, /^dog/).click();
  await button(page, 'Delete card').click();
  await expectSheet(page, 'Delete card');
  await button(page, 'Delete').click();
  await expect(page.getByText('No cards yet')).toBeVisible();
  await expectAccessible(page);
});

test('a manual add suggests the back, but never over what was typed', async ({ page, server }) => {
  const account = await signUpWithDecks(server, { Travel: {} });
  await openApp(page, server.url, account);
  await openDeck(page, 'Travel');
  await button(page, 'Add card').click();
  await box(page, 'Front').fill('dog');
  await expect(box(page, 'Back')).toHaveValue('perro');
  await box(page, 'Front').fill('house');
  await expect(box(page, 'Back')).toHaveValue('casa');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, 'Add card').click();
  await box(page, 'Back').fill('minino');
  const answered = page.waitForResponse('**/translate');
  await box(page, 'Front').fill('cat');
  await answered;
  await button(page, 'Back').click();
  await expect(page.getByText('Leave without saving')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([
      { front: 'house', back: 'casa', gender: 'f', lang: 'es' },
      { front: 'cat', back: 'minino', gender: null },
    ]);
});

test('the duplicate check guards a manual add, an edit and a move', async ({ page, server }) => {
  const account = await signUpWithDecks(server, {
    Travel: { May: 'mayo', dog: 'perro' },
    Pets: { dog: 'perro' },
  });
  await openApp(page, server.url, account);
  await openDeck(page, 'Travel');

  await button(page, 'Add card').click();
  await box(page, 'Back').fill('poder');
  await box(page, 'Front').fill('may');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();

  await button(page, /^may poder/).click();
  await button(page, 'Edit card').click();
  await box(page, 'Front').fill('dog ');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Already in Travel' })).toBeVisible();
  await expect(button(page, 'Save anyway')).toBeHidden();
  await button(page, 'Open existing').click();
  await expect(page.getByRole('dialog', { name: 'Card' })).toContainText('perro');

  await button(page, 'Move to another deck').click();
  await button(page, 'Move to Pets').click();
  await expect(page.getByRole('dialog', { name: 'Already in Pets' })).toBeVisible();
  const placed = async () =>
    (await storedCards(server, account)).map(({ deck, front }) => `${deck}: ${front}`).sort();
  await expect.poll(placed).toEqual(['Pets: dog', 'Travel: May', 'Travel: dog', 'Travel: may']);
});

test('a deck that another device deletes while it is open says so', async ({ page, server }) => {
  const account = await server.signUp();
  const device = await createStudyingDevice(server, account);
  await device.save(1);
  await openApp(page, server.url, account);
  await openDeck(page, 'Travel');

  await page.context().setOffline(true);
  await deleteDeck(device.db, device.deck.id);
  await device.sync();
  await page.context().setOffline(false);
  await expect(page.getByText('No longer here')).toBeVisible();
  await expectAccessible(page);
});

test('due counts change over midnight without a restart', async ({ page, server }) => {
  const account = await signUpWithDecks(server, { Travel: { dog: 'perro' } });
  await server.db.query(
    `UPDATE cards SET interval_days = 1, repetitions = 1, due_date = '2030-05-02'`,
  );
  await page.clock.install({ time: '2030-05-01T23:50:00Z' });
  await openApp(page, server.url, account);
  await openTab(page, 'Decks');
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await page.clock.fastForward('15:00');
  await expect(button(page, 'Travel 1 card 1 due')).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createDeck } from '../../db/decks';
import { gradeCard } from '../../db/grades';
import { updateProfile } from '../../db/profile';
import { DAY_MS } from '../support/durations';
import { seedLargeAccount } from '../support/large-account';
import { addCard } from '../support/test-database';
import { createDevice } from '../support/test-device';
import {
  openDeck,
  revealAndGrade,
  signUpWithDecks,
  startReview,
  storedCards,
} from './support/cards';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';

const SYNCED = 'All changes synced';

function expectText(page: Page, text: string) {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

async function openDecks(page: Page, server, account) {
  await openApp(page, server.url, account);
  await openTab(page, 'Decks');
  await expectText(page, SYNCED);
}

async function reviewAll(page: Page, grades: string[]) {
  await startReview(page);
  for (const grade of grades) await revealAndGrade(page, grade);
  await button(page, 'Done').click();
}

async function gradesOnServer({ db }, { user }) {
  const { rows } = await db.query('SELECT grade FROM review_logs WHERE user_id = $1 ORDER BY seq', [
    user.id,
  ]);
  return rows.map(({ grade }) => grade);
}

test('check 8: a review in airplane mode saves, and its 3 logs reach the server on reconnecting', async ({
  page,
  server,
}) => {
  const account = await signUpWithDecks(server, {
    Travel: { one: 'uno', two: 'dos', six: 'seis' },
  });
  await openDecks(page, server, account);

  await page.context().setOffline(true);
  await reviewAll(page, ['Good', 'Again', 'Easy']);
  await expectText(page, 'Nothing due today');
  await expectText(page, 'Offline · 3 changes waiting to sync');
  expect(await gradesOnServer(server, account)).toEqual([]);

  await page.context().setOffline(false);
  await expectText(page, SYNCED);
  expect(await gradesOnServer(server, account)).toEqual(['good', 'again', 'easy']);
});

test('a card saved in one browser is reviewed in another', async ({ page, secondPage, server }) => {
  const account = await signUpWithDecks(server, { Travel: {} });
  await openApp(page, server.url, account);
  await openDeck(page, 'Travel');
  await button(page, 'Add card').click();
  await page.getByRole('textbox', { name: 'Back' }).fill('perro');
  await page.getByRole('textbox', { name: 'Front' }).fill('dog');
  await button(page, 'Save').click();
  await expect.poll(() => storedCards(server, account)).toMatchObject([{ front: 'dog' }]);

  await openDecks(secondPage, server, await server.signIn(account.user));
  await reviewAll(secondPage, ['Good']);
  await expect.poll(() => gradesOnServer(server, account)).toEqual(['good']);

  await page.reload();
  await openTab(page, 'Decks');
  await expectText(page, 'Nothing due today');
});

test('a pull in the middle of a review leaves the card on screen', async ({ page, server }) => {
  const account = await signUpWithDecks(server, { Travel: { dog: 'perro' } });
  await openDecks(page, server, account);
  await page.context().setOffline(true);
  await startReview(page);
  await button(page, 'Show answer').click();

  const device = await createDevice(server, await server.signIn(account.user));
  device.clock.errorMs = -7 * DAY_MS;
  const overdue = await createDeck(device.db, 'Overdue');
  for (let number = 0; number < 25; number++)
    await gradeCard(device.db, await addCard(device.db, overdue.id, `palabra ${number}`), 'good');
  await device.sync();
  await page.context().setOffline(false);
  await expectText(page, '1 / 26');
  await button(page, /^Good/).click();

  await expect
    .poll(() => storedCards(server, account))
    .toContainEqual(expect.objectContaining({ front: 'dog', interval_days: 1 }));
});

test('a refused sync shows a toast, and the grade survives a restart', async ({ page, server }) => {
  const account = await signUpWithDecks(server, { Travel: { one: 'uno' } });
  await openDecks(page, server, account);
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 400, json: { error: { code: 'invalid_request', message: 'No.' } } }),
  );
  await reviewAll(page, ['Hard']);

  await page.reload();
  await expectText(page, 'The server refused some changes.');
  await openTab(page, 'Decks');
  await expectText(page, '1 change waiting to sync');

  await page.unroute('**/sync');
  await expectText(page, SYNCED);
  expect(await gradesOnServer(server, account)).toEqual(['hard']);
});

test('a first sync shows progress, allows review, and resumes when cut off', async ({
  page,
  server,
}) => {
  const account = await server.signUp();
  await seedLargeAccount(server.db, account.user.id, 500);
  await page.route('**/sync', (route) =>
    route.request().postDataJSON().cursor ? route.abort() : route.continue(),
  );
  await openApp(page, server.url, account);
  await openTab(page, 'Decks');

  const progress = page.getByRole('progressbar', { name: 'Downloading your cards' });
  await expect(progress).toHaveAttribute('aria-valuenow', '45');
  await expectAccessible(page);
  await button(page, 'Review all').click();
  await expect(button(page, 'Show answer')).toBeVisible();

  const resumed = page.waitForRequest('**/sync');
  await page.reload();
  expect((await resumed).postDataJSON().cursor.logs).toBe(2500);
  await page.unroute('**/sync');
  await openTab(page, 'Decks');
  await expectText(page, SYNCED);
});

test("settings come from other devices on return to the app, and the zone is this one's", async ({
  page,
  server,
}) => {
  const account = await server.signUp({ timezone: 'Asia/Tokyo' });
  await openDecks(page, server, account);
  const device = await createDevice(server, await server.signIn(account.user));
  await updateProfile(device.db, { nativeLang: 'es', targetLang: 'en' });
  await device.sync();

  for (const value of ['hidden', 'visible']) {
    await page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
  await expectText(page, 'Todo sincronizado');
  const { profile } = await device.send({ cursor: null, changes: [] });
  expect(profile).toMatchObject({ nativeLang: 'es', timezone: 'UTC' });
});

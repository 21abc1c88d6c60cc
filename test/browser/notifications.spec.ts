import { openDeck, revealAndGrade, signUpWithDecks, startReview } from './support/cards';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { openedTab } from './support/sign-in';

const banner = (page) => page.getByRole('status', { name: 'Notification' });

async function allowNotifications(page) {
  await openTab(page, 'Profile');
  const registered = page.waitForResponse('**/devices');
  await button(page, 'Allow notifications').click();
  await registered;
  await expect(button(page, 'Allow notifications')).toBeHidden();
}

/** When the device will next remind itself. */
function nextOwnReminder(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('dev-notifications')).state.reminders[0]?.time,
  );
}

test('check 9: cards added to a favourite deck on another device bring a notification', async ({
  page,
  secondPage,
  server,
}) => {
  const account = await signUpWithDecks(server, { Travel: { cat: 'gato' } });
  await openApp(page, server.url, account);
  await allowNotifications(page);
  await openTab(page, 'Decks');
  await button(page, 'Add Travel to favourites').click();
  const favourites = () =>
    server.db.query('SELECT FROM decks WHERE is_favorite AND user_id = $1', [account.user.id]);
  await expect.poll(favourites).toMatchObject({ rowCount: 1 });

  await openApp(secondPage, server.url, await server.signIn(account.user));
  await openDeck(secondPage, 'Travel');
  await button(secondPage, 'Add card').click();
  await secondPage.getByRole('textbox', { name: 'Back' }).fill('perro');
  await secondPage.getByRole('textbox', { name: 'Front' }).fill('dog');
  await button(secondPage, 'Save').click();

  await button(banner(page), 'Travel 1 new card was added on another device.').click();
  await expect(page.getByRole('heading', { name: 'Travel' })).toBeVisible();
  await expect(button(page, /^dog perro/)).toBeVisible();
});

test('a device that the server pushes to schedules nothing, even with the server away', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, await server.signUp());
  await allowNotifications(page);
  await expect.poll(() => page.evaluate(() => localStorage.replies)).toContain('willPush');
  await page.route('**/devices', (route) => route.abort());

  await page.reload();
  await expect(page.getByText('0 of 20 XP today')).toBeVisible();
  expect(await nextOwnReminder(page)).toBeUndefined();
});

test.describe('with a server that cannot push', () => {
  test.use({ timezoneId: 'UTC' });

  test('the device reminds itself, on days with no XP', async ({ page, server }) => {
    server.push.android = null;
    server.clock.set('2027-06-10T12:00Z');
    await page.clock.setSystemTime('2027-06-10T12:00Z');
    await openApp(page, server.url, await signUpWithDecks(server, { Travel: { cat: 'gato' } }));
    await allowNotifications(page);
    await expect.poll(() => nextOwnReminder(page)).toBe(Date.parse('2027-06-10T19:00Z'));

    await startReview(page);
    await revealAndGrade(page, 'Good');
    await expect.poll(() => nextOwnReminder(page)).toBe(Date.parse('2027-06-11T19:00Z'));

    await page.clock.setSystemTime('2027-06-11T19:00Z');
    // Coming back to the app on a new day plans the reminders again.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(banner(page), /^Time to practise/).click();
    await expect(openedTab(page)).toHaveAccessibleName('Home');

    await openTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Streak reminder' }).click();
    await expect.poll(() => nextOwnReminder(page)).toBeUndefined();
  });
});

test('a tap that starts the app opens the screen of its kind', async ({ page, server }) => {
  await openApp(page, server.url, await server.signUp());
  await page.goto(`${server.url}/?kind=league`);
  await expect(openedTab(page)).toHaveAccessibleName('Leagues');

  await page.goto(`${server.url}/?kind=achievement`);
  await expect(page.getByRole('heading', { name: 'Achievements' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(openedTab(page)).toHaveAccessibleName('Home');
});

test('a denied permission shows in Profile, with a way to Settings', async ({ page, server }) => {
  const denied = JSON.stringify({ state: { permission: 'denied' }, version: 0 });
  await page.addInitScript((state) => localStorage.setItem('dev-notifications', state), denied);
  await openApp(page, server.url, await server.signUp());
  await openTab(page, 'Profile');

  await expect(page.getByText('This device does not allow notifications')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expectAccessible(page);
});

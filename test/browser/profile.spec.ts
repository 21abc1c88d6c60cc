import { logIn, register, tablesThatHold, tokenWorks } from '../support/accounts';
import { seedLargeAccount } from '../support/large-account';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import {
  expectSynced,
  field,
  openedTab,
  openSignIn,
  passOnboarding,
  signIn,
} from './support/sign-in';

async function openProfile(page, server) {
  const account = (await register(server)).body;
  await openApp(page, server.url, account);
  await openTab(page, 'Profile');
  return account;
}

const storedUser = async (server, { email }) => (await logIn(server, email)).body.user;

async function expectForgotten(page, { user, token }) {
  const deviceStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [user.id, user.email, token])
    await expect.poll(deviceStorage).not.toContain(trace);
}

test('a guest can change languages and read the credits and the privacy page', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, server.url);
  await openTab(page, 'Profile');
  await field(page, 'I am learning').selectOption('ar');
  await expect(field(page, 'I am learning')).toHaveValue('ar');
  await expect(button(page, /Sign out|Delete account/)).toHaveCount(0);
  await expectAccessible(page);

  const opened = context.waitForEvent('page');
  await button(page, 'Privacy').click();
  await expect(await opened).toHaveTitle('Privacy at Wordwren');

  await button(page, 'Credits').click();
  await expect(button(page, 'Tatoeba')).toBeVisible();
  await expect(page.getByText('written by a language model')).toBeVisible();
  await expectAccessible(page);
});

test('choices made in Profile reach the account', async ({ page, server }) => {
  const { user } = await openProfile(page, server);
  await expect(page.getByRole('switch')).toHaveCount(5);
  await field(page, 'Daily goal').selectOption('50');
  await page.getByRole('switch', { name: 'League results' }).click();
  await page.getByText('Favourite decks').click();
  await field(page, 'Reminder time').selectOption('07:30');
  await expectAccessible(page);

  await expect
    .poll(() => storedUser(server, user))
    .toMatchObject({
      dailyGoalXp: 50,
      notifyStreak: true,
      notifyLeagues: false,
      notifyFavoriteDecks: false,
      reminderTime: '07:30',
    });
});

test('signing out syncs first, ends the token and leaves no trace', async ({ page, server }) => {
  const account = await openProfile(page, server);
  await field(page, 'My level').selectOption('C2');
  await button(page, 'Sign out').click();

  await expect(openedTab(page)).toHaveAccessibleName('Translate');
  expect((await storedUser(server, account.user)).level).toBe('C2');
  await expect.poll(() => tokenWorks(server, account.token)).toBe(false);
  await expectForgotten(page, account);
  await openTab(page, 'Profile');
  await expect(field(page, 'My level')).toHaveValue('A1');
});

test('signing out offline warns, keeps the unsynced change, and ends the token later', async ({
  page,
  context,
  server,
}) => {
  const { user, token } = await openProfile(page, server);
  await context.setOffline(true);
  await field(page, 'My level').selectOption('C2');
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign out anyway').click();
  await expect(openedTab(page)).toHaveAccessibleName('Translate');

  await context.setOffline(false);
  await expect.poll(() => tokenWorks(server, token)).toBe(false);
  await openSignIn(page);
  await signIn(page, user.email);
  await expect.poll(() => storedUser(server, user)).toMatchObject({ level: 'C2' });
});

test('deleting needs a connection and the word DELETE', async ({ page, context, server }) => {
  const { token } = await openProfile(page, server);
  await context.setOffline(true);
  await button(page, 'Delete account').click();
  await expect(page.getByText('Deleting your account needs a connection.')).toBeVisible();

  await context.setOffline(false);
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('That is not the word DELETE.')).toBeVisible();
  await expectAccessible(page);
  expect(await tokenWorks(server, token)).toBe(true);
});

test('check 11: deleting the account returns to Onboarding, and its credentials stop working', async ({
  page,
  server,
}) => {
  const account = (await register(server)).body;
  await seedLargeAccount(server.db, account.user.id, 20);
  await openApp(page, server.url, account);
  await openTab(page, 'Profile');
  await expectSynced(page);
  await button(page, 'Delete account').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();

  await expect(page.getByRole('heading', { name: 'Welcome to Wordwren' })).toBeVisible();
  expect(await tablesThatHold(server, account.user.id)).toEqual([]);
  await expectForgotten(page, account);
  await passOnboarding(page);
  await signIn(page, account.user.email);
  await expect(page.getByText('The e-mail or password is wrong.')).toBeVisible();
});

import { DEFAULT_PROFILE } from '@wordwren/core';

import { logIn, register } from '../support/accounts';
import { codeIn, startMailServer } from '../support/mail-server';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  openTab,
  test as base,
} from './support/fixtures';
import {
  createAccount,
  expectSynced,
  field,
  openedTab,
  openSignIn,
  passOnboarding,
  signIn,
} from './support/sign-in';

const test = base.extend({
  async mail({ browserName: _browserName }, use) {
    const mail = await startMailServer();
    await use(mail);
    await mail.close();
  },
  serverOptions: ({ mail }, use) => use({ settings: mail.settings }),
});

async function endSignInElsewhere(page, server) {
  await openTab(page, 'Profile');
  await expectSynced(page);
  await page.context().setOffline(true);
  await field(page, 'My level').selectOption('C1');
  await expect(field(page, 'My level')).toHaveValue('C1');
  await server.db.query('DELETE FROM sign_ins');
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
}

test('each mistake shows beside its field, and an existing account keeps its own answers', async ({
  page,
  server,
}) => {
  const profile = { ...DEFAULT_PROFILE, targetLang: 'fr' };
  const { email } = (await register(server, { profile })).body.user;
  await page.goto(server.url);
  await passOnboarding(page);

  await createAccount(page, 'ana', 'short');
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await expect(page.getByText('Use 8 to 128 characters.')).toBeVisible();
  await createAccount(page, email);
  await expect(page.getByText('This e-mail already has an account')).toBeVisible();
  await signIn(page, email, 'wrong');
  await expect(page.getByText('The e-mail or password is wrong.')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await expectAccessible(page);

  await signIn(page, email);
  await openTab(page, 'Profile');
  await expect(field(page, 'I am learning')).toHaveValue('fr');
});

test('an e-mailed code signs in and sets a new password', async ({ page, server, mail }) => {
  const { email } = (await register(server)).body.user;
  await openApp(page, server.url);
  await openSignIn(page);
  await signIn(page, email, 'forgotten');
  await button(page, 'Forgot it? Sign in with a code').click();
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await expect.poll(() => mail.messagesTo(email)).toHaveLength(1);
  const code = codeIn(mail.messagesTo(email)[0]);

  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await field(page, 'New password (optional)').fill('a memorable one');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();

  await expect(openedTab(page)).toHaveAccessibleName('Profile');
  await expect(page.getByText(email)).toBeVisible();
  expect((await logIn(server, email, 'a memorable one')).status).toBe(200);
});

test('only the methods that the server has set up are offered', async ({ page, server }) => {
  await page.route('**/auth/methods', (route) =>
    route.fulfill({ json: { emailCode: false, providers: ['google'] } }),
  );
  await openApp(page, server.url);
  await openSignIn(page);
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await expect(button(page, /Continue with|with a code/)).toHaveText([/Google/]);

  await button(page, 'Continue with Google').click();
  await expect(page.getByText('google@example.com')).toBeVisible();
});

test('a refused token opens Sign-in once, and waiting changes go after signing in', async ({
  page,
  server,
}) => {
  const account = (await register(server)).body;
  const { email } = account.user;
  await openApp(page, server.url, account);
  await endSignInElsewhere(page, server);

  await button(page, 'Not now').click();
  await openTab(page, 'Home');
  await openSignIn(page);
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await signIn(page, email);

  await expect(field(page, 'My level')).toHaveValue('C1');
  await expect.poll(async () => (await logIn(server, email)).body.user.level).toBe('C1');
});

test('someone else who signs in after a refused token gets nothing of the owner', async ({
  page,
  server,
}) => {
  const { email } = (await register(server)).body.user;
  await openApp(page, server.url, await server.signUp());
  await endSignInElsewhere(page, server);

  await signIn(page, email);
  await expect(openedTab(page)).toHaveAccessibleName('Home');
  await openTab(page, 'Profile');
  await expect(field(page, 'My level')).toHaveValue('A1');
  await button(page, 'Sign out').click();
  await expect(openedTab(page)).toHaveAccessibleName('Translate');
  expect((await logIn(server, email)).body.user.level).toBe('A1');
});

import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { followShortcut, openPractice, paywall, shownText } from './support/practice';

const banner = (page) => shownText(page, 'Sample advertisement');

test('subscribing opens the gates and removes the banner, and ending it brings both back', async ({
  page,
  server,
}) => {
  const { http } = await openPractice(page, server, 'Stories');
  await expect(paywall(page)).toBeVisible();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await expectAccessible(page);
  await button(page, 'Subscribe').click();

  await expect(paywall(page)).toBeHidden();
  await expect(banner(page)).toBeHidden();
  await http.get('/stories').expect(200);

  await openTab(page, 'Profile');
  await expect(shownText(page, /^Active until/)).toBeVisible();
  page.once('dialog', (dialog) => dialog.accept());
  await button(page, 'Manage').click();
  await expect(shownText(page, /^Pro ended on/)).toBeVisible();
  await http.get('/stories').expect(403);
  await openTab(page, 'Home');
  await expect(banner(page)).toBeInViewport();
});

test("Restore finds nothing at first, and later moves the phone's subscription to a new account", async ({
  page,
  server,
}) => {
  const buyer = await openPractice(page, server, 'Stories');
  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('No active subscription');
  await button(page, 'Subscribe').click();
  await expect(paywall(page)).toBeHidden();

  await openApp(page, server.url, await server.signUp());
  await openTab(page, 'Profile');
  await expect(shownText(page, 'Free plan')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(shownText(page, /^Active until/)).toBeVisible();
  await buyer.http.get('/stories').expect(403);
});

test('a purchase that never reached the server is reported at the next start', async ({
  page,
  server,
}) => {
  const { http } = await openPractice(page, server, 'Stories');
  await page.route('**/receipts', (route) => route.abort(), { times: 1 });
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await http.get('/stories').expect(403);

  await page.clock.setSystemTime(Date.now() + 5 * 60_000);
  await page.reload();
  await expect.poll(async () => (await http.get('/stories')).status).toBe(200);
});

test('with the server out of reach, the cached entitlement holds until it runs out', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, await server.signUp({ isPro: true }));
  await page.waitForFunction(() => localStorage.replies?.includes('proUntil'));
  await page.route('**/entitlement', (route) => route.abort());
  await page.reload();
  await followShortcut(page, 'Stories');
  await expect(button(page, 'New story')).toBeVisible();

  await page.clock.setSystemTime('2100-01-02');
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await followShortcut(page, 'Stories');
  await expect(paywall(page)).toBeVisible();
});

test('a lapse while a Pro screen is open leads to the Paywall and closes the screen', async ({
  page,
  server,
}) => {
  await openPractice(page, server, 'Stories', { isPro: true });
  await expect(shownText(page, 'No stories yet')).toBeVisible();
  await server.db.query(`UPDATE users SET pro_until = '2020-01-01'`);

  await button(page, 'New story').click();
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(shownText(page, 'Part of Wordwren Pro')).toBeVisible();
  await expectAccessible(page);
});

test('a guest is asked to sign in, to practise and to subscribe', async ({ page, server }) => {
  await openApp(page, server.url);
  await followShortcut(page, 'Tutor');
  await expect(shownText(page, 'Sign in to continue')).toBeVisible();
  await button(page, 'Back').click();
  await followShortcut(page, 'Stories');
  await expect(button(page, 'Sign in to subscribe')).toBeVisible();
});

test('the tutor, listening and stories say when there is no model or no connection', async ({
  page,
  server,
  context,
}) => {
  await page.route('**/practice', (route) =>
    route.fulfill({ json: { hasModel: false, freeMessagesLeft: 5 } }),
  );
  await openApp(page, server.url, await server.signUp({ isPro: true }));

  for (const notice of ['Unavailable on this server', 'You are offline']) {
    for (const shortcut of ['Tutor', 'Listening', 'Stories']) {
      await followShortcut(page, shortcut);
      await expect(page.getByRole('heading', { name: notice })).toBeVisible();
      await button(page, 'Back').click();
    }
    await context.setOffline(true);
  }
});

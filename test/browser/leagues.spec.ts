import { earnersOf } from '../support/progress-server';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { shareClock } from './support/shared-clock';

const WEDNESDAY = '2026-06-10';

const zone = (page, name: string) => page.getByRole('list', { name }).getByRole('listitem');

test('the week’s first XP joins a league, and Monday brings the next tier', async ({
  page,
  server,
}) => {
  const clock = await shareClock(page, server, `${WEDNESDAY}T12:00Z`);
  const account = await server.signUp();
  await openApp(page, server.url, account);
  await openTab(page, 'Leagues');
  await expect(page.getByRole('heading', { name: 'Bronze league' })).toBeVisible();
  await expect(page.getByText('4 days left')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Earn XP').click();
  await earnersOf(server).practise(account, 'story');
  await openTab(page, 'Leagues');
  await expect(zone(page, 'Promotion zone')).toHaveText([/^1.+\(you\)15 XP$/]);

  await clock.passDays(5);
  await expect(page.getByRole('heading', { name: 'Silver league' })).toBeVisible();
  await expect(page.getByText('Join this week’s league')).toBeVisible();
});

test('the list shows its zones, and stays in view offline', async ({ page, context, server }) => {
  await shareClock(page, server, `${WEDNESDAY}T12:00Z`);
  const members = await Promise.all(Array.from({ length: 14 }, () => server.signUp()));
  for (const [index, member] of members.entries()) {
    await earnersOf(server).review(member, { [WEDNESDAY]: 50 - index });
  }
  await server.db.query(`UPDATE leagues SET tier = 'gold'`);

  await openApp(page, server.url, members[9]);
  await openTab(page, 'Leagues');
  await expect(zone(page, 'Promotion zone')).toHaveCount(7);
  await expect(zone(page, 'Safe zone')).toHaveCount(2);
  await expect(zone(page, 'Demotion zone')).toHaveCount(5);
  await expect(zone(page, 'Demotion zone').first()).toHaveText(/^10.+\(you\)41 XP$/);
  await expectAccessible(page);

  await openTab(page, 'Home');
  await context.setOffline(true);
  await openTab(page, 'Leagues');
  await expect(page.getByText('These standings may be out of date')).toBeVisible();
  await expect(page.getByText('Place 10 of 14')).toBeVisible();
});

import { addLocalDays } from '@wordwren/core';

import { wordOfDay } from '../../server/src/dictionary/starter/word-of-day';
import { earnersOf } from '../support/progress-server';
import { createStudyingDevice } from '../support/studying-device';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/fixtures';
import { streakOf } from './support/practice';
import { shareClock } from './support/shared-clock';

const TODAY = '2027-06-09';
const NOON = `${TODAY}T12:00Z`;

const spanishWord = (date: string) => wordOfDay(date, { lang: 'es', targetLang: 'en' });

/** An account that has reviewed one card on each of the last `days` days, up to today. */
async function signUpWithStreak(server, days: number) {
  const account = await server.signUp();
  const device = await createStudyingDevice(server, account);
  for (let day = 1 - days; day <= 0; day++) {
    server.clock.set(new Date(`${addLocalDays(TODAY, day)}T12:00`));
    await device.study(1);
  }
  return account;
}

test('check 7: a 4-day streak with no freezes shows 0 after a skipped day', async ({
  page,
  server,
}) => {
  const account = await signUpWithStreak(server, 4);
  const clock = await shareClock(page, server, NOON);
  await openApp(page, server.url, account);
  await expect(streakOf(page, 4)).toHaveText(/4$/);

  await clock.passDays(2);
  await page.reload();
  await expect(streakOf(page, 0)).toHaveText(/0$/);
  await streakOf(page, 0).click();
  await expect(page.getByText('Longest: 4 days')).toBeVisible();
});

test('a freeze carries a 7-day streak over a skipped day', async ({ page, server }) => {
  const account = await signUpWithStreak(server, 7);
  const clock = await shareClock(page, server, NOON);
  await openApp(page, server.url, account);
  await streakOf(page, 7).click();

  await expect(page.getByText('1 of 2 freezes')).toBeVisible();
  await expect(page.getByRole('heading', { name: '2 of 12 unlocked' })).toBeVisible();
  const tile = (title: string) => page.getByRole('listitem').filter({ hasText: title });
  await expect(tile('Warming up')).toContainText('Unlocked');
  await expect(tile('On fire')).toContainText('7 of 30');
  await expectAccessible(page);

  await clock.passDays(2);
  await expect(page.getByText('0 of 2 freezes')).toBeVisible();
  await expect(page.getByText('7-day streak')).toBeVisible();
});

test('Home starts without the server, and turns over at midnight offline', async ({
  page,
  context,
  server,
}) => {
  const account = await signUpWithStreak(server, 2);
  const clock = await shareClock(page, server, NOON);
  await earnersOf(server).practise(account, 'listening');
  await openApp(page, server.url, account);
  await expect(page.getByText('1 card due')).toBeVisible();
  await expect(button(page, /^Tutor/)).toContainText('5 free messages left today');
  await expectAccessible(page);

  const keptReplies = () => page.evaluate(() => localStorage.replies ?? '');
  await expect.poll(keptReplies).toMatch(/^(?=.*practiceDays)(?=.*word-of-day)/);
  await page.route(/\/(progress|sync|word-of-day)\b/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('11 of 20 XP today')).toBeVisible();
  await expect(page.getByText(spanishWord(TODAY).example.source)).toBeVisible();

  await context.setOffline(true);
  await clock.passDays(1);
  await expect(page.getByText('2 cards due')).toBeVisible();
  await expect(page.getByText('0 of 20 XP today')).toBeVisible();
  await expect(streakOf(page, 2)).toBeVisible();
  await expect(page.getByText(spanishWord('2027-06-10').example.source)).toBeVisible();
  await expect(button(page, /^Tutor/)).toContainText('Needs a connection');
});

test('the word of the day, saved and reviewed offline, counts at once and joins a league later', async ({
  page,
  context,
  server,
}) => {
  await shareClock(page, server, NOON);
  await openApp(page, server.url, await server.signUp());
  await button(page, `Save “${spanishWord(TODAY).word}” as a card`).click();
  await context.setOffline(true);
  await button(page, 'Create deck and save').click();

  await button(page, 'Start review').click();
  await button(page, 'Show answer').click();
  await button(page, /^Good/).click();
  await button(page, 'Done').click();
  await expect(page.getByText('1 of 20 XP today')).toBeVisible();
  await expect(streakOf(page, 1)).toBeVisible();

  await openTab(page, 'Leagues');
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('listitem').filter({ hasText: '(you)' })).toContainText('1 XP');
});

test('before its first sync, a new device shows the streak and claims no empty library', async ({
  page,
  server,
}) => {
  const account = await signUpWithStreak(server, 3);
  await shareClock(page, server, NOON);
  await page.route('**/sync', (route) => route.abort());
  await openApp(page, server.url, account);
  await expect(streakOf(page, 3)).toBeVisible();
  await expect(button(page, 'Find new words')).toBeVisible();
  await expect(page.getByText('No cards due')).toBeHidden();
  await openTab(page, 'Decks');
  await expect(page.getByText('Downloading your cards')).toBeVisible();
  await expect(page.getByText('No decks yet')).toBeHidden();
});

test('a guest gets the word of the day, and is asked to sign in for the rest', async ({
  page,
  server,
}) => {
  await shareClock(page, server, NOON);
  await openApp(page, server.url);
  await openTab(page, 'Home');
  await expect(page.getByText(spanishWord(TODAY).example.source)).toBeVisible();
  await expect(button(page, 'Sign in to save cards')).toBeVisible();

  await streakOf(page, 0).click();
  await expect(page.getByText('Sign in to build a streak')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Stories/).click();
  await expect(page.getByRole('heading', { name: 'Wordwren Pro', exact: true })).toBeVisible();
  await button(page, 'Close').click();
  await openTab(page, 'Leagues');
  await expect(page.getByText('Sign in to join a weekly league')).toBeVisible();
});

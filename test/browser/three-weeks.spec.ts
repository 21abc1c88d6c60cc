import { openDeck, revealAndGrade } from './support/cards';
import { button, expect, openApp, openTab, test } from './support/fixtures';
import { shownText, streakOf } from './support/practice';
import { shareClock } from './support/shared-clock';
import { saveToFirstDeck, translate } from './support/translate';

const MONDAY_NOON = '2027-06-07T12:00Z';
const GRADES = { dog: 'Easy', cat: 'Again' };
const DOG_IS_DUE = [1, 2, 6, 20];
const AWAY = null;

// Each day's streak after its review. A freeze covers the first absence, but not all of the second.
const WEEKS = [
  { league: 'Bronze league', streaks: [1, 2, 3, 4, 5, 6, 7] },
  { league: 'Silver league', streaks: [8, 9, AWAY, 10, 11, 12, 13] },
  { league: 'Gold league', streaks: [14, 15, AWAY, AWAY, 1, 2, 3] },
];

async function reviewFromHome(page, due: number) {
  await expect(shownText(page, '0 of 20 XP today')).toBeVisible();
  await expect(shownText(page, new RegExp(`^${due} cards? due$`))).toBeVisible();
  await button(page, 'Start review').click();
  for (let place = 1; place <= due; place++) {
    await expect(page.getByText(`${place} / ${due}`, { exact: true })).toBeVisible();
    await revealAndGrade(page, GRADES[await button(page, /^(dog|cat)$/).innerText()]);
  }
  await button(page, 'Done').click();
  await expect(shownText(page, `${due} of 20 XP today`)).toBeVisible();
}

test('three weeks of a free learner, who finds one word easy and keeps forgetting another', async ({
  page,
  server,
}) => {
  test.slow();
  const clock = await shareClock(page, server, MONDAY_NOON);
  await openApp(page, server.url, await server.signUp());
  await openTab(page, 'Translate');
  await translate(page, 'dog', 'perro');
  await saveToFirstDeck(button(page, 'Save as card'));
  await translate(page, 'cat', 'gato');
  await button(page, 'Save to Spanish').click();

  let day = 0;
  for (const { league, streaks } of WEEKS) {
    let weeklyXp = 0;
    await openTab(page, 'Home');
    for (const streak of streaks) {
      day += 1;
      if (day > 1) await clock.passDays(1);
      if (streak === AWAY) continue;
      const due = DOG_IS_DUE.includes(day) ? 2 : 1;
      await reviewFromHome(page, due);
      await expect(streakOf(page, streak)).toBeVisible();
      weeklyXp += due;
    }
    await openTab(page, 'Leagues');
    await expect(page.getByRole('heading', { name: league })).toBeVisible();
    await expect(page.getByRole('listitem')).toContainText(`(you)${weeklyXp} XP`);
  }

  await openDeck(page, 'Spanish');
  await expect(button(page, 'dog perro Mastered · due in 52 days')).toBeVisible();
  await expect(button(page, 'cat gato Learning · due tomorrow')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await streakOf(page, 3).click();
  await expect(page.getByText('Longest: 15 days')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Unlocked' })).toHaveText([
    /First twig/,
    /Warming up/,
    /Golden wings/,
  ]);
});

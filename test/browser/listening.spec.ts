import { button, expect, expectAccessible, test } from './support/fixtures';
import { loseNextReply, openPractice, shownText } from './support/practice';

async function pick(page, ...options) {
  for (const name of options) await page.getByRole('radio', { name }).click();
}

test('a passage plays at two speeds, and its text shows only with the score', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playing = this;
      return play.call(this);
    };
  });
  const speed = () => page.evaluate(() => window.playing?.playbackRate);
  await openPractice(page, server, 'Listening');
  await expectAccessible(page);
  await button(page, 'Start listening').click();

  await button(page, 'Play audio').click();
  await expect.poll(speed).toBe(1);
  await button(page, 'Play slowly').click();
  await expect.poll(speed).toBeLessThan(1);

  await pick(page, 'bread', 'rice');
  await expect(button(page, 'Check answers')).toBeDisabled();
  await pick(page, 'garden');
  await expect(shownText(page, /Mi amigo/)).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Check answers').click();

  await expect(shownText(page, '2 of 3 right')).toBeVisible();
  await expect(shownText(page, /Mi amigo/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your answer, which is wrong' })).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Another passage').click();
  await expect(page.getByRole('radio', { name: 'taxi' })).not.toBeChecked();
});

test('answers outlast going offline, and a lost reply pays once', async ({
  page,
  server,
  context,
}) => {
  await openPractice(page, server, 'Listening');
  await button(page, 'Start listening').click();
  await pick(page, 'bread', 'soup', 'garden');
  await context.setOffline(true);
  await expect(shownText(page, 'You are offline')).toBeVisible();
  await context.setOffline(false);

  await loseNextReply(page, '/answers');
  await button(page, 'Check answers').click();
  await button(page, 'Retry').click();
  await expect(shownText(page, '3 of 3 right')).toBeVisible();
  await expect(shownText(page, '+10 XP')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shownText(page, '10 of 20 XP today')).toBeVisible();
});

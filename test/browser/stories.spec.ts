import { button, expect, expectAccessible, test } from './support/fixtures';
import { followShortcut, loseNextReply, openPractice, shownText } from './support/practice';

test('a story branches, keeps its place, and pays 15 XP at the end', async ({ page, server }) => {
  await openPractice(page, server, 'Stories', { isPro: true });
  await button(page, 'New story').click();
  await button(page, /estación/).click();
  await expect(button(page, 'No, gracias.')).toBeEnabled();
  await expectAccessible(page);

  await page.reload();
  await followShortcut(page, 'Stories');
  await expect(button(page, /Continue reading/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Continue reading/).click();
  await button(page, 'No, gracias.').click();
  await expect(shownText(page, 'You earned 15 XP.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Read it again').click();
  await expect(button(page, /estación/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Finished/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shownText(page, '15 of 20 XP today')).toBeVisible();
});

test('a tapped word is translated and can be saved', async ({ page, server }) => {
  await openPractice(page, server, 'Stories', { isPro: true });
  await button(page, 'New story').click();
  await page.getByRole('link', { name: 'ciudad' }).click();
  await button(page, 'Save as card').click();
  await button(page, 'Create deck and save').click();
  await expect
    .poll(async () => (await server.db.query('SELECT front, back FROM cards')).rows)
    .toEqual([{ front: 'ciudad', back: 'city' }]);
});

test('asking again after a lost reply gives one story, which follows another device', async ({
  page,
  server,
}) => {
  const { http } = await openPractice(page, server, 'Stories', { isPro: true });
  await expect(shownText(page, 'No stories yet')).toBeVisible();
  await loseNextReply(page, '/stories');
  await button(page, 'New story').click();
  await button(page, 'Retry').click();
  await expect(button(page, /estación/)).toBeVisible();
  const { stories } = (await http.get('/stories')).body;
  expect(stories).toHaveLength(1);

  for (const nodeId of ['1.1', '1.1.1'])
    await http.post(`/stories/${stories[0].id}/place`).send({ nodeId });
  await button(page, /estación/).click();
  await expect(page.getByRole('heading', { name: 'The end' })).toBeVisible();
});

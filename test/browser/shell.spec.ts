import { expect, expectAccessible, openApp, openTab, test } from './support/fixtures';

test('a guest starts on Translate, and every tab opens', async ({ page, server }) => {
  await openApp(page, server.url);
  const openOne = page.getByRole('tab', { selected: true });
  await expect(openOne).toHaveAccessibleName('Translate');

  for (const name of ['Home', 'Decks', 'Leagues', 'Profile']) {
    await openTab(page, name);
    await expect(openOne).toHaveAccessibleName(name);
    await expectAccessible(page);
  }
});

test('a second tab says why it cannot open', async ({ page, context, server }) => {
  await openApp(page, server.url);
  const other = await context.newPage();
  await other.goto(server.url);
  await expect(other.getByText('open in another tab')).toBeVisible();
});

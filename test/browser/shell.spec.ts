import { signUpWithDecks } from './support/cards';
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
  await expectAccessible(other);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('every tab reads in Spanish after the system turns dark', async ({ page, server }) => {
    const profile = { nativeLang: 'es', targetLang: 'en' };
    await openApp(
      page,
      server.url,
      await signUpWithDecks(server, { Viaje: { dog: 'perro' } }, profile),
    );
    await expect(page.getByText('1 pendiente', { exact: true })).toBeVisible();
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('heading', { name: 'Wordwren' })).toHaveCSS(
      'color',
      'rgb(242, 245, 255)',
    );

    for (const name of ['Inicio', 'Traducir', 'Mazos', 'Ligas', 'Perfil']) {
      await openTab(page, name);
      await expectAccessible(page);
    }
  });
});

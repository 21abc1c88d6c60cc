import { logIn } from '../support/accounts';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures';
import { createAccount, field, openedTab, passOnboarding } from './support/sign-in';

test('a guest passes the three steps, starts on Translate, and is not asked again', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await field(page, 'My level').selectOption('B2');
  await field(page, 'My level').selectOption({ label: 'Not sure' });
  for (const onward of ['Continue', 'Continue', 'Not now', 'Continue as a guest']) {
    await expect(button(page, onward)).toBeVisible();
    await expectAccessible(page);
    await button(page, onward).click();
  }
  await expect(openedTab(page)).toHaveAccessibleName('Translate');

  await page.reload();
  await openTab(page, 'Profile');
  await expect(field(page, 'My level')).toHaveValue('A1');
});

test.describe('on a German phone in Tokyo', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Asia/Tokyo' });

  test('the answers seed a new account, which starts on Home', async ({ page, server }) => {
    await page.goto(server.url);
    await expect(field(page, 'I speak')).toHaveValue('de');
    await field(page, 'My level').selectOption('B1');
    await button(page, 'Continue').click();
    await page.getByRole('radio', { name: '50 XP a day' }).click();
    await button(page, 'Back').click();
    await field(page, 'I am learning').selectOption('ja');
    await passOnboarding(page, 'Allow notifications');
    await createAccount(page, ' Jana@Example.com ');

    await expect(openedTab(page)).toHaveAccessibleName('Home');
    expect((await logIn(server, 'jana@example.com')).body.user).toMatchObject({
      nativeLang: 'de',
      targetLang: 'ja',
      level: 'B1',
      dailyGoalXp: 50,
      timezone: 'Asia/Tokyo',
    });
  });
});

test('choosing Spanish as the native language turns the app to Spanish', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await field(page, 'I speak').selectOption('es');
  await expect(field(page, 'Aprendo')).toHaveValue('en');
  await expect(button(page, 'Continuar')).toBeVisible();
});

import {
  doubleTap,
  openDeck,
  revealAndGrade,
  signUpWithDecks,
  startReview,
  storedCards,
} from './support/cards';
import { button, expect, expectAccessible, openApp, test } from './support/fixtures';

const PETS = { Pets: { dog: 'perro', cat: 'gato', bird: 'pájaro' } };

async function storedGrades(server) {
  const { rows } = await server.db.query(
    'SELECT grade FROM review_logs WHERE NOT is_undone ORDER BY reviewed_at',
  );
  return rows.map(({ grade }) => grade);
}

test('check 3: Good on two successive due days gives 3 days', async ({ page, server }) => {
  const account = await signUpWithDecks(server, { Pets: { dog: 'perro' } });
  for (const day of ['2030-05-01', '2030-05-02']) {
    server.clock.set(`${day}T12:00:00Z`);
    await page.clock.setSystemTime(server.clock.now());
    await openApp(page, server.url, account);
    await startReview(page);
    await revealAndGrade(page, 'Good');
    await button(page, 'Done').click();
  }

  await expect.poll(() => storedCards(server, account)).toMatchObject([{ interval_days: 3 }]);
  const [card] = await storedCards(server, account);
  expect(card.due_at.toISOString()).toMatch(/^2030-05-05T12/);
  await startReview(page);
  await expect(page.getByText('Your next card is due in 3 days.')).toBeVisible();
  await expectAccessible(page);
});

test('check 4: Again on a 10-day card gives 1 day and a lapse', async ({ page, server }) => {
  const account = await signUpWithDecks(server, { Pets: { dog: 'perro' } });
  await server.db.query('UPDATE cards SET interval_days = 10, repetitions = 3, lapses = 2');
  await openApp(page, server.url, account);
  await startReview(page);

  await expect(button(page, 'dog')).toBeVisible();
  await expect(page.getByText('perro')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'dog').click();
  for (const label of ['Hard 12 days', 'Good 25 days', 'Easy 33 days'])
    await expect(button(page, label)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Again 1 day').click();
  await expect
    .poll(() => storedCards(server, account))
    .toMatchObject([{ interval_days: 1, lapses: 3 }]);
});

test('a review with an undo and a fix ends in a summary and an ungraded second go', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, await signUpWithDecks(server, PETS));
  await startReview(page);
  await revealAndGrade(page, 'Easy');
  await expect(page.getByText('2 / 3')).toBeVisible();
  await button(page, 'Undo last grade').click();
  await expect(page.getByText('1 / 3')).toBeVisible();

  await button(page, 'dog').click();
  await button(page, 'Edit card').click();
  await page.getByRole('textbox', { name: 'Back' }).fill('el perro');
  await button(page, 'Save').click();
  await button(page, /^Again/).click();
  await revealAndGrade(page, 'Good');
  await revealAndGrade(page, 'Hard');

  for (const name of ['3 reviewed', '+3 XP', '1 day streak'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await expect(page.getByText('67%')).toBeVisible();
  await expect(page.getByRole('img', { name: /: \d cards$/ }).first()).toHaveAccessibleName(
    /3 cards/,
  );
  await expectAccessible(page);

  await button(page, 'Practise the one you missed').click();
  await button(page, 'Show answer').click();
  await expect(page.getByText('el perro')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
  await expect.poll(() => storedGrades(server)).toEqual(['again', 'good', 'hard']);
});

test('the studied side is spoken, and its notes show only after the reveal', async ({
  page,
  server,
}) => {
  const account = await signUpWithDecks(server, { Pets: { dog: 'perro' } });
  await server.db.query(
    `UPDATE cards SET reading = 'pe-rro', gender = 'm', example_source = 'Ladra mucho.'`,
  );
  const spoken = new Set();
  page.on('request', (request) => {
    if (!request.url().endsWith('/tts')) return;
    const { text, lang } = request.postDataJSON();
    spoken.add(`${lang}: ${text}`);
  });
  await openApp(page, server.url, account);
  await startReview(page);
  const notes = page.getByText(/pe-rro|Ladra/);
  await expect(button(page, 'dog')).toBeVisible();
  await expect(notes).toHaveCount(0);

  await button(page, 'Show answer').click();
  await expect(notes).toHaveText(['pe-rro · m.', 'Ladra mucho.']);
  await expect.poll(() => [...spoken]).toEqual(['es: perro']);
});

test('an Arabic side that starts in Latin letters runs right to left', async ({ page, server }) => {
  const arabic = 'WiFi مجاني (24 ساعة).';
  const account = await signUpWithDecks(server, { Signs: { 'Free WiFi': arabic } });
  await server.db.query(`UPDATE cards SET back_lang = 'ar', lang = 'ar'`);
  await openApp(page, server.url, account);
  await startReview(page);
  await button(page, 'Show answer').click();
  await expect(page.getByText(arabic)).toHaveCSS('direction', 'rtl');
});

test('a double tap on the reveal grades nothing, and one on Good grades once', async ({
  page,
  server,
}) => {
  await openApp(page, server.url, await signUpWithDecks(server, PETS));
  await startReview(page);
  await doubleTap(button(page, 'Show answer'));
  await doubleTap(button(page, /^Good/));
  await expect(button(page, 'cat')).toBeVisible();
  await expect.poll(() => storedGrades(server)).toEqual(['good']);
});

test('killing the app midway loses no grade', async ({ page, server }) => {
  await openApp(page, server.url, await signUpWithDecks(server, PETS));
  await startReview(page);
  await page.route('**/sync', (route) => route.abort());
  await revealAndGrade(page, 'Good');
  await expect(page.getByText('2 / 3')).toBeVisible();
  await page.reload();
  await startReview(page);
  await expect(page.getByText('1 / 2')).toBeVisible();
});

test('one deck can be reviewed alone', async ({ page, server }) => {
  await openApp(
    page,
    server.url,
    await signUpWithDecks(server, { ...PETS, Food: { soup: 'sopa' } }),
  );
  await openDeck(page, 'Food');
  await button(page, 'Review this deck').click();
  await expect(button(page, 'soup')).toBeVisible();
  await expect(page.getByText('1 / 1')).toBeVisible();
});

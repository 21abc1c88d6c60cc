import { button, expect, openApp, test } from './support/fixtures';
import {
  holdTranslation,
  openHistory,
  resultPanel,
  resultText,
  sourceField,
  translate,
} from './support/translate';

test('typing is translated once it has paused for 600 ms', async ({ page, server }) => {
  const asked = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/translate')) asked.push(request.postDataJSON().text);
  });
  await page.clock.install();
  await openApp(page, server.url);
  await page.clock.pauseAt(Date.now() + 60_000);

  await sourceField(page).fill('car');
  await page.clock.runFor(599);
  await sourceField(page).fill('carpet');
  await page.clock.runFor(600);

  await expect.poll(() => asked).toEqual(['carpet']);
});

test('a slow answer to an older text, or to a cleared one, writes nothing', async ({
  page,
  server,
}) => {
  await openApp(page, server.url);
  const answerCar = await holdTranslation(page, 'car');
  await translate(page, 'carpet', 'alfombra');
  await answerCar();
  await expect(resultText(page)).toHaveText('alfombra');

  const answerDog = await holdTranslation(page, 'dog');
  await button(page, 'Clear text').click();
  await answerDog();

  await expect(page.getByText('Look it up, then keep it')).toBeVisible();
  await expect(resultPanel(page)).toBeHidden();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(await openHistory(page)).toHaveText([/^carpet/]);
});

test('the last result stays while the next one loads, but cannot be saved', async ({
  page,
  server,
}) => {
  await openApp(page, server.url);
  await translate(page, 'dog', 'perro');

  const answer = await holdTranslation(page, 'carpet');
  await expect(resultText(page)).toHaveText('perro');
  await expect(page.getByRole('radio', { checked: true })).toContainText('perro');
  await expect(button(page, 'Save as card')).toHaveCSS('pointer-events', 'none');

  await answer();
  await expect(resultText(page)).toHaveText('alfombra');
  await expect(button(page, 'Save as card')).toHaveCSS('pointer-events', 'auto');
});

test('a long paste is cut at 2,000 code points, with a notice', async ({ page, server }) => {
  const kept = `${'a'.repeat(1999)}😀`;
  await openApp(page, server.url);

  await translate(page, `${kept}xyz`, /😀$/);

  await expect(sourceField(page)).toHaveValue(kept);
  await expect(page.getByText('2,000 / 2,000')).toBeVisible();
  await expect(page.getByText('The text was cut')).toBeVisible();
  await sourceField(page).press('Backspace');
  await expect(page.getByText('The text was cut')).toBeHidden();
});

test('a composition survives an answer that arrives in the middle of it', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, server.url, { profile: { nativeLang: 'zh', targetLang: 'en' } });
  const keyboard = await context.newCDPSession(page);
  await expect(sourceField(page)).not.toHaveAttribute('maxlength');
  await sourceField(page).focus();

  await keyboard.send('Input.imeSetComposition', {
    text: 'nihao',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(resultText(page)).toBeVisible();
  await keyboard.send('Input.insertText', { text: '你好' });

  await expect(sourceField(page)).toHaveValue('你好');
  await expect(sourceField(page)).not.toHaveAttribute('maxlength');
  await expect(resultText(page)).toHaveText('hello');
});

import { button, expect, expectAccessible, openApp, test } from './support/fixtures';
import { speakingMicrophone, startRecording } from './support/microphone';
import { resultText, sourceField, translate } from './support/translate';

test.use(speakingMicrophone);

test('speech fills the field and is translated', async ({ page, server }) => {
  await openApp(page, server.url);
  await button(page, 'Swap languages').click();

  await startRecording(page, 'Speak');
  await expectAccessible(page);
  await button(page, 'Stop recording').click();

  await expect(sourceField(page)).toHaveValue('buenos días');
  await expect(resultText(page)).toHaveText(/good morning/i);
});

test('a cancelled recording is not sent, and silence leaves the text alone', async ({
  page,
  server,
}) => {
  let uploads = 0;
  await page.route('**/transcribe?*', (route) => {
    uploads += 1;
    return route.fulfill({ json: { text: '' } });
  });
  await openApp(page, server.url);
  await translate(page, 'dog', 'perro');

  await startRecording(page, 'Speak');
  await button(page, 'Cancel recording').click();
  await startRecording(page, 'Speak');
  await button(page, 'Stop recording').click();

  await expect(page.getByRole('alert')).toContainText('No speech was heard');
  await expect(sourceField(page)).toHaveValue('dog');
  expect(uploads).toBe(1);
});

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] });

  test('its button hides, and Settings is offered', async ({ page, server }) => {
    await openApp(page, server.url);
    await button(page, 'Speak').click();
    await expect(button(page, 'Open Settings')).toBeVisible();
    await expect(button(page, 'Speak')).toBeHidden();
  });
});

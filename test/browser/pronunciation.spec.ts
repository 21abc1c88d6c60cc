import { signUpWithDecks } from './support/cards';
import { button, expect, expectAccessible, openApp, test } from './support/fixtures';
import { speakingMicrophone, startRecording } from './support/microphone';

test.use(speakingMicrophone);

async function sayBuenosDiasFor(page, server, phrase) {
  await openApp(
    page,
    server.url,
    await signUpWithDecks(server, { Greetings: { greeting: phrase } }, { isPro: true }),
  );
  await page.getByText('1 card due').waitFor();
  await button(page, /^Pronunciation/).click();
  await expect(page.getByText(phrase, { exact: true })).toBeVisible();
  await startRecording(page, 'Record');
  await button(page, 'Stop recording').click();
}

test('check 10: "buenos días" said well scores 70 or more and adds 5 XP', async ({
  page,
  server,
}) => {
  await sayBuenosDiasFor(page, server, 'buenos días');
  await expect(page.getByRole('progressbar', { name: 'Score: 100 of 100' })).toBeVisible();
  await expect(page.getByText('+5 XP')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('5 of 20 XP today')).toBeVisible();
});

test('a wrong phrase scores under 70, marks its words and pays nothing', async ({
  page,
  server,
}) => {
  await sayBuenosDiasFor(page, server, 'buenos amigos');
  await expect(page.getByRole('progressbar', { name: 'Score: 50 of 100' })).toBeInViewport();
  await expect(page.getByText('Words to work on').locator('+ *')).toHaveText('amigos');
  await expect(page.getByText('What we heard').locator('+ *')).toHaveText('buenos días');
  await expectAccessible(page);

  await button(page, 'Next phrase').click();
  await expect(page.getByText('A phrase for travellers')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('0 of 20 XP today')).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import { ApiError } from '../../server/src/http/api-error';
import { button, expect, expectAccessible, test } from './support/fixtures';
import {
  followShortcut,
  loseNextReply,
  openPractice,
  paywall,
  shownText,
} from './support/practice';

const draft = (page) => page.getByRole('textbox', { name: 'Message' });
const firstReply = (page) => shownText(page, /^Buenas tardes/);
const countTurns = async ({ db }) => (await db.query('SELECT FROM tutor_turns')).rowCount;

async function enterCafe(page, server, profile) {
  const account = await openPractice(page, server, 'Tutor', profile);
  await button(page, /^Café Order/).click();
  return account;
}

async function say(page, text) {
  await draft(page).fill(text);
  await button(page, 'Send').click();
}

async function sendElsewhere({ http }, messages) {
  for (let sent = 0; sent < messages; sent += 1) {
    const message = {
      id: randomUUID(),
      conversationId: randomUUID(),
      scenario: 'hotel',
      text: 'Hola',
    };
    await http.post('/tutor/messages').send(message).expect(200);
  }
}

test("check 5: a free user's sixth message opens the Paywall and is not sent", async ({
  page,
  server,
}) => {
  await enterCafe(page, server);
  for (const left of [4, 3, 2, 1, 0]) {
    await say(page, 'Hola');
    await expect(shownText(page, new RegExp(`^${left} free messages? left`))).toBeVisible();
  }

  await say(page, 'La cuenta, por favor');
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(draft(page)).toHaveValue('La cuenta, por favor');
  expect(await countTurns(server)).toBe(5);
});

test('messages used on another device open the Paywall too, and subscribing lets the draft go', async ({
  page,
  server,
}) => {
  const account = await enterCafe(page, server);
  await draft(page).fill('Hola');
  await page.waitForLoadState('networkidle');
  await sendElsewhere(account, 5);

  await button(page, 'Send').click();
  await button(page, 'Subscribe').click();
  await button(page, 'Send').click();
  await expect(firstReply(page)).toBeVisible();
  await expect(shownText(page, /free messages? left/)).toBeHidden();
});

test('a reply has a correction, audio and words to save, and the conversation is kept', async ({
  page,
  server,
}) => {
  await enterCafe(page, server);
  await say(page, 'Yo querer cafe\u0301 ');
  await expect(firstReply(page)).toBeVisible();
  await expect(shownText(page, 'I would like a coffee, please.')).toBeVisible();
  await expect(draft(page)).toHaveValue('');
  await expectAccessible(page);

  const speech = page.waitForRequest('**/tts');
  await button(page, /^Play/).click();
  expect((await speech).postDataJSON()).toMatchObject({
    text: expect.stringMatching(/^Buenas tardes/),
    lang: 'es',
  });

  await button(page, 'Save “té” as a card').click();
  await button(page, 'Create deck and save').click();
  await expect
    .poll(async () => (await server.db.query('SELECT front, back FROM cards')).rows)
    .toEqual([{ front: 'té', back: 'tea' }]);

  await page.reload();
  await expect(shownText(page, '2 of 20 XP today')).toBeVisible();
  await followShortcut(page, 'Tutor');
  await expect(firstReply(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Café ·/).click();
  await expect(shownText(page, 'Yo querer café')).toBeVisible();
});

test('a failed message stays in the draft, costs nothing, and goes with Retry', async ({
  page,
  server,
}) => {
  await enterCafe(page, server);
  const { ask } = server.modelServer;
  server.modelServer.ask = () => Promise.reject(new ApiError('engine_timeout', 'Too slow.'));
  await say(page, 'Hola');
  await expect(page.getByRole('alert')).toContainText('took too long');
  await expect(draft(page)).toHaveValue('Hola');

  server.modelServer.ask = ask;
  await button(page, 'Retry').click();
  await expect(firstReply(page)).toBeVisible();
  await expect(draft(page)).toHaveValue('');
  await expect(shownText(page, '4 free messages left')).toBeVisible();
});

test('a message sent again after its reply was lost counts once', async ({ page, server }) => {
  await enterCafe(page, server);
  await loseNextReply(page, '/tutor/messages');
  await say(page, 'Hola');
  await expect(page.getByRole('alert')).toContainText('cannot be reached');

  await button(page, 'Send').click();
  await expect(firstReply(page)).toBeVisible();
  expect(await countTurns(server)).toBe(1);
});

test('a draft that is too long says so, and outlasts going offline and leaving', async ({
  page,
  server,
  context,
}) => {
  await enterCafe(page, server);
  const essay = '😀'.repeat(502);
  await draft(page).fill(essay);
  await expect(shownText(page, '2 characters too long')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await context.setOffline(true);
  await expect(shownText(page, 'You are offline')).toBeVisible();
  await button(page, 'Back').click();
  await context.setOffline(false);
  await button(page, /^Café Order/).click();
  await expect(draft(page)).toHaveValue(essay);
});

test('holding the microphone puts what was said in the draft, and it becomes Send', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await page.route('**/transcribe?lang=es', (route) =>
    route.fulfill({ json: { text: 'Un café' } }),
  );
  await enterCafe(page, server);
  await button(page, 'Hold to speak').hover();
  await page.mouse.down();
  await expect(shownText(page, /^0:(?!00)\d\d \//)).toBeVisible();
  await page.mouse.up();

  await expect(draft(page)).toHaveValue('Un café');
  await expect(button(page, 'Hold to speak')).toBeHidden();
  await expect(button(page, 'Send')).toBeEnabled();
});

test('a denied microphone hides its button and offers Settings, and typing still works', async ({
  page,
  server,
}) => {
  await enterCafe(page, server);
  await button(page, 'Hold to speak').click();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expect(button(page, 'Hold to speak')).toBeHidden();
  await expectAccessible(page);

  await say(page, 'Hola');
  await expect(firstReply(page)).toBeVisible();
});

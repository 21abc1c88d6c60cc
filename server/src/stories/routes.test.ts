import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  MODEL_FAILURES,
  replying,
  startPracticeServer,
  xpOf,
} from '@/test/support/practice-server';

function passage(text, ...nexts) {
  return { text, choices: nexts.map((next) => ({ label: `A: ${next.text}`, next })) };
}

const END = { text: 'Fin.' };
const STREET = passage('La calle.', END, END);
const STORY = {
  title: 'La llave',
  opening: passage('Ves una llave.', STREET, passage('El parque.', END, END, END)),
};

const server = await startPracticeServer(STORY);

const start = ({ http }, id = randomUUID()) => http.post('/stories').send({ id });
const move = ({ http }, { id }, nodeId) => http.post(`/stories/${id}/place`).send({ nodeId });
const storiesOf = async ({ http }) => (await http.get('/stories')).body.stories;

async function startReading() {
  const reader = await server.signUp({ isPro: true });
  return { reader, story: (await start(reader).expect(200)).body };
}

test('a story opens on a passage with its words split and its choices', async () => {
  const { story } = await startReading();
  expect(story).toMatchObject({
    title: 'La llave',
    lang: 'es',
    level: 'A1',
    currentNodeId: '1',
    completed: false,
  });
  expect(story.nodes).toHaveLength(8);
  const [{ text, words, choices }] = story.nodes;
  expect(words.map((span) => text.slice(...span))).toEqual(['Ves', 'una', 'llave']);
  expect(choices).toEqual([
    { label: 'A: La calle.', nextNodeId: '1.1' },
    { label: 'A: El parque.', nextNodeId: '1.2' },
  ]);
});

test('the place is kept, for another device too', async () => {
  const { reader, story } = await startReading();
  expect((await move(reader, story, '1.2')).body.xp).toBe(0);

  const { http } = await server.signIn(reader.user);
  const { body } = await http.get(`/stories/${story.id}`);
  expect(body).toEqual({ ...story, currentNodeId: '1.2' });
});

test('a story pays 15 XP once, through retries and a second reading', async () => {
  const { reader, story } = await startReading();
  await move(reader, story, '1.1');
  await Promise.all([1, 2, 3].map(() => move(reader, story, '1.1.2').expect(200)));
  for (const nodeId of ['1', '1.2', '1.2.3', '1']) await move(reader, story, nodeId).expect(200);

  expect(await xpOf(reader)).toBe(15);
  expect(await storiesOf(reader)).toMatchObject([{ completed: true, currentNodeId: '1' }]);
});

test('a reader cannot skip to an ending or leave the story', async () => {
  const { reader, story } = await startReading();
  await move(reader, story, '1.1.1').expect(409);
  await move(reader, story, 'nowhere').expect(409);
  expect(await xpOf(reader)).toBe(0);
});

test('a retried request gives one story', async () => {
  const reader = await server.signUp({ isPro: true });
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => start(reader, id).expect(200)));
  expect(await storiesOf(reader)).toHaveLength(1);
});

test("another user's story is not found", async () => {
  const { story } = await startReading();
  const stranger = await server.signUp({ isPro: true });
  await stranger.http.get(`/stories/${story.id}`).expect(404);
  await move(stranger, story, '1.1').expect(404);
  expect(await storiesOf(stranger)).toEqual([]);
});

const opening = (failure, ...nexts) => ({
  failure,
  code: 'engine_failed',
  ...replying({ ...STORY, opening: passage('Hola.', ...nexts) }),
});

test.each([
  ...MODEL_FAILURES,
  opening('1 choice', STREET),
  opening('4 choices', STREET, STREET, STREET, STREET),
  opening('a path with no ending', STREET, {
    text: 'Y luego…',
    choices: [{ label: 'Sí' }, { label: 'No' }],
  }),
])('$failure saves nothing', async (model) => {
  const reader = await server.signUp({ isPro: true });
  await server.setModel(model);
  expect((await start(reader)).body.error.code).toBe(model.code);
  expect(await storiesOf(reader)).toEqual([]);
});

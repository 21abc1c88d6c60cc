import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  MODEL_FAILURES,
  replying,
  startPracticeServer,
  xpOf,
} from '@/test/support/practice-server';

const QUESTION = {
  prompt: 'What does Ana buy?',
  rightAnswer: 'bread',
  wrongAnswers: ['milk', 'rice', 'fish'],
};
const SET = { passage: 'Ana compra pan.', questions: [QUESTION, QUESTION, QUESTION] };

const server = await startPracticeServer(SET);

const start = ({ http }, id = randomUUID()) => http.post('/listening').send({ id });
const answer = ({ http }, { id }, answers) =>
  http.post(`/listening/${id}/answers`).send({ answers });
const pick = (set, options) =>
  set.questions.map((question, index) => question.options.indexOf(options[index]));

test('a set has 3 questions of 4 options, and does not give its answers away', async () => {
  const { body } = await start(await server.signUp({ level: 'B1' })).expect(200);
  expect(body).toEqual({
    id: expect.any(String),
    lang: 'es',
    nativeLang: 'en',
    level: 'B1',
    passage: 'Ana compra pan.',
    words: [
      [0, 3],
      [4, 10],
      [11, 14],
    ],
    questions: Array(3).fill({ prompt: QUESTION.prompt, options: expect.any(Array) }),
  });
  expect(body.questions[0].options.toSorted()).toEqual(['bread', 'fish', 'milk', 'rice']);
});

test('the server marks the first answers, and pays 10 XP once', async () => {
  const learner = await server.signUp();
  const set = (await start(learner)).body;
  const answers = pick(set, ['bread', 'milk', 'bread']);
  const rightAnswers = pick(set, ['bread', 'bread', 'bread']);

  const tries = await Promise.all([1, 2, 3].map(() => answer(learner, set, answers)));
  const amended = await answer(learner, { id: set.id.toUpperCase() }, rightAnswers);
  for (const { body } of [...tries, amended])
    expect(body).toEqual({ answers, rightAnswers, score: 2, xp: 10 });
  expect(await xpOf(learner)).toBe(10);
});

test('a retried request gives the same set', async () => {
  const learner = await server.signUp();
  const id = randomUUID();
  const tries = await Promise.all([1, 2, 3].map(() => start(learner, id).expect(200)));
  const later = await start(learner, id);
  for (const { body } of tries) expect(body).toEqual(later.body);
});

test("another user's set, and answers that do not fit, are refused", async () => {
  const learner = await server.signUp();
  const set = (await start(learner)).body;
  await answer(await server.signUp(), set, [0, 0, 0]).expect(404);
  for (const answers of [
    [0, 0],
    [0, 0, 4],
    [0, 0, 0.5],
  ])
    await answer(learner, set, answers).expect(400);
  expect(await xpOf(learner)).toBe(0);
});

const withQuestions = (failure, ...questions) => ({
  failure,
  code: 'engine_failed',
  ...replying({ ...SET, questions: [QUESTION, QUESTION, ...questions] }),
});

test.each([
  ...MODEL_FAILURES,
  withQuestions('2 questions'),
  withQuestions('3 options', { ...QUESTION, wrongAnswers: ['milk', 'rice'] }),
  withQuestions('a repeated option', { ...QUESTION, wrongAnswers: ['milk', 'rice', 'Bread'] }),
])('$failure saves nothing', async (model) => {
  const learner = await server.signUp();
  const id = randomUUID();
  await server.setModel(model);
  expect((await start(learner, id)).body.error.code).toBe(model.code);
  await answer(learner, { id }, [0, 0, 0]).expect(404);
});

import { randomInt } from 'node:crypto';

import { OPTIONS_PER_QUESTION, QUESTIONS_PER_SET, type ListeningSet } from '@wordwren/core';
import { z } from 'zod';

import type { ModelServer } from '../engines/model-server/model-server';
import { askForLearner, modelText, type Learner } from '../practice/ask-for-learner';
import { randomTheme } from '../practice/random-theme';
import { splitWords } from '../words/split-words';

const MAX_TOKENS = 1500;

const TOPICS = [
  'an announcement at a railway station',
  'a voice message that changes a plan',
  'shopping at a market',
  'a family meal',
  'the weather for the weekend',
  'the first day at a new job',
  'the way to a museum',
  'a visit to the doctor',
  'a holiday that went wrong',
  'moving to a new flat',
  'a neighbour and their pet',
  'a festival in a small town',
];

const answerSchema = modelText(120);

const questionSchema = z
  .object({
    prompt: modelText(200),
    rightAnswer: answerSchema,
    wrongAnswers: z.array(answerSchema).length(OPTIONS_PER_QUESTION - 1),
  })
  .refine(({ rightAnswer, wrongAnswers }) => {
    const distinct = new Set([rightAnswer, ...wrongAnswers].map((answer) => answer.toLowerCase()));
    return distinct.size === OPTIONS_PER_QUESTION;
  }, 'repeats an option');

const replySchema = z.object({
  passage: modelText(900),
  questions: z.array(questionSchema).length(QUESTIONS_PER_SET),
});

export type WrittenSet = Omit<ListeningSet, 'id'> & { rightAnswers: number[] };

export async function writeSet(
  model: ModelServer,
  learner: Learner,
  signal: AbortSignal,
): Promise<WrittenSet> {
  const { passage, questions } = await askForLearner(model, learner, {
    prompt: 'listening',
    messages: randomTheme(TOPICS),
    reply: replySchema,
    maxTokens: MAX_TOKENS,
    signal,
  });
  // A model that places the right answer itself favours some places over others.
  const placed = questions.map((question) => ({
    ...question,
    place: randomInt(OPTIONS_PER_QUESTION),
  }));
  return {
    lang: learner.targetLang,
    nativeLang: learner.nativeLang,
    level: learner.level,
    passage,
    words: await splitWords(passage, learner.targetLang),
    questions: placed.map(({ prompt, rightAnswer, wrongAnswers, place }) => ({
      prompt,
      options: wrongAnswers.toSpliced(place, 0, rightAnswer),
    })),
    rightAnswers: placed.map(({ place }) => place),
  };
}

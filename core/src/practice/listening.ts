import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, type Contract } from '../contract';
import { spanSchema } from '../dictionary';
import { idSchema } from '../fields';
import { languageSchema } from '../languages';
import { LEVELS } from '../profile';

export const QUESTIONS_PER_SET = 3;
export const OPTIONS_PER_QUESTION = 4;

const questionSchema = z.object({ prompt: z.string(), options: z.array(z.string()) });

const listeningSetSchema = z.object({
  id: idSchema,
  lang: languageSchema,
  /** The language of the questions. */
  nativeLang: languageSchema,
  level: z.enum(LEVELS),
  passage: z.string(),
  words: z.array(spanSchema),
  questions: z.array(questionSchema),
});
export type ListeningSet = z.infer<typeof listeningSetSchema>;

/** For each question, the index of an option. */
const answersSchema = z.array(z.int().min(0).lt(OPTIONS_PER_QUESTION)).length(QUESTIONS_PER_SET);

const listeningMarksSchema = z.object({
  answers: answersSchema,
  rightAnswers: answersSchema,
  /** How many were right. */
  score: z.int(),
  xp: z.int(),
});
export type ListeningMarks = z.infer<typeof listeningMarksSchema>;

/** The app makes up the id. Repeating it gives the same set. */
export const newListeningSetContract = {
  method: 'post',
  path: '/listening',
  access: 'user',
  input: z.object({ id: idSchema }),
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: listeningSetSchema,
} satisfies Contract;

/** The first answers to a set stand. */
export const listeningAnswersContract = {
  method: 'post',
  path: '/listening/:id/answers',
  access: 'user',
  input: z.object({ id: idSchema, answers: answersSchema }),
  reply: listeningMarksSchema,
} satisfies Contract;

import { MAX_MESSAGE_LENGTH, type Level, type Turn, type TutorReply } from '@wordwren/core';
import { z } from 'zod';

import type { ModelRequest, ModelServer } from '../engines/model-server/model-server';
import { askForLearner, modelText } from '../practice/ask-for-learner';
import { readingOf } from '../words/reading';
import type { Setting } from './conversations';

export const REMEMBERED_TURNS = 10;
// In any script, this leaves room for the prompt and the reply in a context of 4,096 tokens.
const REMEMBERED_BYTES = 5000;
const MAX_TOKENS = 800;
const MAX_NEW_WORDS = 3;

// The correction comes first, so that the model has understood the message before it answers.
const replySchema = z.object({
  correction: z
    .object({ text: modelText(2 * MAX_MESSAGE_LENGTH), explanation: modelText(300) })
    .nullable(),
  text: modelText(500),
  newWords: z
    .array(z.object({ word: modelText(60), translation: modelText(80) }))
    .max(MAX_NEW_WORDS),
});

type Question = {
  setting: Setting;
  level: Level;
  history: Turn[];
  text: string;
  signal: AbortSignal;
};

function recall(history: Turn[]): ModelRequest<unknown>['messages'] {
  if (Buffer.byteLength(JSON.stringify(history)) > REMEMBERED_BYTES)
    return recall(history.slice(1));
  return history.flatMap(({ text, reply: { correction, ...answer } }) => [
    { role: 'user', content: text },
    { role: 'assistant', content: JSON.stringify({ correction, ...answer }) },
  ]);
}

export async function writeReply(
  model: ModelServer,
  { setting, level, history, text, signal }: Question,
): Promise<TutorReply> {
  const learner = { targetLang: setting.lang, nativeLang: setting.nativeLang, level };
  const reply = await askForLearner(model, learner, {
    prompt: 'tutor',
    values: { scenario: setting.scenario },
    messages: [...recall(history), { role: 'user', content: text }],
    reply: replySchema,
    maxTokens: MAX_TOKENS,
    signal,
  });
  // Models sometimes "correct" a message to itself, or list a word twice.
  const distinctWords = [...new Map(reply.newWords.map((entry) => [entry.word, entry])).values()];
  return {
    text: reply.text,
    correction: reply.correction?.text === text ? null : reply.correction,
    newWords: await Promise.all(
      distinctWords.map(async (entry) => ({
        ...entry,
        reading: await readingOf(entry.word, setting.lang),
      })),
    ),
  };
}

import { OPENING_NODE_ID, type Language, type Story, type StoryNode } from '@wordwren/core';
import { z } from 'zod';

import type { ModelServer } from '../engines/model-server/model-server';
import { askForLearner, modelText, type Learner } from '../practice/ask-for-learner';
import { randomTheme } from '../practice/random-theme';
import { splitWords } from '../words/split-words';

const MAX_TOKENS = 3000;

const PREMISES = [
  'You take the wrong suitcase at the airport.',
  'A dog follows you home from the market.',
  'You miss the last train in a small town.',
  'You find an old key in a library book.',
  'A neighbour asks you to mind their shop for an hour.',
  'The lights go out during a dinner party.',
  'A letter arrives fifty years late.',
  'Fog comes down on your walk in the mountains.',
  'You are mistaken for a famous cook.',
  'A ferry leaves you on the wrong island.',
];

type Passage = { text: string; choices?: { label: string; next: Passage }[] };

const endingSchema = z.object({ text: modelText(500) });

function branchingTo(next: z.ZodType<Passage>): z.ZodType<Passage> {
  const choice = z.object({ label: modelText(100), next });
  return endingSchema.extend({ choices: z.array(choice).min(2).max(3) });
}

// A tree of fixed depth can hold no loop and no choice that leads nowhere, so every path ends.
const replySchema = z.object({
  title: modelText(80),
  opening: branchingTo(branchingTo(endingSchema)),
});

export type WrittenStory = Pick<Story, 'title' | 'lang' | 'level' | 'nodes'>;

async function toNodes(
  { text, choices = [] }: Passage,
  id: string,
  lang: Language,
): Promise<StoryNode[]> {
  const branches = choices.map((choice, index) => ({
    ...choice,
    nextNodeId: `${id}.${index + 1}`,
  }));
  const later = await Promise.all(
    branches.map(({ next, nextNodeId }) => toNodes(next, nextNodeId, lang)),
  );
  const node = {
    id,
    text,
    words: await splitWords(text, lang),
    choices: branches.map(({ label, nextNodeId }) => ({ label, nextNodeId })),
  };
  return [node, ...later.flat()];
}

export async function writeStory(
  model: ModelServer,
  learner: Learner,
  signal: AbortSignal,
): Promise<WrittenStory> {
  const { targetLang: lang, level } = learner;
  const { title, opening } = await askForLearner(model, learner, {
    prompt: 'story',
    messages: randomTheme(PREMISES),
    reply: replySchema,
    maxTokens: MAX_TOKENS,
    signal,
  });
  return { title, lang, level, nodes: await toNodes(opening, OPENING_NODE_ID, lang) };
}

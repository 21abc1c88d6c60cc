import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, nothing, type Contract } from '../contract';
import { spanSchema } from '../dictionary';
import { idSchema } from '../fields';
import { languageSchema } from '../languages';
import { LEVELS } from '../profile';
import { userText } from '../text';

const MAX_NODE_ID_LENGTH = 20;

const storyNodeSchema = z.object({
  id: z.string(),
  text: z.string(),
  words: z.array(spanSchema),
  /** An ending has none. */
  choices: z.array(z.object({ label: z.string(), nextNodeId: z.string() })),
});
export type StoryNode = z.infer<typeof storyNodeSchema>;

const storySummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  lang: languageSchema,
  level: z.enum(LEVELS),
  currentNodeId: z.string(),
  /** Stays true when the story is read again. */
  completed: z.boolean(),
});
export type StorySummary = z.infer<typeof storySummarySchema>;

const storySchema = storySummarySchema.extend({ nodes: z.array(storyNodeSchema) });
export type Story = z.infer<typeof storySchema>;

/** The newest first. */
export const storiesContract = {
  method: 'get',
  path: '/stories',
  access: 'pro',
  input: nothing,
  reply: z.object({ stories: z.array(storySummarySchema) }),
} satisfies Contract;

/** The app makes up the id. Repeating it gives the same story. */
export const newStoryContract = {
  method: 'post',
  path: '/stories',
  access: 'pro',
  input: z.object({ id: idSchema }),
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: storySchema,
} satisfies Contract;

export const storyContract = {
  method: 'get',
  path: '/stories/:id',
  access: 'pro',
  input: z.object({ id: idSchema }),
  reply: storySchema,
} satisfies Contract;

/** Follows a choice of the current passage, or goes back to the opening. */
export const storyPlaceContract = {
  method: 'post',
  path: '/stories/:id/place',
  access: 'pro',
  input: z.object({ id: idSchema, nodeId: userText(MAX_NODE_ID_LENGTH) }),
  reply: z.object({ story: storySchema, xp: z.int() }),
} satisfies Contract;

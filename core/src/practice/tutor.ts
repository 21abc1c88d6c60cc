import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, nothing, type Contract } from '../contract';
import { idSchema } from '../fields';
import { languageSchema } from '../languages';
import { userText } from '../text';

export const SCENARIOS = ['cafe', 'hotel', 'free-talk'] as const;
export const FREE_MESSAGES_PER_DAY = 5;
export const MAX_MESSAGE_LENGTH = 500;

export type Scenario = (typeof SCENARIOS)[number];

const tutorReplySchema = z.object({
  text: z.string(),
  /** The learner's message put right, and why, in their own language. */
  correction: z.object({ text: z.string(), explanation: z.string() }).nullable(),
  newWords: z.array(
    z.object({ word: z.string(), reading: z.string().optional(), translation: z.string() }),
  ),
});
export type TutorReply = z.infer<typeof tutorReplySchema>;

/** A learner's message with the tutor's reply. Neither is stored without the other. */
const turnSchema = z.object({ id: idSchema, text: z.string(), reply: tutorReplySchema });
export type Turn = z.infer<typeof turnSchema>;

const conversationSchema = z.object({
  lang: languageSchema,
  nativeLang: languageSchema,
  turns: z.array(turnSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

const conversationSummarySchema = z.object({
  id: idSchema,
  scenario: z.enum(SCENARIOS),
  lang: languageSchema,
  lastReply: z.string(),
  updatedAt: z.iso.datetime(),
});
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

/** The newest first. */
export const conversationsContract = {
  method: 'get',
  path: '/tutor/conversations',
  access: 'user',
  input: nothing,
  reply: z.object({ conversations: z.array(conversationSummarySchema) }),
} satisfies Contract;

/** One that has not begun is empty, and in the user's present languages. */
export const conversationContract = {
  method: 'get',
  path: '/tutor/conversations/:id',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: conversationSchema,
} satisfies Contract;

/** The app makes up both ids. A repeated `id` gets the first reply again. */
export const tutorMessageContract = {
  method: 'post',
  path: '/tutor/messages',
  access: 'user',
  input: z.object({
    id: idSchema,
    conversationId: idSchema,
    scenario: z.enum(SCENARIOS),
    text: userText(MAX_MESSAGE_LENGTH),
  }),
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: turnSchema,
} satisfies Contract;

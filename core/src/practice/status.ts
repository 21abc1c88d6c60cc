import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, nothing, type Contract } from '../contract';

const TRAVEL_MS = 5000;

/** The server gives up on the model just before the app would, so that the app hears why. */
export const PRACTICE_TIMEOUT_MS = MODEL_ROUTE_TIMEOUT_MS - TRAVEL_MS;

export const practiceStatusContract = {
  method: 'get',
  path: '/practice',
  access: 'user',
  input: nothing,
  reply: z.object({
    /** Whether the server has a model for the tutor, listening and stories. */
    hasModel: z.boolean(),
    /** Pro users spend none. */
    freeMessagesLeft: z.int(),
  }),
} satisfies Contract;

import { z } from 'zod';

import { nothing, type Contract } from '../contract';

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

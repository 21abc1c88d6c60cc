import { z } from 'zod';

import { idSchema, momentSchema, stampSchema } from '../fields';
import { userText } from '../text';

export const MAX_DECK_NAME_LENGTH = 50;

export const deckNameSchema = userText(MAX_DECK_NAME_LENGTH);

export const deckSchema = z.object({
  id: idSchema,
  /** Null once deleted. A deleted deck that still has cards shows as "Recovered". */
  name: deckNameSchema.nullable(),
  isFavorite: z.boolean(),
  createdAt: momentSchema,
  updatedAt: momentSchema,
  nameStamp: stampSchema,
  favoriteStamp: stampSchema,
});
export type Deck = z.infer<typeof deckSchema>;

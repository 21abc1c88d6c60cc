import { z } from 'zod';

import { cardTextSchema, deckNameSchema, reviewLogSchema, reviewStateSchema } from '../cards';
import { idSchema as id, momentSchema, stampSchema as stamp } from '../fields';
import { historyEntrySchema } from '../history';
import { localDateSchema } from '../local-date';
import { profileSchema } from '../profile';

function change<Kind extends string, Fields extends z.ZodRawShape>(kind: Kind, fields: Fields) {
  return z.object({ kind: z.literal(kind), ...fields });
}

/** One thing that a user did on a device. */
export const changeSchema = z.discriminatedUnion('kind', [
  change('deck.create', { deckId: id, name: deckNameSchema, createdAt: momentSchema, stamp }),
  change('deck.rename', {
    deckId: id,
    name: deckNameSchema,
    /** The user saw the deck as "Recovered", so this name brings it back. */
    wasRecovered: z.boolean(),
    stamp,
  }),
  change('deck.star', { deckId: id, isFavorite: z.boolean(), stamp }),
  change('deck.delete', { deckId: id }),

  change('card.create', {
    cardId: id,
    deckId: id,
    text: cardTextSchema,
    createdAt: momentSchema,
    createdDate: localDateSchema,
    stamp,
  }),
  change('card.edit', { cardId: id, text: cardTextSchema, stamp }),
  // A move carries the text, in case the card has meanwhile been deleted with its old deck.
  change('card.move', { cardId: id, deckId: id, text: cardTextSchema, textStamp: stamp, stamp }),
  change('card.delete', { cardId: id }),
  change('card.deleteWithDeck', { cardId: id, deckId: id }),

  change('log.add', {
    logId: id,
    ...reviewLogSchema.omit({ id: true, newInterval: true }).shape,
    result: reviewStateSchema,
  }),
  change('log.undo', { logId: id, cardId: id }),

  change('history.save', { entryId: id, entry: historyEntrySchema.omit({ id: true }) }),
  change('history.delete', { entryId: id }),

  change('profile.set', { fields: profileSchema.partial(), stamp }),
]);

export type Change = z.infer<typeof changeSchema>;

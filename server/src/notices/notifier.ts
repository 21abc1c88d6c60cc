import type { Queryable } from '../database/pool';
import type { Infrastructure } from '../infrastructure';

export type Notice = { userId: string } & (
  | {
      kind: 'favoriteDeck';
      deckId: string;
      deckName: string;
      newCards: number;
      exceptSignInId: string;
    }
  | { kind: 'achievement'; achievement: string }
  | { kind: 'league'; rank: number; tier: string; outcome: 'promoted' | 'stayed' | 'demoted' }
);

export type Notifier = {
  /** The notices are sent once `tx` commits, to users who have their kind switched on. */
  queue(tx: Queryable, notices: Notice[]): Promise<void>;
};

export async function createNotifier(_infrastructure: Infrastructure): Promise<Notifier> {
  return { queue: async () => {} };
}

import { createDeck } from '@/db/decks';
import { addCard } from '@/test/support/test-database';
import { createDevice } from '@/test/support/test-device';

import { blockWrites } from './deployment';

/** A device has synced "uno". Its sync of "dos" has written the card, but has not committed. */
export async function startHalfDoneSync(server) {
  const account = await server.signUp();
  const device = await createDevice(server, account);
  const deck = await createDeck(device.db, 'Numbers');
  await addCard(device.db, deck.id, 'uno');
  await device.sync();

  await addCard(device.db, deck.id, 'dos');
  const { untilReached, release } = await blockWrites(server, 'sync_states');
  const outcome = device.sync().then(
    () => 'stored',
    (failure) => failure,
  );
  await untilReached();
  return { account, device, outcome, release };
}

export async function storedWords({ db }) {
  const { rows } = await db.query('SELECT front FROM cards ORDER BY seq');
  return rows.map(({ front }) => front);
}

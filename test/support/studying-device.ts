import { createDeck } from '../../db/decks';
import { gradeCard } from '../../db/grades';
import { addCard } from './test-database';
import { createDevice } from './test-device';

/** A device with a deck, on which a test saves and reviews new cards and then syncs. */
export async function createStudyingDevice(server, account) {
  const device = await createDevice(server, account);
  const deck = await createDeck(device.db, 'Travel');
  let saved = 0;

  async function save(count: number) {
    const cards = [];
    while (cards.length < count)
      cards.push(await addCard(device.db, deck.id, `palabra ${++saved}`));
    await device.sync();
    return cards;
  }

  async function study(count: number) {
    const gradings = [];
    for (const card of await save(count)) gradings.push(await gradeCard(device.db, card, 'good'));
    await device.sync();
    return gradings;
  }

  return { ...device, deck, save, study };
}

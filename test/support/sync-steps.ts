import { DAILY_GOALS, GRADES, LEVELS } from '@wordwren/core';

import { findCard, listCards } from '../../db/card-list';
import { deleteCard, editCard, moveCard } from '../../db/cards';
import { listDecks } from '../../db/deck-list';
import { createDeck, deleteDeck, renameDeck, starDeck } from '../../db/decks';
import { gradeCard, undoGrade, type Grading } from '../../db/grades';
import { clearHistory, recordTranslation } from '../../db/history';
import { updateProfile } from '../../db/profile';
import { readSyncRequest } from '../../db/sync-state';
import { exchange } from '../../services/sync/exchange';
import { DAY_MS } from './durations';
import { addCard, EVERYTHING } from './test-database';
import type { TestDevice } from './test-device';

const WORDS = ['go', 'good', 'good night', 'dog', 'cat', 'bank', 'bench', 'train'];
const CLOCK_ERRORS_MS = [0, 5000, -5000, DAY_MS, -DAY_MS, 365 * DAY_MS, -365 * DAY_MS];

/** What the users of an account's devices did, for judging the outcome. */
export function createWorld(devices: TestDevice[], clock) {
  return {
    devices,
    clock,
    requests: [],
    gradings: new Map<TestDevice, Grading[]>(devices.map((device) => [device, []])),
    saved: new Set<string>(),
    moved: new Set<string>(),
    deleted: new Set<string>(),
    deletedWithDeck: new Set<string>(),
  };
}

/** A step makes its choices with `pick`, which is random but seeded. */
type Step = {
  world: ReturnType<typeof createWorld>;
  device: TestDevice;
  pick: <Item>(items: readonly Item[]) => Item;
};

function withDeck(act) {
  return async (step: Step) => {
    const { db } = step.device;
    const deck = step.pick(await listDecks(db)) ?? (await createDeck(db, 'Only'));
    await act({ ...step, db, deck });
  };
}

const CARD_ACTIONS = {
  edit: ({ device, pick }: Step, card) => editCard(device.db, card.id, { back: pick(WORDS) }),
  async move({ world, device, pick }: Step, card) {
    const deck = pick((await listDecks(device.db)).filter(({ id }) => id !== card.deckId));
    if (!deck) return;
    world.moved.add(card.id);
    await moveCard(device.db, card.id, deck.id);
  },
  async grade({ world, device, pick }: Step, card) {
    world.gradings.get(device).push(await gradeCard(device.db, card, pick(GRADES)));
  },
  async delete({ world, device }: Step, card) {
    world.deleted.add(card.id);
    await deleteCard(device.db, card.id);
  },
  async deleteItsDeck({ world, device }: Step, { deckId }) {
    const cards = await listCards(device.db, deckId, EVERYTHING);
    for (const card of cards) world.deletedWithDeck.add(card.id);
    await deleteDeck(device.db, deckId);
  },
};

async function actOnCard(step: Step, cardId: string) {
  const card = await findCard(step.device.db, cardId);
  const { edit, move, grade } = CARD_ACTIONS;
  const act = step.pick([...Object.values(CARD_ACTIONS), edit, edit, move, move, grade, grade]);
  if (card) await act(step, card);
}

export const USER_STEPS = {
  createDeck: ({ device, pick }: Step) => createDeck(device.db, pick(WORDS)),
  renameDeck: withDeck(({ db, deck, pick }) => renameDeck(db, deck.id, pick(WORDS))),
  starDeck: withDeck(({ db, deck }) => starDeck(db, deck.id, !deck.isFavorite)),
  save: withDeck(async ({ world, db, deck }) => {
    world.saved.add((await addCard(db, deck.id, `word ${world.saved.size}`)).id);
  }),
  actOnCard: (step: Step) => actOnCard(step, step.pick([...step.world.saved])),
  async allActOnOneCard(step: Step) {
    const cardId = step.pick([...step.world.saved]);
    for (const device of step.world.devices) {
      step.world.clock.advance(step.pick([0, 1000]));
      await actOnCard({ ...step, device }, cardId);
    }
  },
  async undo({ world, device }: Step) {
    const grading = world.gradings.get(device).pop();
    if (grading) await undoGrade(device.db, grading);
  },
  translate: ({ device, pick }: Step) =>
    recordTranslation(device.db, {
      sourceLang: 'en',
      targetLang: 'es',
      sourceText: pick(WORDS),
      translatedText: pick(WORDS),
      inputMode: 'text',
    }),
  clearHistory: ({ device }: Step) => clearHistory(device.db),
  setProfile: ({ device, pick }: Step) =>
    updateProfile(device.db, pick([{ level: pick(LEVELS) }, { dailyGoalXp: pick(DAILY_GOALS) }])),
  setClock({ device, pick }: Step) {
    device.clock.errorMs = pick(CLOCK_ERRORS_MS);
  },
};

export const NETWORK_STEPS = {
  sync: ({ device }: Step) => device.sync(),
  syncOnePage: ({ device, pick }: Step) => device.syncOnce(pick([1, 2, 3])),
  syncAllAtOnce: ({ world }: Step) => Promise.all(world.devices.map((each) => each.syncOnce())),
  async loseReply({ world, device }: Step) {
    const request = await readSyncRequest(device.db);
    world.requests.push(() => device.send(request));
    await device.send(request);
  },
  repeatOldRequest: ({ world, pick }: Step) => pick(world.requests)?.(),
  sendTwiceAtOnce: ({ device }: Step) =>
    exchange(device.db, async (request) => {
      const [reply] = await Promise.all([device.send(request), device.send(request)]);
      return reply;
    }),
  actDuringSync: (step: Step) =>
    exchange(step.device.db, (request) =>
      step.device.send(request).finally(() => step.pick(Object.values(USER_STEPS))(step)),
    ),
};

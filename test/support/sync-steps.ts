import { DAILY_GOALS, GRADES, LEVELS } from '@wordwren/core';

import { listCards } from '../../db/card-list';
import { deleteCard, editCard, moveCard } from '../../db/cards';
import { listDecks } from '../../db/deck-list';
import { createDeck, deleteDeck, renameDeck, starDeck } from '../../db/decks';
import { gradeCard, undoGrade, type Grading } from '../../db/grades';
import { clearHistory, recordTranslation } from '../../db/history';
import { updateProfile } from '../../db/profile';
import { readSyncRequest } from '../../db/sync-state';
import { exchange } from '../../services/sync/exchange';
import { addCard, EVERYTHING } from './test-database';
import type { TestDevice } from './test-device';

const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, 5000, -5000, DAY_MS, -DAY_MS, 365 * DAY_MS, -365 * DAY_MS];

/** What the users of an account's devices did, for judging the outcome. */
export function createWorld(devices: TestDevice[]) {
  return {
    devices,
    requests: [],
    gradings: new Map<TestDevice, Grading[]>(devices.map((device) => [device, []])),
    saved: new Set<string>(),
    moved: new Set<string>(),
    deleted: new Set<string>(),
    deletedWithDeck: new Set<string>(),
  };
}

/** `choice` is a random number, from which a step takes whatever it must choose. */
type Step = { world: ReturnType<typeof createWorld>; device: TestDevice; choice: number };

const pick = (items, choice) => items[choice % items.length];

function withDeck(act) {
  return async (step: Step) => {
    const { db } = step.device;
    const deck = pick(await listDecks(db), step.choice) ?? (await createDeck(db, 'Only'));
    await act({ ...step, db, deck, cards: await listCards(db, deck.id, EVERYTHING) });
  };
}

function withCard(act) {
  return withDeck((step) => {
    const card = pick(step.cards, Math.floor(step.choice / 7));
    return card && act({ ...step, card, choice: Math.floor(step.choice / 49) });
  });
}

export const USER_STEPS = {
  createDeck: ({ device, choice }: Step) => createDeck(device.db, `Deck ${choice}`),
  renameDeck: withDeck(({ db, deck, choice }) => renameDeck(db, deck.id, `Name ${choice}`)),
  starDeck: withDeck(({ db, deck }) => starDeck(db, deck.id, !deck.isFavorite)),
  deleteDeck: withDeck(async ({ world, db, deck, cards }) => {
    for (const card of cards) world.deletedWithDeck.add(card.id);
    await deleteDeck(db, deck.id);
  }),
  save: withDeck(async ({ world, db, deck }) => {
    world.saved.add((await addCard(db, deck.id, `word ${world.saved.size}`)).id);
  }),
  edit: withCard(({ db, card, choice }) => editCard(db, card.id, { back: `meaning ${choice}` })),
  move: withCard(async ({ world, db, card, choice }) => {
    const others = (await listDecks(db)).filter(({ id }) => id !== card.deckId);
    if (others.length === 0) return;
    world.moved.add(card.id);
    await moveCard(db, card.id, pick(others, choice).id);
  }),
  deleteCard: withCard(async ({ world, db, card }) => {
    world.deleted.add(card.id);
    await deleteCard(db, card.id);
  }),
  grade: withCard(async ({ world, device, card, choice }) => {
    world.gradings.get(device).push(await gradeCard(device.db, card, pick(GRADES, choice)));
  }),
  async undo({ world, device }: Step) {
    const grading = world.gradings.get(device).pop();
    if (grading) await undoGrade(device.db, grading);
  },
  translate: ({ device, choice }: Step) =>
    recordTranslation(device.db, {
      sourceLang: 'en',
      targetLang: 'es',
      sourceText: pick(['go', 'good', 'good night', 'dog'], choice),
      translatedText: `texto ${choice}`,
      inputMode: 'text',
    }),
  clearHistory: ({ device }: Step) => clearHistory(device.db),
  setProfile: ({ device, choice }: Step) =>
    updateProfile(
      device.db,
      pick([{ level: pick(LEVELS, choice) }, { dailyGoalXp: pick(DAILY_GOALS, choice) }], choice),
    ),
  setClock({ device, choice }: Step) {
    device.clock.errorMs = pick(CLOCK_ERRORS_MS, choice);
  },
};

export const NETWORK_STEPS = {
  sync: ({ device }: Step) => device.sync(),
  syncOnePage: ({ device, choice }: Step) => device.syncOnce(pick([1, 2, 3], choice)),
  syncAllAtOnce: ({ world }: Step) => Promise.all(world.devices.map((each) => each.syncOnce())),
  async loseReply({ world, device }: Step) {
    const request = await readSyncRequest(device.db);
    world.requests.push(() => device.send(request));
    await device.send(request);
  },
  repeatOldRequest: ({ world, choice }: Step) => pick(world.requests, choice)?.(),
  sendTwiceAtOnce: ({ device }: Step) =>
    exchange(device.db, async (request) => {
      const [reply] = await Promise.all([device.send(request), device.send(request)]);
      return reply;
    }),
  actDuringSync: (step: Step) =>
    exchange(step.device.db, (request) =>
      step.device.send(request).finally(() => pick(Object.values(USER_STEPS), step.choice)(step)),
    ),
};

import type { Page } from '@playwright/test';
import { DEFAULT_PROFILE, toCardText } from '@wordwren/core';

import { saveCard } from '../../../db/cards';
import { createDeck } from '../../../db/decks';
import { createDevice } from '../../support/test-device';
import { button, openTab } from './fixtures';

/** Makes an account whose decks hold English fronts with Spanish backs, as `{ Travel: { dog: 'perro' } }`. */
export async function signUpWithDecks(
  server,
  decks: Record<string, Record<string, string>>,
  user = {},
) {
  const account = await server.signUp(user);
  const device = await createDevice(server, account);
  for (const [name, cards] of Object.entries(decks)) {
    const deck = await createDeck(device.db, name);
    for (const [front, back] of Object.entries(cards)) {
      const draft = { front: { text: front, lang: 'en' }, back: { text: back, lang: 'es' } };
      await saveCard(device.db, deck.id, toCardText(draft, DEFAULT_PROFILE));
    }
  }
  await device.sync();
  return account;
}

/** The account's cards as the server has them, with their deck's name. */
export async function storedCards(server, { user }) {
  const { rows } = await server.db.query(
    `SELECT cards.*, decks.name AS deck FROM cards JOIN decks ON decks.id = deck_id
     WHERE cards.user_id = $1 AND NOT is_deleted ORDER BY cards.created_at, front`,
    [user.id],
  );
  return rows;
}

export async function openDeck(page: Page, name: string) {
  await openTab(page, 'Decks');
  await button(page, new RegExp(`^${name} [\\d,]+ card`)).click();
}

export async function startReview(page: Page) {
  await openTab(page, 'Decks');
  await button(page, 'Review all').click();
}

export async function revealAndGrade(page: Page, grade: string) {
  await button(page, 'Show answer').click();
  await button(page, new RegExp(`^${grade}`)).click();
}

/** Two taps 50 ms apart, the second on whatever is there by then. */
export async function doubleTap(target) {
  await target.click({ trial: true });
  await target.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = () => document.elementFromPoint(x + width / 3, y + height / 2).click();
    tap();
    await new Promise((resolve) => setTimeout(resolve, 50));
    tap();
  });
}

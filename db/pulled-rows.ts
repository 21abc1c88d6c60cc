import type { SyncReply } from '@wordwren/core';

import { putCards } from './card-rows';
import type { Turn } from './database';
import { putDecks } from './decks';
import { putHistory } from './history';
import { findQueuedIds, PROFILE_SUBJECT } from './outbox';
import { putProfile } from './profile';
import { deleteLogs, putLogs } from './review-logs';
import { deleteRows } from './statements';

/**
 * Replaces local rows with the server's, except those with a change still queued. The server sends
 * such a row again when it gets the change.
 */
export async function storePulledRows(
  turn: Turn,
  { rows, profile, profileStamp }: SyncReply,
): Promise<void> {
  const queued = await findQueuedIds(turn, [
    PROFILE_SUBJECT,
    ...[...rows.decks, ...rows.cards, ...rows.history].map(({ id }) => id),
    ...rows.deletedCardIds,
    ...rows.deletedHistoryIds,
    ...rows.logs.map(({ cardId }) => cardId),
  ]);
  const isFreeId = (id: string) => !queued.has(id);
  const isFree = ({ id }: { id: string }) => isFreeId(id);

  await putDecks(turn, rows.decks.filter(isFree));
  await putCards(turn, rows.cards.filter(isFree));
  await deleteRows(turn, 'cards', rows.deletedCardIds.filter(isFreeId));
  await putHistory(turn, rows.history.filter(isFree));
  await deleteRows(turn, 'history', rows.deletedHistoryIds.filter(isFreeId));
  await putLogs(turn, rows.logs.filter(isFree));
  await deleteLogs(turn, rows.undoneLogs);
  if (isFreeId(PROFILE_SUBJECT)) await putProfile(turn, profile, profileStamp);
}

import { newReviewState, type ReviewState } from '@wordwren/core';

import type { Batch } from './batch';
import { queryOwned, type Owner } from './tables';

/** Gives each card whose logs changed the schedule of its highest-stamped log that is not undone. */
export async function rescheduleCards(owner: Owner, batch: Batch): Promise<void> {
  const cardIds = [...new Set(batch.logs.changed().map((log) => log.cardId))];
  if (cardIds.length === 0) return;

  const holders = await queryOwned<ReviewState & { id: string }>(
    owner,
    `SELECT card.id, holder.* FROM unnest($2::uuid[]) AS card (id), LATERAL (
       SELECT ease_factor AS "easeFactor", new_interval AS "intervalDays", repetitions, lapses,
         due_at AS "dueAt", due_date AS "dueDate", schedule_stamp AS "scheduleStamp"
       FROM review_logs WHERE user_id = $1 AND card_id = card.id AND NOT is_undone
       ORDER BY schedule_stamp DESC, seq DESC LIMIT 1
     ) AS holder`,
    [cardIds],
  );
  const states = new Map(holders.map(({ id, ...state }) => [id, state]));

  for (const cardId of cardIds) {
    const card = batch.cards.get(cardId);
    const state = states.get(cardId) ?? newReviewState(card.createdAt, card.createdDate);
    batch.cards.put({ ...card, ...state, updatedAt: batch.updatedAt });
  }
}

import type { ConversationSummary, Language, Scenario, Turn } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';

/** What a conversation began with. It keeps these when the user's profile changes. */
export type Setting = { id: string; scenario: Scenario; lang: Language; nativeLang: Language };

export async function findSetting(
  db: Queryable,
  userId: string,
  id: string,
): Promise<Setting | undefined> {
  const { rows } = await db.query<Setting>(
    `SELECT id, scenario, lang, native_lang AS "nativeLang"
     FROM tutor_conversations WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return rows[0];
}

export async function listConversations(
  db: Queryable,
  userId: string,
): Promise<ConversationSummary[]> {
  const { rows } = await db.query<Omit<ConversationSummary, 'updatedAt'> & { updatedAt: Date }>(
    `SELECT id, scenario, lang, latest.reply->>'text' AS "lastReply", latest.created_at AS "updatedAt"
     FROM tutor_conversations conversation, LATERAL (
       SELECT reply, created_at, position FROM tutor_turns
       WHERE user_id = $1 AND conversation_id = conversation.id
       ORDER BY position DESC LIMIT 1
     ) latest
     WHERE user_id = $1
     ORDER BY latest.position DESC`,
    [userId],
  );
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

/** The oldest first: all of them, or only the `latest` few. */
export async function readTurns(
  db: Queryable,
  userId: string,
  conversationId: string,
  latest?: number,
): Promise<Turn[]> {
  const { rows } = await db.query<Turn>(
    `SELECT id, text, reply FROM tutor_turns WHERE user_id = $1 AND conversation_id = $2
     ORDER BY position DESC LIMIT $3`,
    [userId, conversationId, latest],
  );
  return rows.reverse();
}

export async function findTurn(
  db: Queryable,
  userId: string,
  id: string,
): Promise<Turn | undefined> {
  const { rows } = await db.query<Turn>(
    'SELECT id, text, reply FROM tutor_turns WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
  return rows[0];
}

type NewTurn = { userId: string; setting: Setting; turn: Turn; now: Date };

/** Returns the stored turn, which is another try's if that one got here first. */
export async function storeTurn(
  tx: Queryable,
  { userId, setting, turn, now }: NewTurn,
): Promise<Turn> {
  await tx.query(
    `INSERT INTO tutor_conversations (user_id, id, scenario, lang, native_lang, started_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [userId, setting.id, setting.scenario, setting.lang, setting.nativeLang, now],
  );
  return queryOne<Turn>(
    tx,
    `INSERT INTO tutor_turns (user_id, id, conversation_id, text, reply, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, id) DO UPDATE SET text = tutor_turns.text
     RETURNING id, text, reply`,
    [userId, turn.id, setting.id, turn.text, turn.reply, now],
  );
}

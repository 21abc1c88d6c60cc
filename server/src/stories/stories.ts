import { OPENING_NODE_ID, type Story, type StorySummary } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';
import type { WrittenStory } from './write-story';

const SUMMARY_COLUMNS = 'id, title, lang, level, current_node_id AS "currentNodeId", completed';

type StoryKey = { userId: string; id: string };

export async function listStories(db: Queryable, userId: string): Promise<StorySummary[]> {
  const { rows } = await db.query<StorySummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM stories WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
  return rows;
}

export async function findStory(
  db: Queryable,
  { userId, id }: StoryKey,
): Promise<Story | undefined> {
  const { rows } = await db.query<Story>(
    `SELECT ${SUMMARY_COLUMNS}, nodes FROM stories WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return rows[0];
}

/** Returns the stored story, which is another try's if that one got here first. */
export function storeStory(
  db: Queryable,
  { userId, id }: StoryKey,
  { title, lang, level, nodes }: WrittenStory,
  now: Date,
): Promise<Story> {
  return queryOne<Story>(
    db,
    `INSERT INTO stories (user_id, id, title, lang, level, nodes, current_node_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id, id) DO UPDATE SET title = stories.title
     RETURNING ${SUMMARY_COLUMNS}, nodes`,
    [userId, id, title, lang, level, JSON.stringify(nodes), OPENING_NODE_ID, now],
  );
}

export function storePlace(
  tx: Queryable,
  { userId, id }: StoryKey,
  { nodeId, completes }: { nodeId: string; completes: boolean },
): Promise<Story> {
  return queryOne<Story>(
    tx,
    `UPDATE stories SET current_node_id = $3, completed = completed OR $4
     WHERE user_id = $1 AND id = $2
     RETURNING ${SUMMARY_COLUMNS}, nodes`,
    [userId, id, nodeId, completes],
  );
}

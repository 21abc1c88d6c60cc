import { randomUUID } from 'node:crypto';

import { DEFAULT_PROFILE, toCardText, type CardText } from '@wordwren/core';
import initSqlJs from 'sql.js';

import { saveCard } from '../../db/cards';
import type { Connection } from '../../db/connection';
import { openDatabase, type Database } from '../../db/database';
import { createTestClock } from './test-clock';

export const EVERYTHING = { offset: 0, limit: 1_000_000 };

/** Real SQLite, in memory. */
export async function openMemoryConnection(): Promise<Connection> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    execute: async (sql) => void sqlite.exec(sql),
    async query(sql, values) {
      const statement = sqlite.prepare(sql, values);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => sqlite.close(),
  };
}

/** Databases that outlive being closed, as files do. */
export function createMemoryFiles() {
  const files = new Map<string, Connection>();
  return {
    async open(name: string) {
      if (!files.has(name)) files.set(name, await openMemoryConnection());
      return { ...files.get(name), close: async () => {} };
    },
    remove: async (name: string) => void files.delete(name),
  };
}

export async function openTestDatabase({ clock = createTestClock(), syncs = true } = {}) {
  const connection = await openMemoryConnection();
  return openDatabase({ connection, clock, newId: randomUUID, syncs });
}

/** A Spanish front and an English back, unless `fields` says otherwise. */
export function cardText(front: string, back: string, fields: Partial<CardText> = {}): CardText {
  const draft = { front: { text: front, lang: 'es' }, back: { text: back, lang: 'en' } } as const;
  return { ...toCardText(draft, DEFAULT_PROFILE), ...fields };
}

export async function addCard(db: Database, deckId: string, front: string, back = 'meaning') {
  const result = await saveCard(db, deckId, cardText(front, back));
  if (result.outcome !== 'saved') throw new Error(`${front} is already in the deck`);
  return result.card;
}

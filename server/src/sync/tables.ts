import {
  deckSchema,
  historyEntrySchema,
  reviewLogSchema,
  reviewStateSchema,
  storedCardSchema,
  type SyncCursor,
} from '@wordwren/core';
import pg from 'pg';

import type { Queryable } from '../database/pool';

export type TableKey = keyof SyncCursor;

/** One user's rows, inside the transaction that holds their lock. */
export type Owner = { tx: Queryable; userId: string };

type Table = {
  name: string;
  /** What devices get. */
  fields: string[];
  /** What only merging needs. */
  serverFields: string[];
  /** True for a row that devices drop. */
  goneWhen: string;
};

export const TABLES: Record<TableKey, Table> = {
  decks: {
    name: 'decks',
    fields: Object.keys(deckSchema.shape),
    serverFields: [],
    goneWhen: 'false',
  },
  cards: {
    name: 'cards',
    fields: Object.keys(storedCardSchema.shape),
    serverFields: ['createdDate', 'isDeleted', 'wentWithDeck'],
    goneWhen: 'is_deleted',
  },
  history: {
    name: 'history_entries',
    fields: Object.keys(historyEntrySchema.shape),
    serverFields: ['isDeleted'],
    goneWhen: 'is_deleted',
  },
  logs: {
    name: 'review_logs',
    fields: Object.keys(reviewLogSchema.shape),
    serverFields: [
      ...Object.keys(reviewStateSchema.omit({ intervalDays: true }).shape),
      'isUndone',
    ],
    goneWhen: 'is_undone',
  },
};

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

const AS_JSON = new pg.TypeOverrides();
AS_JSON.setTypeParser(pg.types.builtins.INT8, Number);
AS_JSON.setTypeParser(pg.types.builtins.DATE, String);
AS_JSON.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/** `$1` is the user's id. Stamps come back as numbers, and moments as ISO text. */
export async function queryOwned<Row extends pg.QueryResultRow>(
  { tx, userId }: Owner,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await tx.query<Row>({ text, values: [userId, ...values], types: AS_JSON });
  return rows;
}

function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

export function selectList(fields: string[]): string {
  return fields.map((field) => `${columnOf(field)} AS "${field}"`).join(', ');
}

export async function readRecords<Row extends { id: string }>(
  owner: Owner,
  key: TableKey,
  ids: string[],
): Promise<Row[]> {
  if (ids.length === 0) return [];
  const { name, fields, serverFields } = TABLES[key];
  return queryOwned<Row>(
    owner,
    `SELECT ${selectList([...fields, ...serverFields])} FROM ${name}
     WHERE user_id = $1 AND id = ANY($2)`,
    [ids],
  );
}

/** Inserts or replaces the records in one statement, numbering them on from `lastSeq`. */
export async function writeRecords(
  owner: Owner,
  key: TableKey,
  records: Record<string, unknown>[],
  lastSeq: number,
): Promise<void> {
  if (records.length === 0) return;
  const { name, fields, serverFields } = TABLES[key];
  const names = [...fields, ...serverFields].map((field) => ({ field, column: columnOf(field) }));
  const rows = records.map((record, index) => ({
    seq: lastSeq + index + 1,
    ...Object.fromEntries(names.map(({ field, column }) => [column, record[field]])),
  }));
  const columns = ['seq', ...names.map(({ column }) => column)];
  await queryOwned(
    owner,
    `INSERT INTO ${name} (user_id, ${columns.join()})
     SELECT $1, ${columns.join()} FROM json_populate_recordset(NULL::${name}, $2)
     ON CONFLICT (user_id, id)
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(rows)],
  );
}

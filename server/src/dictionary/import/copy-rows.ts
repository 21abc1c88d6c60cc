import { pipeline } from 'node:stream/promises';

import type { Language } from '@wordwren/core';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

const CHUNK_LENGTH = 65_536;

type Cell = string | number | boolean | object | null;
export type Table<Row> = { name: string; columns: Record<string, (row: Row) => Cell> };

/** Rows come in batches, because awaiting each of millions is slow. */
type Batches<Row> = Iterable<Iterable<Row>> | AsyncIterable<Iterable<Row>>;

function csvField(cell: Cell): string {
  if (cell === null) return '';
  const text = typeof cell === 'string' ? cell : JSON.stringify(cell);
  return `"${text.replaceAll('"', '""')}"`;
}

async function* csvChunks<Row>(lang: Language, { columns }: Table<Row>, batches: Batches<Row>) {
  const readers = Object.values(columns);
  let chunk = '';
  for await (const rows of batches) {
    for (const row of rows) {
      chunk += `${lang},${readers.map((read) => csvField(read(row))).join(',')}\n`;
      if (chunk.length < CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

export async function copyRows<Row>(
  tx: PoolClient,
  lang: Language,
  table: Table<Row>,
  batches: Batches<Row>,
): Promise<void> {
  const columns = ['lang', ...Object.keys(table.columns)].join(', ');
  const copy = tx.query(copyFrom(`COPY ${table.name} (${columns}) FROM STDIN (FORMAT csv)`));
  await pipeline(csvChunks(lang, table, batches), copy);
}

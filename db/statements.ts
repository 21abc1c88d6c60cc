import type { SqlValue } from './connection';
import type { Turn } from './database';

const ROWS_PER_STATEMENT = 500;

/** Follows `IN`, and takes any number of values as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** For a statement that always gives a row, such as a count. */
export async function queryOne<Row>(turn: Turn, sql: string, values?: SqlValue[]): Promise<Row> {
  const [row] = await turn.query<Row>(sql, values);
  if (!row) throw new Error('The statement gave no row');
  return row;
}

/** Inserts rows that share their columns, or updates those whose key is taken. */
export async function putRows(
  turn: Turn,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const places = `(${columns.map(() => '?').join()})`;
  const updates = columns.map((column) => `${column} = excluded.${column}`).join();

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await turn.query(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => places).join()}
       ON CONFLICT DO UPDATE SET ${updates}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

export async function deleteRows(turn: Turn, table: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await turn.query(`DELETE FROM ${table} WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

import { readFileSync } from 'node:fs';

const DATA_DIR = new URL('../../data/', import.meta.url);

/** The rows of a TSV file in `server/data`, by the names in its header. */
export function readDataTable(path: string): Partial<Record<string, string>>[] {
  const [header = [], ...rows] = readFileSync(new URL(path, DATA_DIR), 'utf8')
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((row) =>
    Object.fromEntries(header.map((name, column) => [name, row[column] || undefined])),
  );
}

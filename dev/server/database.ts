import { userInfo } from 'node:os';

import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or a database on the local server under the current user's name. */
export function devDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL?.trim() ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/wordwren`
  );
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function runOn(connectionString: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function administer(databaseUrl: string, statement: (quotedName: string) => string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runOn(withDatabaseName(databaseUrl, 'postgres'), statement(pg.escapeIdentifier(name)));
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runOn(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
    await administer(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administer(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

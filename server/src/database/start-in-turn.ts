import pg from 'pg';

/** Servers that create the same job queue at once deadlock, so they start one after another. */
export async function startInTurn<Started>(
  connectionString: string,
  start: () => Promise<Started>,
): Promise<Started> {
  const lockHolder = new pg.Client({ connectionString });
  await lockHolder.connect();
  try {
    await lockHolder.query(`SELECT pg_advisory_lock(hashtext('servers'), hashtext('start'))`);
    return await start();
  } finally {
    await lockHolder.end();
  }
}

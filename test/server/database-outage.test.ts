import { expect, test } from 'vitest';

import { startDatabaseRelay } from './support/database-relay';
import { blockWrites, createDeployment, PATIENCE, runJob } from './support/deployment';
import { startHalfDoneSync, storedWords } from './support/saved-words';

async function startServerBehindRelay() {
  const { settings, startServer } = await createDeployment();
  const database = await startDatabaseRelay(settings.DATABASE_URL);
  return { database, server: await startServer({ DATABASE_URL: database.url }) };
}

test('when PostgreSQL ends every connection, a sync under way can be sent again', async () => {
  const server = await (await createDeployment()).startServer({ PGAPPNAME: 'server' });
  const { device, outcome, release } = await startHalfDoneSync(server);

  await server.db.query(
    `SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'server'`,
    [PATIENCE.timeout],
  );
  expect(await outcome).toMatchObject({ code: 'unavailable' });
  await release();
  expect(await storedWords(server)).toEqual(['uno']);

  await device.sync();
  expect(await storedWords(server)).toEqual(['uno', 'dos']);
});

test('while the database is down the server answers 503, and then it recovers', async () => {
  const { server, database } = await startServerBehindRelay();
  const { account, device, outcome, release } = await startHalfDoneSync(server);

  database.cut();
  expect(await outcome).toMatchObject({ code: 'unavailable' });
  await release();
  for (const request of [server.guest.get('/health'), account.http.get('/progress')]) {
    const { body } = await request.expect(503).expect('Retry-After', /\d/);
    expect(body.error.code).toBe('unavailable');
  }

  await database.restore();
  await server.guest.get('/health').expect(200);
  await device.sync();
  expect(await storedWords(server)).toEqual(['uno', 'dos']);
  expect(server.logLines.join()).not.toMatch(/\b(uno|dos|Numbers)\b/);
});

test('the server outlives losing its database in the middle of a job', async () => {
  const { server, database } = await startServerBehindRelay();
  const { untilReached, release } = await blockWrites(server, 'leagues');
  await server.jobs.send('settle-leagues', {});
  await untilReached();

  database.cut();
  await release();
  await expect.poll(() => server.logLines.join(), PATIENCE).toContain('could not be recorded');

  await database.restore();
  await runJob(server, 'settle-leagues');
  await server.guest.get('/health').expect(200);
});

import { expect, onTestFinished, test } from 'vitest';

import { startNoticeServer } from '@/test/support/notice-server';

import { startNoticeJobs } from './jobs';

test('two servers on one database send each queued and each scheduled notice once', async () => {
  const first = await startNoticeServer();
  onTestFinished(first.close);
  const second = await startNoticeServer({ DATABASE_URL: first.settings.DATABASE_URL });
  onTestFinished(second.close);

  first.clock.set('2027-06-10T12:00Z');
  const phone = await first.signUpWithPhone();
  for (const server of [first, second]) {
    server.clock.set('2027-06-10T19:00Z');
    await startNoticeJobs(server);
  }
  await first.announce(phone, { kind: 'achievement', achievement: 'firstCard' });
  const schedules = await first.jobs.getSchedules();
  expect(schedules).toMatchObject([{ cron: '* * * * *' }]);
  for (const server of [first, second]) await server.jobs.send(schedules[0].name, {});

  const kinds = () => [...first.sent, ...second.sent].map(({ subject }) => subject.kind).sort();
  const countUnfinished = async () =>
    (await first.db.query(`SELECT FROM pgboss.job WHERE state <> 'completed'`)).rowCount;
  await expect.poll(countUnfinished, { timeout: 40_000 }).toBe(0);
  expect(kinds()).toEqual(['achievement', 'streak']);
});

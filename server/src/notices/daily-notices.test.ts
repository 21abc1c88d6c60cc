import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startNoticeServer, type NoticeServer } from '@/test/support/notice-server';

import { wordOfDay } from '../dictionary/starter/word-of-day';
import { queueDailyNotices } from './daily-notices';

let server: NoticeServer;

beforeAll(async () => {
  server = await startNoticeServer();
});
beforeEach(() => server.reset('2027-01-01T00:00Z'));
afterAll(() => server.close());

function change({ user }, column, value) {
  return server.db.query(`UPDATE users SET ${column} = $2 WHERE id = $1`, [user.id, value]);
}

describe('the streak reminder', () => {
  const signUp = (profile = {}) => server.signUpWithPhone({ notifyWordOfDay: false, ...profile });

  test.each([
    ['Europe/Berlin', '2027-06-10T16:59Z', '2027-06-10T17:00Z', '2027-06-10T22:00Z'],
    ['Asia/Kathmandu', '2027-06-10T13:14Z', '2027-06-10T13:15Z', '2027-06-10T18:15Z'],
    ['america/los_angeles', '2027-06-11T01:59Z', '2027-06-11T02:00Z', '2027-06-11T07:00Z'],
  ])('comes at 19:00 in %s, and lapses at midnight', async (timezone, before, due, midnight) => {
    const phone = await signUp({ timezone });
    await server.runAt(before);
    expect(phone.received()).toEqual([]);
    await server.runAt(due);
    expect(phone.received()).toMatchObject([
      { title: 'Time to practise', subject: { kind: 'streak' }, expiresAt: new Date(midnight) },
    ]);
  });

  test('comes once a day to each device, even when its time is moved on', async () => {
    const phone = await signUp();
    const tablet = await server.addPhone(await server.signIn(phone.user), { platform: 'android' });
    await server.runAt('2027-06-10T19:00Z', '2027-06-10T19:01Z');
    await change(phone, 'reminder_time', '22:00');
    await server.runAt('2027-06-10T22:00Z');
    expect([phone.kinds(), tablet.kinds()]).toEqual([['streak'], ['streak']]);

    await server.runAt('2027-06-11T22:00Z');
    expect(phone.kinds()).toEqual(['streak', 'streak']);
  });

  test('does not come when switched off', async () => {
    const phone = await signUp({ notifyStreak: false });
    await server.runAt('2027-06-10T19:00Z');
    expect(phone.received()).toEqual([]);
  });

  test('does not come on a local day with XP, and comes on the next', async () => {
    const phone = await signUp({ timezone: 'Asia/Tokyo' });
    server.clock.set('2027-06-09T23:00Z');
    await server.practise(phone, 'story');
    await server.runAt('2027-06-10T10:00Z');
    expect(phone.received()).toEqual([]);
    await server.runAt('2027-06-11T10:00Z');
    expect(phone.kinds()).toEqual(['streak']);
  });

  test('comes when the only review of the day was undone', async () => {
    const phone = await signUp();
    server.clock.set('2027-06-10T12:00Z');
    await server.review(phone, { '2027-06-10': 1 });
    await server.review(phone, { '2027-06-10': 0 });
    await server.runAt('2027-06-10T19:00Z');
    expect(phone.kinds()).toEqual(['streak']);
  });

  test('is not tried again once XP has been earned', async () => {
    const phone = await signUp();
    server.send.mockRejectedValueOnce(new Error('down'));
    await server.runAt('2027-06-10T19:00Z');
    await server.practise(phone, 'story');
    await server.runAt('2027-06-10T19:30Z');
    expect(server.send.mock.calls.filter(([push]) => push.subject.kind === 'streak')).toHaveLength(
      1,
    );
  });

  test('catches up after a short downtime, but not hours late', async () => {
    const recent = await signUp({ reminderTime: '21:00' });
    const stale = await signUp({ reminderTime: '08:00' });
    await server.runAt('2027-06-10T22:30Z');
    expect([recent.kinds(), stale.kinds()]).toEqual([['streak'], []]);
  });

  test('does not come to a device that was still reminding itself at the time', async () => {
    server.clock.set('2027-06-10T19:10Z');
    const phone = await signUp();
    await server.runAt('2027-06-10T19:11Z');
    expect(phone.received()).toEqual([]);
  });

  test.each([
    ['skip its time', ['2027-03-28T00:59Z', '2027-03-28T01:00Z']],
    ['repeat its time', ['2027-10-31T00:00Z', '2027-10-31T01:00Z']],
  ])('comes once when the clocks %s', async (_name, moments) => {
    const phone = await signUp({ timezone: 'Europe/Berlin', reminderTime: '02:00' });
    await server.runAt(...moments);
    expect(phone.kinds()).toEqual(['streak']);
  });

  test('comes once on a date that a traveller lives twice', async () => {
    const phone = await signUp({ timezone: 'Asia/Tokyo' });
    await server.runAt('2027-06-10T10:00Z');
    await change(phone, 'timezone', 'Pacific/Honolulu');
    await server.runAt('2027-06-11T05:00Z');
    expect(phone.kinds()).toEqual(['streak']);
  });

  test('is chosen and sent once by servers that run together', async () => {
    const phones = await Promise.all(Array.from({ length: 120 }, () => signUp()));
    const together = (work) => Promise.all([1, 2, 3, 4].map(work));
    server.clock.set('2027-06-10T19:00Z');
    await together(() => queueDailyNotices(server));
    await together(() => server.deliver());
    expect(phones.map((phone) => phone.kinds())).toEqual(phones.map(() => ['streak']));
  });
});

describe('the word of the day', () => {
  test("comes once, at 09:00, with the word of the user's own date and languages", async () => {
    const profile = { timezone: 'Pacific/Auckland', nativeLang: 'es', targetLang: 'de' };
    const phone = await server.signUpWithPhone(profile);
    await server.runAt('2027-06-09T20:59Z');
    expect(phone.received()).toEqual([]);

    await server.runAt('2027-06-09T21:00Z', '2027-06-09T21:01Z');
    const { word, translation } = wordOfDay('2027-06-10', { lang: 'de', targetLang: 'es' });
    expect(phone.received()).toMatchObject([
      { title: `Palabra del día: ${word}`, body: translation, subject: { kind: 'wordOfDay' } },
    ]);
  });

  test('does not come when switched off', async () => {
    const phone = await server.signUpWithPhone({ notifyWordOfDay: false });
    await server.runAt('2027-06-10T09:00Z');
    expect(phone.received()).toEqual([]);
  });
});

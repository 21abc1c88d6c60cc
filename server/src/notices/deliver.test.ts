import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createDeck, starDeck } from '@/db/decks';
import { startNoticeServer, type NoticeServer } from '@/test/support/notice-server';
import { addCard } from '@/test/support/test-database';
import { createDevice } from '@/test/support/test-device';

import { inTransaction } from '../database/pool';
import { settleLeagues } from '../progress/settle-leagues';

const ACHIEVEMENT = { kind: 'achievement', achievement: 'firstCard' };
const LEAGUE = { kind: 'league', rank: 3, outcome: 'promoted', tier: 'gold' };
const DECK = { kind: 'favoriteDeck', deckId: crypto.randomUUID(), deckName: 'Trip', newCards: 1 };

let server: NoticeServer;

beforeAll(async () => {
  server = await startNoticeServer();
});
beforeEach(() => server.reset('2027-06-10T12:00Z'));
afterAll(() => server.close());

const signUp = (profile = {}) =>
  server.signUpWithPhone({ notifyStreak: false, notifyWordOfDay: false, ...profile });
const countQueued = async () => (await server.db.query('SELECT FROM queued_notices')).rowCount;

describe('news', () => {
  test.each([
    ['notifyAchievements', ['favoriteDeck', 'league']],
    ['notifyLeagues', ['achievement', 'favoriteDeck']],
    ['notifyFavoriteDecks', ['achievement', 'league']],
  ])('%s silences its own kind alone', async (field, heard) => {
    const phone = await signUp({ [field]: false });
    for (const news of [ACHIEVEMENT, LEAGUE, DECK]) await server.announce(phone, news);
    await server.deliver();
    expect(phone.kinds().sort()).toEqual(heard);
    expect(await countQueued()).toBe(0);
  });

  test.each([
    ['en', LEAGUE, 'You finished the week at number 3', 'You move up to the Gold league.'],
    ['es', LEAGUE, 'Has acabado la semana en el puesto 3', 'Subes a la Liga Oro.'],
    ['de', DECK, 'Trip', '1 new card was added on another device.'],
    ['es', { ...DECK, newCards: 4 }, 'Trip', 'Se han añadido 4 tarjetas en otro dispositivo.'],
  ])('is worded for a speaker of %s', async (nativeLang, news, title, body) => {
    const phone = await signUp({ nativeLang, targetLang: 'fr' });
    await server.announce(phone, news);
    await server.deliver();
    expect(phone.received()).toMatchObject([{ title, body }]);
  });

  test('new cards in a favourite deck reach the other devices, once a batch', async () => {
    const phone = await signUp({ notifyAchievements: false });
    const tablet = await server.addPhone(await server.signIn(phone.user));
    const { db, sync } = await createDevice(server, tablet);
    const [trip, work] = [await createDeck(db, 'Trip'), await createDeck(db, 'Work')];
    await starDeck(db, trip.id, true);
    for (const front of ['tren', 'hotel']) await addCard(db, trip.id, front);
    await addCard(db, work.id, 'jefe');
    await sync();
    await sync();
    await server.deliver();

    expect(tablet.received()).toEqual([]);
    expect(phone.received()).toMatchObject([
      { title: 'Trip', body: '2 new cards were added on another device.' },
    ]);
    expect(phone.received()[0].subject).toEqual({ kind: 'favoriteDeck', deckId: trip.id });
  });

  test('a league result waits for the morning where it is night', async () => {
    const phones = [];
    for (const timezone of ['America/Los_Angeles', 'Europe/Berlin', 'America/Sao_Paulo']) {
      phones.push(await signUp({ timezone, notifyAchievements: false }));
      await server.practise(phones.at(-1), 'story');
    }
    const toldBy = async (moment) => {
      await server.runAt(moment);
      return phones.map((phone) => phone.received().length);
    };
    server.clock.set('2027-06-14T00:00Z');
    await settleLeagues(server);

    expect(await toldBy('2027-06-14T00:00Z')).toEqual([1, 0, 0]);
    expect(await toldBy('2027-06-14T06:59Z')).toEqual([1, 0, 0]);
    expect(await toldBy('2027-06-14T07:00Z')).toEqual([1, 1, 0]);
    expect(await toldBy('2027-06-14T12:00Z')).toEqual([1, 1, 1]);
  });

  test('nothing is sent from a transaction that rolls back', async () => {
    const phone = await signUp();
    const work = inTransaction(server.db, async (tx) => {
      await server.notifier.queue(tx, [{ userId: phone.user.id, ...ACHIEVEMENT }]);
      throw new Error('undone');
    });
    await expect(work).rejects.toThrow('undone');
    await server.deliver();
    expect(phone.received()).toEqual([]);
  });

  test('a user who is being deleted holds up nobody else', async () => {
    const [leaving, staying] = [await signUp(), await signUp()];
    const notices = [leaving, staying].map(({ user }) => ({ userId: user.id, ...LEAGUE }));
    await inTransaction(server.db, async (deletion) => {
      await deletion.query('DELETE FROM users WHERE id = $1', [leaving.user.id]);
      await inTransaction(server.db, (tx) => server.notifier.queue(tx, notices));
    });
    await server.deliver();
    expect([leaving.kinds(), staying.kinds()]).toEqual([[], ['league']]);
  });
});

describe('a push service', () => {
  test('that is down is tried again ever more slowly, with the same id', async () => {
    const phone = await signUp();
    await server.announce(phone, ACHIEVEMENT);
    server.send.mockRejectedValueOnce(new Error('down')).mockRejectedValueOnce(new Error('down'));

    await server.runAt('2027-06-10T12:00Z', '2027-06-10T12:01Z', '2027-06-10T12:02Z');
    await server.runAt('2027-06-10T12:05Z');
    expect(server.send).toHaveBeenCalledTimes(2);
    await server.runAt('2027-06-10T12:06Z', '2027-06-10T13:00Z');
    expect(phone.kinds()).toEqual(['achievement']);
    expect(new Set(server.send.mock.calls.map(([push]) => push.id)).size).toBe(1);
  });

  test('that is down for a day loses the notice, and not the token', async () => {
    const phone = await signUp();
    await server.announce(phone, ACHIEVEMENT);
    server.send.mockRejectedValueOnce(new Error('down'));
    await server.runAt('2027-06-10T12:00Z', '2027-06-11T12:00Z');
    expect(await countQueued()).toBe(0);

    await server.announce(phone, DECK);
    await server.deliver();
    expect(phone.kinds()).toEqual(['favoriteDeck']);
  });

  test('that hangs holds up no request', async () => {
    const phone = await signUp();
    await server.announce(phone, ACHIEVEMENT);
    let answer;
    server.send.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    const delivery = server.deliver();
    onTestFinished(() => {
      answer('sent');
      return delivery;
    });
    await expect.poll(() => server.send, { timeout: 30_000 }).toHaveBeenCalled();

    const { db, sync } = await createDevice(server, phone);
    await addCard(db, (await createDeck(db, 'Trip')).id, 'tren');
    await sync();
    await phone.http.delete('/account').expect(200);
  });

  test('that calls a token dead gets nothing more for it', async () => {
    const phone = await signUp();
    server.send.mockResolvedValueOnce('dead-token');
    for (const news of [ACHIEVEMENT, DECK]) {
      await server.announce(phone, news);
      await server.deliver();
    }
    expect(server.send).toHaveBeenCalledOnce();
    expect((await server.db.query('SELECT FROM devices')).rowCount).toBe(0);
  });
});

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { WEEK_MS } from '@/test/support/durations';
import { startProgressServer, type ProgressServer } from '@/test/support/progress-server';

import { localDateIn } from '../clock';
import { startLeagueJobs } from './jobs';
import { settleLeagues } from './settle-leagues';

let server: ProgressServer;

beforeEach(async () => {
  server = await startProgressServer();
  server.clock.set('2027-06-07T00:00Z');
});
afterEach(() => server.close());

const signUpMany = (length: number) => Promise.all(Array.from({ length }, () => server.signUp()));
const readLeague = (caller) => server.read(caller, '/league');
const rankOf = async (caller) => (await readLeague(caller)).members.find(({ isYou }) => isYou).rank;
const earn = (caller, xp: number) =>
  server.review(caller, { [localDateIn('UTC', server.clock.now())]: xp });

/** Returns the members of a new group, by rank. */
async function playWeek(size: number, tier = 'bronze') {
  const members = await signUpMany(size);
  await Promise.all(members.map((member, index) => earn(member, size - index)));
  await server.db.query('UPDATE leagues SET tier = $1', [tier]);
  return members;
}

describe('joining', () => {
  test('takes the week’s first XP, and shows a generated name and no more', async () => {
    const learner = await server.signUp();
    const week = { tier: 'bronze', endsAt: '2027-06-14T00:00:00.000Z' };
    expect(await readLeague(learner)).toEqual({ ...week, members: [] });

    await earn(learner, 3);
    const displayName = expect.stringMatching(/^[A-Z][a-z]+ [A-Z][a-z]+ \d+$/);
    expect(await readLeague(learner)).toEqual({
      ...week,
      members: [{ rank: 1, displayName, weeklyXp: 3, isYou: true }],
    });
  });

  test('fills groups of 30 when many come at once, each from two devices', async () => {
    await playWeek(27);
    const learners = await signUpMany(10);
    await Promise.all([...learners, ...learners].map((one) => server.practise(one, 'story')));

    const { rows } = await server.db.query(
      'SELECT count(*)::int AS size, min(weekly_xp) AS least FROM league_members GROUP BY league_id ORDER BY league_id',
    );
    expect(rows).toEqual([
      { size: 30, least: 1 },
      { size: 7, least: 30 },
    ]);
  });

  test('a tie goes to who got there first', async () => {
    const [joinedFirst, arrivedFirst] = await signUpMany(2);
    await earn(joinedFirst, 1);
    await earn(arrivedFirst, 10);
    await earn(joinedFirst, 10);
    await earn(arrivedFirst, 10);
    expect([await rankOf(arrivedFirst), await rankOf(joinedFirst)]).toEqual([1, 2]);
  });

  test('XP earned before last week is settled already joins the next tier', async () => {
    const members = await playWeek(8);
    server.clock.advance(WEEK_MS);
    await earn(members[0], 2);
    await earn(members[7], 5);

    expect(await readLeague(members[0])).toMatchObject({
      tier: 'silver',
      members: [{ weeklyXp: 2 }],
    });
    expect((await readLeague(members[7])).tier).toBe('bronze');
  });

  test('a deleted account leaves the list', async () => {
    const [leaver, stayer] = await playWeek(2);
    await server.db.query('DELETE FROM users WHERE id = $1', [leaver.user.id]);
    expect((await readLeague(stayer)).members).toMatchObject([{ rank: 1, isYou: true }]);
  });
});

describe('settling', () => {
  test('moves the top 7 up and the bottom 5 down, and tells everyone', async () => {
    const members = await playWeek(30, 'silver');
    server.clock.advance(WEEK_MS);
    await settleLeagues(server);

    const results = [
      ...Array(7).fill({ outcome: 'promoted', tier: 'gold' }),
      ...Array(18).fill({ outcome: 'stayed', tier: 'silver' }),
      ...Array(5).fill({ outcome: 'demoted', tier: 'bronze' }),
    ];
    expect(server.notices).toEqual(
      members.map(({ user }, index) => ({
        kind: 'league',
        userId: user.id,
        rank: index + 1,
        ...results[index],
      })),
    );
    expect(await Promise.all(members.map(readLeague))).toMatchObject(
      results.map(({ tier }) => ({ tier, members: [] })),
    );
  });

  test('waits for Monday 00:00 UTC, then happens once however many servers try', async () => {
    await playWeek(3);
    server.clock.advance(WEEK_MS - 1);
    await settleLeagues(server);
    expect(server.notices).toEqual([]);

    server.clock.advance(1);
    await Promise.all([settleLeagues(server), settleLeagues(server), settleLeagues(server)]);
    await settleLeagues(server);
    expect(server.notices.map(({ rank }) => rank)).toEqual([1, 2, 3]);
  });

  test('fixes the results, whoever deletes their account afterwards', async () => {
    const members = await playWeek(8);
    server.clock.advance(WEEK_MS);
    await settleLeagues(server);

    await server.db.query('DELETE FROM users WHERE id = $1', [members[0].user.id]);
    expect((await readLeague(members[7])).tier).toBe('bronze');
  });

  test('is done again after a run that failed', async () => {
    await playWeek(1);
    server.clock.advance(WEEK_MS);
    const notifier = { ...server.notifier, queue: () => Promise.reject(new Error('cut off')) };
    await expect(settleLeagues({ ...server, notifier })).rejects.toThrow('cut off');

    await settleLeagues(server);
    expect(server.notices).toHaveLength(1);
  });

  test('a server that starts catches up on every missed week', async () => {
    await server.db.query(
      `INSERT INTO leagues (week_start, tier) SELECT '2027-05-31', 'bronze' FROM generate_series(1, 250)`,
    );
    const [learner] = await playWeek(1);
    server.clock.advance(WEEK_MS);
    await earn(learner, 1);
    server.clock.advance(5 * WEEK_MS);

    await startLeagueJobs(server);
    await vi.waitFor(
      () => expect(server.notices).toMatchObject([{ tier: 'silver' }, { tier: 'gold' }]),
      { timeout: 30_000 },
    );
    expect((await readLeague(learner)).tier).toBe('gold');
  });
});

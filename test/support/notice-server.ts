import { randomBytes } from 'node:crypto';

import { PUSH_PLATFORMS } from '@wordwren/core';
import { vi } from 'vitest';

import { inTransaction } from '../../server/src/database/pool';
import { queueDailyNotices } from '../../server/src/notices/daily-notices';
import { deliverNotices, dropExpiredNotices } from '../../server/src/notices/deliver';
import type { News } from '../../server/src/notices/kinds';
import type { Push, SendPush } from '../../server/src/notices/push-sender';
import { earnersOf } from './progress-server';
import { noRateLimits, startTestServer } from './test-server';

export const newPushToken = () => randomBytes(32).toString('hex');

/** A test server whose pushes all go through the mock `send`. */
export async function startNoticeServer(settings = {}) {
  const sent: Push[] = [];
  const send = vi.fn<SendPush>(async (push) => {
    sent.push(push);
    return 'sent';
  });
  const server = await startTestServer({
    settings,
    infrastructure: { rateLimiter: noRateLimits },
    replace: () => ({ push: { ios: send, android: send } }),
  });

  /** Registers a token for the sign-in. */
  async function addPhone(account, { platform = 'ios', token = newPushToken() } = {}) {
    await account.http.post('/devices').send({ platform, token }).expect(200, { willPush: true });
    const received = () => sent.filter((push) => push.token === token);
    const kinds = () => received().map(({ subject }) => subject.kind);
    return { ...account, pushToken: token, received, kinds };
  }

  async function deliver() {
    for (const platform of PUSH_PLATFORMS) await deliverNotices(server, platform);
  }

  return {
    ...server,
    ...earnersOf(server),
    sent,
    send,
    addPhone,
    deliver,
    signUpWithPhone: async (profile = {}) => addPhone(await server.signUp(profile)),
    announce: ({ user }, news: News) =>
      inTransaction(server.db, (tx) => server.notifier.queue(tx, [{ userId: user.id, ...news }])),
    /** Does what the jobs do each minute, at each of the moments. */
    async runAt(...moments: string[]) {
      for (const moment of moments) {
        server.clock.set(moment);
        await dropExpiredNotices(server);
        await queueDailyNotices(server);
        await deliver();
      }
    },
    async reset(moment: string) {
      await server.db.query('DELETE FROM users');
      server.clock.set(moment);
      send.mockReset();
    },
  };
}

export type NoticeServer = Awaited<ReturnType<typeof startNoticeServer>>;

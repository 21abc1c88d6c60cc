import { afterAll } from 'vitest';

import { practiceStandIn } from '@/dev/server/practice';
import { createIdentityVerifier } from '@/server/src/accounts/identity-verifier';
import { allRoutes } from '@/server/src/routes';
import { fixedRecogniser, fixedTranslator } from '@/test/support/fixed-engines';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { noRateLimits, startTestServer } from '@/test/support/test-server';

import { send, toRequest } from './requests';
import { SAMPLE_FILES, sampleInputs } from './sample-calls';

/** A server for one test file with every feature switched on, and the list of its routes. */
export async function serveEveryRoute() {
  const keys = await startLoopbackServer((_request, response) => response.end('{"keys":[]}'));
  const server = await startTestServer({
    settings: { APPLE_CLIENT_IDS: 'app.wordwren' },
    infrastructure: { rateLimiter: noRateLimits },
    replace: (real) => ({
      ...practiceStandIn(real).replaces,
      translator: fixedTranslator(),
      recogniser: fixedRecogniser(),
      identities: createIdentityVerifier(real, { apple: keys.url, google: keys.url }),
      mailer: { send: async () => {} },
      push: { ios: async () => 'sent', android: async () => 'sent' },
    }),
  });
  server.clock.set('2027-03-10T12:00:00Z');
  afterAll(keys.close);
  afterAll(server.close);

  const routes = allRoutes(server).map(({ contract, perMinute }) => {
    const name = `${contract.method.toUpperCase()} ${contract.path}`;
    const call = ({ token }, input = {}, file = SAMPLE_FILES[name]) =>
      send(server.url, { ...toRequest(contract, input, file), token });
    return { name, contract, perMinute, call };
  });

  /** A Pro user who has stored something under `id` through every route that can. */
  async function signUpWithRows(id: string, word: string) {
    const account = await server.signUp({ isPro: true });
    for (const [name, input] of Object.entries(sampleInputs(id, word))) {
      const route = routes.find((candidate) => candidate.name === name);
      if (!route || route.contract.access === 'public') continue;
      const { status } = await route.call(account, input);
      if (status !== 200) throw new Error(`${name} answered its sample input with ${status}`);
    }
    return account;
  }

  return { ...server, routes, signUpWithRows };
}

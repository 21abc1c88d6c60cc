import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createScriptedModel } from '@/dev/server/scripted-model/scripted-model';
import { startTestServer } from '@/test/support/test-server';

const server = await startTestServer({
  replace: ({ db }) => ({
    modelServer: {
      async ask(request) {
        await db.query('DELETE FROM users');
        return createScriptedModel().ask(request);
      },
    },
  }),
});
afterAll(server.close);

test.each(['/tutor/messages', '/listening', '/stories'])(
  '%s answers 401 if the account is deleted while the model writes',
  async (path) => {
    const { http } = await server.signUp({ isPro: true });
    const id = randomUUID();
    const { body } = await http
      .post(path)
      .send({ id, conversationId: id, scenario: 'cafe', text: 'Hola' });
    expect(body.error.code).toBe('unauthenticated');
  },
);

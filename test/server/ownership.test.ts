import { randomUUID } from 'node:crypto';

import { FREE_MESSAGES_PER_DAY } from '@wordwren/core';
import { expect, test } from 'vitest';

import { serveEveryRoute } from './support/every-route';
import { sampleInputs } from './support/sample-calls';

const ID = randomUUID();
const OWNERS_WORD = 'secretísimo';
const STRANGERS_WORD = 'ajeno';

const NOT_FOUND = { status: 404, body: { error: { code: 'not_found' } } };
const answer = (body = {}) => ({ status: 200, body });

/** What each route tells a learner of German who sends the ids of a learner of Spanish. */
const REPLIES_TO_A_STRANGER = {
  'POST /auth/logout': answer(),
  'DELETE /account': answer(),
  'POST /sync': answer({
    rows: { decks: [{ name: STRANGERS_WORD }], cards: [{ front: STRANGERS_WORD }] },
  }),
  'GET /progress': answer({ todayXp: 0, practiceDays: [] }),
  'GET /league': answer({ members: [] }),
  'GET /achievements': answer({
    achievements: expect.toSatisfy((all) => all.every(({ progress }) => progress === 0)),
  }),
  'POST /devices': answer({ willPush: true }),
  'GET /entitlement': answer({ isPro: false }),
  'POST /receipts': answer({ isPro: false }),
  'GET /practice': answer({ freeMessagesLeft: FREE_MESSAGES_PER_DAY }),
  'GET /tutor/conversations': answer({ conversations: [] }),
  'GET /tutor/conversations/:id': answer({ lang: 'de', turns: [] }),
  'POST /tutor/messages': answer({ text: STRANGERS_WORD }),
  'POST /listening': answer({ lang: 'de' }),
  'POST /listening/:id/answers': NOT_FOUND,
  'GET /stories': answer({ stories: [] }),
  'GET /stories/:id': NOT_FOUND,
  'POST /stories': answer({ lang: 'de' }),
  'POST /stories/:id/place': NOT_FOUND,
  'GET /pronunciation/phrases': answer(),
  'POST /pronunciation/score': answer({ mismatches: [[0, STRANGERS_WORD.length]] }),
  'POST /scan': answer({ blocks: [] }),
};

const server = await serveEveryRoute();
const owner = await server.signUpWithRows(ID, OWNERS_WORD);

/** From every table that has a user's rows. */
async function readOwnersRows() {
  const { rows: tables } = await server.db.query(
    `SELECT table_name AS name, column_name AS key FROM information_schema.columns
     WHERE table_schema = 'public' AND (column_name = 'user_id' OR (table_name, column_name) = ('users', 'id'))`,
  );
  const owned = {};
  for (const { name, key } of tables) {
    const sql = `SELECT t::text FROM ${name} t WHERE ${key} = $1 ORDER BY 1`;
    owned[name] = (await server.db.query(sql, [owner.user.id])).rows;
  }
  return owned;
}

test.each(server.routes.filter(({ contract }) => contract.access !== 'public'))(
  "$name neither shows nor changes another user's rows",
  async ({ name, contract, call }) => {
    expect(Object.keys(REPLIES_TO_A_STRANGER), 'Each route needs a case').toContain(name);
    const stranger = await server.signUp({ targetLang: 'de', isPro: contract.access === 'pro' });
    const before = await readOwnersRows();

    const reply = await call(stranger, sampleInputs(ID, STRANGERS_WORD)[name]);

    expect(reply).toMatchObject(REPLIES_TO_A_STRANGER[name]);
    for (const secret of [OWNERS_WORD, owner.user.id, owner.user.email])
      expect(JSON.stringify(reply)).not.toContain(secret);
    expect(await readOwnersRows()).toEqual(before);
  },
);

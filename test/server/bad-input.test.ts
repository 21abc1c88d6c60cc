import { gzipSync } from 'node:zlib';

import {
  changeSchema,
  DEFAULT_MAX_BODY_BYTES,
  DEFAULT_PROFILE,
  ERROR_STATUSES,
  errorReplySchema,
} from '@wordwren/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { damaged, IDS, nearValid } from './support/bad-values';
import { serveEveryRoute } from './support/every-route';
import { send, toRequest } from './support/requests';
import { SAMPLE_FILES, sampleInputs } from './support/sample-calls';

const SEEDED = { seed: 7, numRuns: 60, endOnFailure: true };
const SAMPLES = sampleInputs(IDS[0], 'hola');
const ROUTES_THAT_SIGN_OUT = ['POST /auth/logout', 'DELETE /account'];

const server = await serveEveryRoute();
const learner = await server.signUpWithRows(IDS[0], 'hola');

/** Either the reply that the contract promises, or a refusal in the one error shape. */
function expectOrderly({ reply }, { status, body }) {
  if (status === 200) {
    if (reply !== 'file') expect(reply.safeParse(body).error).toBeUndefined();
    return;
  }
  const { code } = errorReplySchema.parse(body).error;
  expect(code).not.toBe('internal');
  expect(status).toBe(ERROR_STATUSES[code]);
}

/** Ways to spoil a valid request below the level of its fields. */
function spoilings({ path, body = '' }, sample, { maxBodyBytes = DEFAULT_MAX_BODY_BYTES }) {
  const room = Math.floor(maxBodyBytes / 2) - 100;
  const nested = '['.repeat(room) + ']'.repeat(room);
  const wide = JSON.stringify(new Array(room).fill(0));
  const inEachField = (json) =>
    Object.keys(sample).map((name) => ({ body: `{"${name}":${json}}` }));
  const [address] = path.split('?');
  return [
    ...['', '{', 'null', '"text"', '{"__proto__":{"id":1}}', nested, wide].map((text) => ({
      body: text,
    })),
    ...[nested, wide, '1e999'].flatMap(inEachField),
    { body: Buffer.from([0x7b, 0x22, 0xff, 0xc0, 0x22, 0x3a, 0x31, 0x7d]) },
    { body: Buffer.alloc(maxBodyBytes + 1) },
    { body: gzipSync(Buffer.alloc(maxBodyBytes + 1)), headers: { 'content-encoding': 'gzip' } },
    ...['gzip', 'br', 'rot13'].map((name) => ({ body, headers: { 'content-encoding': name } })),
    ...['text/plain; charset=utf-16', 'text/plain; charset=utf-99', ';;=', ''].map((type) => ({
      headers: { 'content-type': type },
    })),
    { path: `${address}?lang=%ff%00&word=%E0%A4%A&__proto__[id]=1` },
    { path: `${address}?word=${'a'.repeat(20_000)}` },
    { path: address.replace(IDS[0], '%E0%A4%A') },
  ];
}

describe.each(server.routes)('$name', ({ name, contract, call }) => {
  const schema = z.toJSONSchema(contract.input);
  const sample = SAMPLES[name] ?? {};
  const caller = async () => (ROUTES_THAT_SIGN_OUT.includes(name) ? server.signUp() : learner);

  test('takes or refuses each generated input', async () => {
    expect(contract.input.safeParse(sample).error, 'Each route needs a sample').toBeUndefined();
    const files = contract.upload ? damaged(SAMPLE_FILES[name]) : fc.constant(undefined);
    await fc.assert(
      fc.asyncProperty(nearValid(schema, sample, 6), files, async (input, file) => {
        expectOrderly(contract, await call(await caller(), input, file));
      }),
      name in SAMPLES ? SEEDED : { ...SEEDED, numRuns: 5 },
    );
  });

  test('takes or refuses each malformed request', async () => {
    const valid = toRequest(contract, sample, SAMPLE_FILES[name]);
    for (const spoiling of spoilings(valid, sample, contract)) {
      const { token } = await caller();
      expectOrderly(contract, await send(server.url, { ...valid, ...spoiling, token }));
    }
  });
});

test('no generated change breaks a sync, or the routes that read what it stored', async () => {
  const change = nearValid(z.toJSONSchema(changeSchema), { fields: DEFAULT_PROFILE }, 40);
  const sentChange = fc.tuple(fc.uuid(), change).map(([id, fields]) => ({ id, ...fields }));
  const routes = server.routes.filter(({ name }) => /sync|progress|league|achievements/.test(name));

  await fc.assert(
    fc.asyncProperty(fc.array(sentChange, { minLength: 30 }), async (changes) => {
      const account = await server.signUp();
      const input = { cursor: null, changes: [...SAMPLES['POST /sync'].changes, ...changes] };
      for (const { contract, call } of routes) {
        const reply = await call(account, contract.method === 'post' ? input : {});
        expect(reply.status).toBe(200);
        expectOrderly(contract, reply);
      }
    }),
    SEEDED,
  );
});

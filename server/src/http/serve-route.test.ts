import { nothing, userText } from '@wordwren/core';
import express from 'express';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { callersOf, createTestDependencies } from '@/test/support/test-server';

import { createLog } from '../log';
import { errorReplies } from './error-replies';
import { listen } from './listen';
import { requestLog } from './request-log';
import { route } from './route';
import { serveRoute } from './serve-route';

const echo = {
  method: 'post',
  access: 'public',
  input: z.object({ text: userText(20) }),
  reply: nothing,
};
const routes = [
  route({ ...echo, path: '/echo' }, ({ input }) => input),
  route({ ...echo, path: '/pro', access: 'pro' }, ({ input }) => input),
  route({ ...echo, path: '/scarce' }, () => ({}), { perMinute: 2 }),
  route({ ...echo, path: '/upload', upload: true, maxBodyBytes: 10 }, ({ bytes }) => ({
    size: bytes.length,
  })),
  route({ ...echo, path: '/crash', access: 'user' }, ({ input }) => {
    throw new Error(`Cannot store\n    at ${input.text}`);
  }),
];

const logged = [];
let dependencies, server;

beforeAll(async () => {
  dependencies = await createTestDependencies();
  const log = createLog('info', { write: (line) => logged.push(line) });
  const app = express().use(requestLog(log));
  for (const each of routes) app.post(each.contract.path, serveRoute(dependencies, each));
  server = callersOf(dependencies, await listen(app.use(errorReplies(log)), dependencies));
});
afterAll(() => dependencies.close());

test('a route checks the token, then Pro, then the body', async () => {
  const free = await server.signUp();
  const pro = await server.signUp({ isPro: true });
  const codes = [];
  for (const http of [server.guest, free.http, pro.http]) {
    const { status, body } = await http.post('/pro').type('json').send('{');
    codes.push([status, body.error.code]);
  }
  expect(codes).toEqual([
    [401, 'unauthenticated'],
    [403, 'pro_required'],
    [400, 'invalid_request'],
  ]);
});

test('a handler gets cleaned input, and a refusal names the field', async () => {
  expect((await server.guest.post('/echo').send({ text: ' hola ' })).body).toEqual({
    text: 'hola',
  });
  expect((await server.guest.post('/echo').send({ text: ' ' })).body).toEqual({
    error: { code: 'invalid_request', message: 'text: must not be empty' },
  });
});

test('bodies past the limit are refused', async () => {
  const upload = (size) => server.guest.post('/upload?text=a').send(Buffer.alloc(size));
  expect((await upload(10)).body).toEqual({ size: 10 });
  expect((await upload(11)).body.error.code).toBe('too_large');
  expect((await server.guest.post('/echo').send({ text: 'a'.repeat(70_000) })).status).toBe(413);
});

test('calls past the rate limit are told when to come back', async () => {
  const call = () => server.guest.post('/scarce').send({ text: 'a' });
  const replies = [await call(), await call(), await call()];
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 429]);
  expect(Number(replies[2].headers['retry-after'])).toBeGreaterThan(0);
});

test('neither the log nor the reply of a crash holds the token or the text', async () => {
  const { http, token } = await server.signUp();
  const reply = await http.post('/crash?word=hidden').send({ text: 'my diary' });
  expect(reply.body.error.code).toBe('internal');
  expect(logged.join()).toContain('A request failed');
  for (const secret of [token, 'my diary', 'hidden'])
    expect(logged.join() + reply.text).not.toContain(secret);
});

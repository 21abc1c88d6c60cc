import {
  languagesContract,
  transcribeContract,
  ttsContract,
  deleteAccountContract,
} from '@wordwren/core';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startLoopbackServer } from '@/test/support/loopback-server';

import { createHttpApi } from './http-api';

async function apiOf(handler, onTokenRefused = () => {}) {
  const server = await startLoopbackServer(handler);
  onTestFinished(server.close);
  return createHttpApi({ baseUrl: server.url, getToken: () => 'secret', onTokenRefused });
}

const answer = (response, status, body, headers) =>
  response
    .writeHead(status, { 'content-type': 'application/json', ...headers })
    .end(JSON.stringify(body));

test('a file route’s refusal keeps its code and its delay', async () => {
  const api = await apiOf((_, response) =>
    answer(response, 503, { error: { code: 'engine_busy', message: '' } }, { 'retry-after': '2' }),
  );
  await expect(api.call(ttsContract, { text: 'a', lang: 'en' })).rejects.toMatchObject({
    code: 'engine_busy',
    retryAfterSeconds: 2,
  });
});

test('an upload sends only its own bytes, and a public route no token', async () => {
  const api = await apiOf(async (request, response) =>
    answer(response, 200, { text: `${await buffer(request)} ${request.headers.authorization}` }),
  );
  const bytes = new TextEncoder().encode('abcd').subarray(1, 3);
  expect(await api.call(transcribeContract, { lang: 'en' }, { bytes })).toEqual({
    text: 'bc undefined',
  });
});

test('a Wi-Fi login page is not taken for a reply, nor its 401 for a refused token', async () => {
  const onTokenRefused = vi.fn();
  const api = await apiOf(
    (request, response) => response.writeHead(request.method === 'GET' ? 200 : 401).end('<html>'),
    onTokenRefused,
  );
  await expect(api.call(languagesContract, {})).rejects.toMatchObject({ code: 'unreachable' });
  await expect(api.call(deleteAccountContract, {})).rejects.toMatchObject({ code: 'unavailable' });
  expect(onTokenRefused).not.toHaveBeenCalled();
});

test('a timeout and our own cancellation are told apart', async () => {
  const api = await apiOf(() => {});
  await expect(api.call(languagesContract, {}, { timeoutMs: 20 })).rejects.toMatchObject({
    code: 'timeout',
  });
  await expect(
    api.call(languagesContract, {}, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });
});

import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';

import { startLoopbackServer } from './loopback-server';
import { createScratchFolder } from './scratch-folder';

const SERVICE_ACCOUNT_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const SAMPLE_PUSH = {
  id: '0b9f6c1e-52a4-4d0c-9a55-7f1d3c2e8b60',
  token: 'ab'.repeat(32),
  title: 'Viaje "日本" <b>',
  body: '2 new cards were added on another device.',
  subject: { kind: 'favoriteDeck', deckId: '5d1c7a90-3b6e-4f28-8c14-2e9a0b7d6f35' },
  expiresAt: new Date('2027-06-11T00:00Z'),
};

function writeSecret(content) {
  const folder = createScratchFolder({ secret: content });
  onTestFinished(folder.remove);
  return join(folder.path, 'secret');
}

const toPem = (key) => key.export({ type: 'pkcs8', format: 'pem' });

/** APNs on a loopback port, as HTTP/2 without TLS. `reply` is a status and a body. */
export async function startApnsMock(reply = [200]) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const requests = [];
  const server = createServer(async (request, response) => {
    const { headers } = request;
    const proof = await jwtVerify(headers.authorization.replace('bearer ', ''), publicKey);
    requests.push({ headers, proof, body: await json(request) });
    response.writeHead(reply[0]).end(JSON.stringify(reply[1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { address, port } = server.address();
  const close = () => void server.close();
  onTestFinished(close);

  return {
    requests,
    close,
    keyFile: writeSecret(toPem(privateKey)),
    connection: { address, port, createConnection: () => connect(port, address) },
  };
}

/** Google's token service and FCM on a loopback port. Its `fetch` sends every request there. */
export async function startFcmMock(reply = [200, { name: 'projects/wren/messages/1' }]) {
  const { publicKey, privateKey } = SERVICE_ACCOUNT_KEYS;
  const grants = [];
  const requests = [];

  async function answer(request) {
    if (request.url !== '/oauth2.googleapis.com/token') {
      requests.push({ url: request.url, headers: request.headers, body: await json(request) });
      return reply;
    }
    const assertion = new URLSearchParams(await text(request)).get('assertion');
    grants.push((await jwtVerify(assertion, publicKey)).payload);
    return [200, { access_token: 'granted', token_type: 'Bearer', expires_in: 3600 }];
  }

  const server = await startLoopbackServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  onTestFinished(server.close);

  const account = {
    project_id: 'wren',
    client_email: 'sender@wren.example',
    private_key: toPem(privateKey),
  };
  return {
    grants,
    requests,
    accountFile: writeSecret(JSON.stringify(account)),
    fetch(address, options) {
      const { host, pathname } = new URL(address);
      return fetch(`${server.url}/${host}${pathname}`, options);
    },
  };
}

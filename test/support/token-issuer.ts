import { once } from 'node:events';

import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const HEADER = { alg: 'RS256', kid: 'test-key' };

/** Signs identity tokens, and publishes its key on loopback as Apple and Google do theirs. */
export async function startTokenIssuer() {
  const { publicKey, privateKey } = await generateKeyPair(HEADER.alg);
  const keys = [{ ...(await exportJWK(publicKey)), ...HEADER, use: 'sig' }];
  const server = express()
    .get('/keys', (_request, response) => response.json({ keys }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    keysUrl: `http://127.0.0.1:${server.address().port}/keys`,
    sign: (claims, key = privateKey) => new SignJWT(claims).setProtectedHeader(HEADER).sign(key),
    close: () => once(server.close(), 'close'),
  };
}

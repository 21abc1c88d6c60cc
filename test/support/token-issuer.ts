import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { startLoopbackServer } from './loopback-server';

const HEADER = { alg: 'RS256', kid: 'test-key' };

/** Signs identity tokens, and publishes its key on loopback as Apple and Google do theirs. */
export async function startTokenIssuer() {
  const { publicKey, privateKey } = await generateKeyPair(HEADER.alg);
  const keys = [{ ...(await exportJWK(publicKey)), ...HEADER, use: 'sig' }];
  const { url, close } = await startLoopbackServer(
    express().get('/keys', (_request, response) => response.json({ keys })),
  );

  return {
    keysUrl: `${url}/keys`,
    sign: (claims, key = privateKey) => new SignJWT(claims).setProtectedHeader(HEADER).sign(key),
    close,
  };
}

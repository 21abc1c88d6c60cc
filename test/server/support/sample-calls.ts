import { hash, randomUUID } from 'node:crypto';

import { DEFAULT_PROFILE, OPENING_NODE_ID } from '@wordwren/core';
import sharp from 'sharp';

import { PASSWORD } from '@/test/support/accounts';
import { recordingOf, spokenSamples } from '@/test/support/recordings';
import { cardText } from '@/test/support/test-database';

const CREATED = { createdAt: '2027-03-10T12:00:00.000Z', createdDate: '2027-03-10', stamp: 1 };

const recording = await recordingOf(await spokenSamples('buenos días', 'es'));
const photo = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
  .png()
  .toBuffer();

/** The body of each route that takes a file. */
export const SAMPLE_FILES = {
  'POST /transcribe': recording,
  'POST /pronunciation/score': recording,
  'POST /scan': photo,
};

function savedWord(id: string, word: string) {
  const text = cardText(word, 'meaning');
  return [
    { id: randomUUID(), kind: 'deck.create', deckId: id, name: word, ...CREATED },
    { id: randomUUID(), kind: 'card.create', deckId: id, cardId: id, text, ...CREATED },
  ];
}

/**
 * Valid input for each route that takes any, in an order in which one user can send it all.
 * Every row gets the same `id`, and the user's text is `word`.
 */
export function sampleInputs(id: string, word: string) {
  const email = `${id}@example.com`;
  const profile = DEFAULT_PROFILE;
  return {
    'POST /auth/register': { email, password: PASSWORD, profile },
    'POST /auth/login': { email, password: PASSWORD },
    'POST /auth/code': { email },
    'POST /auth/code/login': { email, code: '123456', newPassword: PASSWORD },
    'POST /auth/platform': { provider: 'apple', identityToken: 'e30.e30.e30', profile },
    'GET /privacy': { lang: 'es' },
    'POST /translate': { text: word, sourceLang: 'es', targetLang: 'en' },
    'POST /transcribe': { lang: 'es' },
    'GET /lexical': { word, lang: 'es', targetLang: 'en' },
    'GET /word-of-day': { lang: 'es', targetLang: 'en' },
    'POST /tts': { text: word, lang: 'es' },
    'POST /sync': { cursor: null, changes: savedWord(id, word) },
    'POST /devices': { platform: 'ios', token: hash('sha256', word) },
    'POST /receipts': { receipt: JSON.stringify({ id, expiresAt: '2099-01-01T00:00:00Z' }) },
    'POST /tutor/messages': { id, conversationId: id, scenario: 'cafe', text: word },
    'GET /tutor/conversations/:id': { id },
    'POST /listening': { id },
    'POST /listening/:id/answers': { id, answers: [0, 1, 2] },
    'POST /stories': { id },
    'GET /stories/:id': { id },
    'POST /stories/:id/place': { id, nodeId: OPENING_NODE_ID },
    'GET /pronunciation/phrases': { lang: 'es', meaningLang: 'en' },
    'POST /pronunciation/score': { id, lang: 'es', phrase: word },
    'POST /scan': { lang: 'es' },
  };
}

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createProse } from '../support/prose';
import { startRealServer } from '../support/real-engines';

// A quantised model's wording changes with its batch, so these tests look for key words only.

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server?.close());

async function translate(text, targetLang) {
  const query = { text, sourceLang: 'en', targetLang };
  return (await server.guest.post('/translate').send(query).expect(200)).body;
}

test.each([
  ['de', /Schwester.*Haus/],
  ['fr', /s(oe|œ)ur.*maison/],
])('translates a sentence into %s', async (targetLang, keyWords) => {
  expect(await translate('My sister bought a small house in 2019.', targetLang)).toMatchObject({
    translatedText: expect.stringMatching(keyWords),
    origin: 'embedded-model',
    warnings: [],
  });
});

test('keeps emoji and line breaks', async () => {
  const { translatedText } = await translate('Thanks. 😀 See you tomorrow.\n\nsoup', 'de');
  expect(translatedText).toMatch(/dank.* 😀 .*morgen.*\n\nSuppe$/i);
});

test('a character that the model lacks never vanishes unnoticed', async () => {
  const { translatedText, warnings } = await translate('Austria is beautiful.', 'de');
  expect(translatedText).toMatch(/^[Ö\uFFFD]sterreich/);
  expect(warnings).toEqual(translatedText.startsWith('Ö') ? [] : ['characters-lost']);
});

test('loses no sentence of 2,000 characters', async () => {
  const sentences = createProse().sentences(2000);
  const { translatedText, warnings } = await translate(sentences.join(' '), 'de');
  expect(translatedText.match(/\./g)).toHaveLength(sentences.length);
  expect(translatedText.length).toBeGreaterThan(1800);
  expect(warnings).toEqual([]);
});

test('keeps the end of one very long sentence', async () => {
  const clauses = createProse().sentences(1000).join(' ').toLowerCase().replaceAll('.', ',');
  const { translatedText } = await translate(`${clauses} and we all flew to Berlin.`, 'de');
  expect(translatedText.length).toBeGreaterThan(clauses.length * 0.8);
  expect(translatedText).toContain('Berlin');
});

import { afterAll, expect, it } from 'vitest';

import { firstTranslations, highlights, lookUpsOn } from '@/test/support/look-up';
import { startTestServer } from '@/test/support/test-server';

const server = await startTestServer();
const { entries } = lookUpsOn(server);
afterAll(server.close);

it('gives an entry with examples before anything is imported', async () => {
  const [hello] = await entries('hello', 'en-es');
  expect(hello).toMatchObject({
    origin: 'starter',
    partOfSpeech: 'interjection',
    synonyms: ['hi'],
  });
  expect(highlights(hello.examples[0])).toEqual(['Hello', 'Hola']);
});

it.each(['Hello', ' hello ', 'HELLO', 'hello!', 'ｈｅｌｌｏ'])(
  'reads %j as hello',
  async (typed) => {
    expect(await entries(typed, 'en-es')).toEqual(await entries('hello', 'en-es'));
  },
);

it.each([
  ['banco', 'es-en', 'bank'],
  ['arbol', 'es-fr', 'arbre'],
  ['Essen', 'de-en', 'food'],
  ['essen', 'de-en', 'eat'],
  ['good night', 'en-es', 'Buenas noches'],
])('starts the entry of %s with the answer of /translate', async (text, pair, expected) => {
  const [sourceLang, targetLang] = pair.split('-');
  const { body } = await server.guest.post('/translate').send({ text, sourceLang, targetLang });
  const [entry] = await entries(text, pair);
  expect([body.translatedText, firstTranslations(entry)[0]]).toEqual([expected, expected]);
});

it.each(['My aunt keeps bees.', '?!', "'; --", '%', 'constructor', 'a '.repeat(1000)])(
  'has no entry for other text (%#)',
  async (text) => {
    expect(await entries(text, 'en-es')).toEqual([]);
    expect(await entries(text, 'es-fr')).toEqual([]);
  },
);

it('serves the word of the day for a week in every time zone', async () => {
  server.clock.set('2027-03-10T10:30:00Z');
  const { body } = await server.guest.get('/word-of-day?lang=ja&targetLang=fr').expect(200);
  expect([body.words[0].date, body.words.at(-1).date]).toEqual(['2027-03-09', '2027-03-17']);
  expect(body.words[0]).toMatchObject({ lang: 'ja', reading: expect.any(String) });

  server.clock.set('2027-03-11T23:59:00Z');
  const later = await server.guest.get('/word-of-day?lang=ja&targetLang=fr');
  expect(later.body.words.slice(0, -1)).toEqual(body.words.slice(1));
});

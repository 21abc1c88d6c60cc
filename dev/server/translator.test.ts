import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { ApiError } from '@/server/src/http/api-error';
import { fixedTranslator } from '@/test/support/fixed-engines';
import { startTestServer } from '@/test/support/test-server';

import { translatorStandIn } from './translator';

const engineFor = vi.fn();

let server;
beforeAll(async () => {
  server = await startTestServer({
    replace: (real) => translatorStandIn({ ...real, translator: { engineFor } }).replaces,
  });
});
afterAll(() => server.close());

function failWith(code) {
  engineFor.mockImplementation(() => {
    throw new ApiError(code, 'No model.');
  });
}

async function translate(text, sourceLang = 'en', targetLang = 'es') {
  return (await server.guest.post('/translate').send({ text, sourceLang, targetLang })).body;
}

test.each(['no_translation', 'download_failed'])('it answers, labelled, on %s', async (code) => {
  failWith(code);
  expect(await translate('Dogs, 2 cats, Zork. 😀')).toMatchObject({
    translatedText: 'Perro, 2 gato, Zork. 😀',
    origin: 'stand-in',
    warnings: ['stand-in'],
  });
});

test('it never answers while a model is on its way', async () => {
  failWith('engine_loading');
  expect((await translate('Dogs chase cats.')).error.code).toBe('engine_loading');
});

test('its answers are not cached', async () => {
  failWith('download_failed');
  expect((await translate('Cats drink milk.')).origin).toBe('stand-in');
  engineFor.mockImplementation(fixedTranslator().engineFor);
  expect((await translate('Cats drink milk.')).origin).toBe('embedded-model');
});

test('it does not echo a text in which it knows no word', async () => {
  failWith('no_translation');
  expect((await translate('Zork blorp.')).error.code).toBe('no_translation');
});

test('it puts spaces between words that had none', async () => {
  failWith('no_translation');
  expect((await translate('咖啡牛奶', 'zh', 'en')).translatedText).toBe('coffee milk');
});

import { LANGUAGES } from '@wordwren/core';
import { expect, test } from 'vitest';

import { readCatalogue } from '../models/catalogue';
import { modelRoute } from './model-route';

const defaults = readCatalogue();

function modelsFor(sourceLang, targetLang, catalogue = defaults) {
  return modelRoute(catalogue, { sourceLang, targetLang }).map((step) => step.model);
}

test('a pair uses its own model, else two through English, else the one for all', () => {
  expect(modelsFor('en', 'es')).toEqual(['Xenova/opus-mt-en-es']);
  expect(modelsFor('ja', 'de')).toEqual(['Xenova/opus-mt-ja-en', 'Xenova/opus-mt-en-de']);
  expect(modelsFor('en', 'ja')).toEqual(['Xenova/m2m100_418M']);
  expect(modelsFor('de', 'sw')).toEqual(['Xenova/m2m100_418M']);
});

test('half a way through English is no route', () => {
  const catalogue = { translators: { 'en-de': { model: 'only', prefix: '' } } };
  expect(modelsFor('fr', 'de', catalogue)).toEqual([]);
});

test('the defaults serve every pair', () => {
  const unserved = LANGUAGES.flatMap((source) =>
    LANGUAGES.filter((target) => modelsFor(source, target).length === 0),
  );
  expect(unserved).toEqual([]);
});

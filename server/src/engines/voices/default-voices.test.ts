import { VOICE_CREDITS } from '@wordwren/core';
import { expect, test } from 'vitest';

import { readCatalogue } from '../models/catalogue';

const { voices } = readCatalogue();

test('at least 25 languages have a natural voice, the most studied among them', () => {
  const languages = Object.keys(voices);
  expect(languages.length).toBeGreaterThanOrEqual(25);
  expect(languages).toEqual(expect.arrayContaining(['en', 'es', 'fr', 'de', 'it', 'pt', 'ru']));
});

test('the credits name exactly the voices of the catalogue', () => {
  const listed = Object.entries(voices).map(([lang, { file }]) => [lang, file.split('/')[2]]);
  const credited = VOICE_CREDITS.filter(({ lang }) => lang).map(({ lang, name }) => [lang, name]);
  expect(credited).toEqual(listed);
});

import { expect, test } from 'vitest';

import { firstProfile } from './first-profile';

test.each([
  [['en', 'de'], 'en', 'es'],
  [['es'], 'es', 'en'],
  [['eu', 'fr'], 'fr', 'en'],
  [['iw'], 'he', 'en'],
  [['fil'], 'tl', 'en'],
  [[], 'en', 'es'],
])('a device set to %j speaks %s and learns %s', (codes, nativeLang, targetLang) => {
  expect(firstProfile(codes, 'UTC')).toMatchObject({ nativeLang, targetLang, level: 'A1' });
});

test.each([
  ['Asia/Tokyo', 'Asia/Tokyo'],
  ['GMT+05:30', 'UTC'],
  [null, 'UTC'],
])('a device in the zone %s starts in %s', (reported, timezone) => {
  expect(firstProfile(['en'], reported).timezone).toBe(timezone);
});

import { expect, test } from 'vitest';

import { changeProfileLanguage } from './language-pair';

test.each([
  [{ targetLang: 'de' }, { nativeLang: 'en', targetLang: 'de' }],
  [{ targetLang: 'en' }, { nativeLang: 'es', targetLang: 'en' }],
  [{ nativeLang: 'es' }, { nativeLang: 'es', targetLang: 'en' }],
])('from English to Spanish, picking %j gives %j', (change, expected) => {
  expect(changeProfileLanguage({ nativeLang: 'en', targetLang: 'es' }, change)).toEqual(expected);
});

import { expect, test } from 'vitest';

import { studiedLanguage, studiedText, toCardText } from './draft';

const learner = { nativeLang: 'en', targetLang: 'es' } as const;

test.each([
  ['en', 'es', 'es'],
  ['es', 'en', 'es'],
  ['fr', 'es', 'es'],
  ['en', 'de', 'de'],
  ['de', 'en', 'de'],
  ['fr', 'de', 'fr'],
])('an English speaker who learns Spanish and saves %s to %s studies %s', (front, back, lang) => {
  expect(studiedLanguage(front, back, learner)).toBe(lang);
});

test('a card keeps the reading, gender and example of the studied side', () => {
  const text = toCardText(
    {
      front: { text: 'milk', lang: 'en', example: 'I drink milk.' },
      back: { text: 'молоко', lang: 'ru', reading: 'moloko', gender: 'n', example: 'Пью молоко.' },
    },
    learner,
  );
  expect(text).toMatchObject({
    front: 'milk',
    lang: 'ru',
    reading: 'moloko',
    gender: 'n',
    exampleSource: 'Пью молоко.',
    exampleTarget: 'I drink milk.',
  });
  expect(studiedText(text)).toBe('молоко');
});

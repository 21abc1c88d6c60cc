import { expect, it } from 'vitest';

import { findHighlight } from './highlight';

it.each([
  ['en', 'She has given up sweets.', 'give up', 'given up'],
  ['en', 'We hoped for sun.', 'hope', 'hoped'],
  ['en', 'The carpet is in the car.', 'car', 'car'],
  ['es', 'Trabajamos los lunes.', 'trabajar', 'Trabajamos'],
  ['fr', 'Je bois de l’eau.', 'eau', 'eau'],
  ['ar', 'أين الفندق؟', 'فندق', 'الفندق'],
  ['ko', '밥을 먹어요.', '먹다', '먹어요'],
  ['ja', 'パンを食べます。', '食べる', '食べ'],
  ['zh', '我喜欢饺子。', '饺子', '饺子'],
])('marks the word in %s: %s', (lang, sentence, term, marked) => {
  expect(sentence.slice(...findHighlight(sentence, term, lang))).toBe(marked);
});

it('marks nothing where the sentence uses another word', () => {
  expect(findHighlight('The carpet is new.', 'car', 'en')).toBeUndefined();
});

import { LANGUAGES } from '@wordwren/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitSentences } from './split-sentences';

test.each([
  ['en', ['Dr. Lee met J. K. Moss at 5.30 today. ', 'So did I. ', 'Did you?']],
  ['en', ['soup\n', '\n', 'bread']],
  ['en', ['Ask the Dr.\n', 'Then rest']],
  ['en', ['"Really?" she asked. ', 'See https://example.com/a?b=1 for more.']],
  ['de', ['Er kommt am 3. Oktober, z. B. mit dem Zug. ', 'Gut.']],
  ['es', ['Hola, Sra. Ruiz. ', '¿Qué tal?']],
  ['ja', ['雨です。', '傘はありますか？', 'はい。']],
  ['hi', ['मैं ठीक हूँ। ', 'आप कैसे हैं?']],
  ['el', ['Τι κάνεις; ', 'Καλά.']],
])('splits %s into %j', (lang, sentences) => {
  expect(splitSentences(sentences.join(''), lang, 100)).toEqual(sentences);
});

test('a long sentence is cut at a clause rather than at a space', () => {
  expect(
    splitSentences('We walked to the port, where the boats were coming in.', 'en', 40),
  ).toEqual(['We walked to the port, ', 'where the boats were coming in.']);
});

test('any text is cut into short, well-formed parts that add up to it', () => {
  const unit = fc.constantFrom('a', 'Word', ' ', '. ', ', ', '\n', '好', '😀', 'e\u0301', 'Mr. ');
  const texts = fc.string({ unit, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(texts, fc.constantFrom(...LANGUAGES), (text, lang) => {
      const parts = splitSentences(text, lang, 20);
      expect(parts.join('')).toBe(text);
      expect(parts.filter((part) => part.trim().length > 20 || !part.isWellFormed())).toEqual([]);
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { joinPieces, splitIntoPieces } from './pieces';

test('no character of any text is lost, and no emoji or line break reaches an engine', () => {
  // prettier-ignore
  const unit = fc.constantFrom(
    'soup', 'We', ' ', '. ', '?', '\n', '\r\n', '- ', '• ', '12', '😀', '👨‍👩‍👧', '🇪🇸', '1️⃣', '❤️', '好',
  );
  const characters = (text) => Array.from(text.replaceAll(' ', '')).sort();
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      const pieces = splitIntoPieces(text, 'en');
      expect(characters(joinPieces(pieces, 'es'))).toEqual(characters(text));
      for (const { sentence } of pieces)
        expect(sentence).not.toMatch(/[\n\u200D\uFE0F\p{Extended_Pictographic}]|^\s|\s$/u);
    }),
    { seed: 1 },
  );
});

test('sentences gain or lose the space between them as the language needs', () => {
  expect(joinPieces(splitIntoPieces('好。走吧。', 'zh'), 'en')).toBe('好。 走吧。');
  expect(joinPieces(splitIntoPieces('Good. Go.\nNow.', 'en'), 'ja')).toBe('Good.Go.\nNow.');
});

test.each([
  ['GATE B12 IS CLOSED', 'en', 'Gate B12 is closed'],
  ['KAPIYI İTİNİZ', 'tr', 'Kapıyı itiniz'],
  ['NASA', 'en', 'NASA'],
  ['UNESCO 总部', 'zh', 'UNESCO 总部'],
])('capitals, which models leave untranslated, are tamed: %s', (text, lang, sentence) => {
  expect(splitIntoPieces(text, lang)).toEqual([{ before: '', sentence, after: '' }]);
});

import { translateContract } from '@wordwren/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countedLength, cutToLimit } from './text-limit';

const letters = (count) => 'a'.repeat(count);

test('an emoji counts once, and stays whole at the limit', () => {
  expect(cutToLimit(`${letters(1999)}😀xyz`)).toBe(`${letters(1999)}😀`);
});

test.each(['👍🏽', '🇪🇸', '👩‍👩‍👧', 'कि'])('%s is left out rather than cut in half', (character) => {
  expect(cutToLimit(letters(1999) + character)).toBe(letters(1999));
});

test('accents typed as separate marks cost nothing, and are not rewritten', () => {
  const text = 'e\u0301\n'.repeat(1000);
  expect(countedLength(text)).toBe(2000);
  expect(cutToLimit(text)).toBe(text);
});

test('the server accepts whatever is left', () => {
  const property = fc.property(fc.string({ unit: 'binary', minLength: 10 }), (ending) => {
    const query = { text: cutToLimit(letters(1995) + ending), sourceLang: 'en', targetLang: 'es' };
    return translateContract.input.safeParse(query).success;
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

import { expect, test } from 'vitest';

import { toStretches } from './stretches';

const summary = (stretches) =>
  stretches.map(({ text, word, isHighlighted }) => [text, word, isHighlighted]);

test('punctuation is kept but is no word, and a highlight may cover several words', () => {
  // prettier-ignore
  const stretches = toStretches('¡Buenos días!', [[1, 7], [8, 12]], [1, 12]);
  expect(summary(stretches)).toEqual([
    ['¡', undefined, false],
    ['Buenos', 'Buenos', true],
    [' ', undefined, true],
    ['días', 'días', true],
    ['!', undefined, false],
  ]);
});

test('a highlight inside a word leaves the whole word to look up', () => {
  expect(summary(toStretches('Flussufer', [[0, 9]], [5, 9]))).toEqual([
    ['Fluss', 'Flussufer', false],
    ['ufer', 'Flussufer', true],
  ]);
});

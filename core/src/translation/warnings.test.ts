import { expect, test } from 'vitest';

import { warningsFor } from './warnings';

test.each([
  ['Son 1.250.300 pesos', 'It is 1,250,30 pesos', 'numbers-changed'],
  ['Take 1.5 mg', 'Tome 15 mg', 'numbers-changed'],
  ['Take 1.05 mg', 'Tome 1,5 mg', 'numbers-changed'],
  ['Take 0.125 mg', 'Tome 125 mg', 'numbers-changed'],
  ['Gate 12, seat 12', 'Puerta 12, asiento', 'numbers-changed'],
  ['house', 'casa casa casa', 'repetition'],
  ['I am lost.', 'No lo sé. No lo sé. No lo sé. No lo', 'repetition'],
  ['house', '房子房子房子', 'repetition'],
  ['house', '家家家家家家', 'repetition'],
  ['We need oil.', 'Wir brauchen \uFFFDl.', 'characters-lost'],
  ['Mind the gap!', 'mind the gap', 'untranslated'],
])('%j turned into %j raises %s', (source, translation, warning) => {
  expect(warningsFor(source, translation)).toEqual([warning]);
});

test.each([
  ['Son 1.250.300 pesos', 'It is 1,250,300 pesos'],
  ['It is 1,250.50', 'C’est 1\u202F250,50'],
  ['It is 1250300', 'यह १२,५०,३०० है'],
  ['Open 24 hours', 'مفتوح ٢٤ ساعة'],
  ['At 09:30 on 3 May', '５月３日の９時３０分'],
  ['No, no, no!', 'Nein, nein, nein!'],
  ['the woman who saw the shipping', 'die Frau, die die Schifffahrt sah'],
])('%j turned into %j raises nothing', (source, translation) => {
  expect(warningsFor(source, translation)).toEqual([]);
});

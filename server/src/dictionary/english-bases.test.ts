import { expect, it } from 'vitest';

import { englishBases } from './english-bases';

it.each([
  ['hoped', ['hope']],
  ['could', ['can']],
  ['would', []],
  ['might', []],
])('the bases of %s are %j', (word, bases) => {
  expect(englishBases(word).map(({ base }) => base)).toEqual(bases);
});

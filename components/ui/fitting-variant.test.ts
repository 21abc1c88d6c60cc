import { expect, test } from 'vitest';

import { fittingVariant } from './fitting-variant';

test.each([
  ['banco', 'display', 258, 'display'],
  ['banco', 'title', 258, 'title'],
  ['Entschuldigung', 'display', 258, 'headline'],
  ['Geschwindigkeitsbegrenzung', 'display', 258, 'strong'],
  ['Geschwindigkeitsbegrenzung', 'display', 368, 'title'],
  ['すみません、いちばん近い駅はどこにあるか教えてください。', 'display', 258, 'title'],
])('%s, at most %s, in %i px is set as %s', (text, largest, width, variant) => {
  expect(fittingVariant(text, largest, width)).toBe(variant);
});

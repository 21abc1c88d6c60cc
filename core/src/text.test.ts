import { expect, test } from 'vitest';

import { userText } from './text';

test('text is trimmed, composed and made storable', () => {
  expect(userText(10).parse(' cafe\u0301\0\ud83d\n')).toBe('café');
});

test('the limit counts code points', () => {
  expect(userText(2).parse('😀😀')).toBe('😀😀');
  expect(userText(2).safeParse('abc').error.issues[0].message).toBe('must be at most 2 characters');
});

test('blank text is refused', () => {
  expect(userText(2).safeParse(' \n').error.issues[0].message).toBe('must not be empty');
});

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

test('a pile of marks is refused before it is normalised', () => {
  const pile = `e${'\u0301\0'.repeat(250_000)}${'\u0323'.repeat(250_000)}`;
  expect(userText(50).safeParse(pile).error.issues).toMatchObject([
    { message: 'has too many marks on one letter' },
  ]);
});

import { expect, test } from 'vitest';

import { networkOf } from './network-of';

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:aaaa:bbbb:cccc:dddd'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s are one guest', (first, second) => {
  expect(networkOf(first)).toBe(networkOf(second));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['192.0.2.1', 'unknown'],
])('%s and %s are two guests', (first, second) => {
  expect(networkOf(first)).not.toBe(networkOf(second));
});

import { expect, test } from 'vitest';

import { createMemoryAudioFiles } from '@/test/support/memory-audio-files';

import { createClipStore } from './clip-store';

const namesIn = async (files) => (await files.list()).map(({ name }) => name);

test('past its limit, the store drops what was used longest ago, after a restart too', async () => {
  const files = createMemoryAudioFiles();
  const before = createClipStore(files, 10);
  await before.put('a', Buffer.from('aaaa'));
  await before.put('b', Buffer.from('bbbb'));

  const store = createClipStore(files, 10);
  expect(await store.find('a')).toBe('aaaa');
  await store.put('c', Buffer.from('cccc'));
  expect(await namesIn(files)).toEqual(['a', 'c']);

  await store.clear();
  expect(await namesIn(files)).toEqual([]);
});

test('a file that the system has removed is not found', async () => {
  const files = createMemoryAudioFiles();
  const store = createClipStore(files);
  await store.put('a', Buffer.from('aaaa'));
  await files.remove('a');
  expect(await store.find('a')).toBeNull();
});

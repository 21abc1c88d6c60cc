import { resolve } from 'node:path';

import { defineConfig } from 'vitest/config';

const root = resolve(import.meta.dirname, '../..');

export default defineConfig({
  root,
  cacheDir: '.cache/vitest',
  resolve: { alias: { '@': root } },
  test: {
    include: ['test/engines/*.test.ts'],
    // Each model takes every core that it can get.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/engines/**', 'test/phone/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

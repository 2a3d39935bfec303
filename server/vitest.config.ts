import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each file has its own database and mocks no module, so a worker loads the server only once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});

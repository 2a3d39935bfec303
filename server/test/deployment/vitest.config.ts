import { defineConfig } from 'vitest/config';

// Apart from the other tests, because it installs packages.
export default defineConfig({
  test: { include: ['test/deployment/*.check.ts'], testTimeout: 180_000, hookTimeout: 600_000 },
});

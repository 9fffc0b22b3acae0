import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{connector,contract,server}/src/**/*.test.ts', 'scripts/*.test.ts'],
    // Several processes need PostgreSQL, which `npm run test:postgres` starts.
    exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.cluster.test.ts'],
    globalSetup: 'server/src/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});

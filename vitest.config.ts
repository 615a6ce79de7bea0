import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves one core free, which on two cores halves the speed.
    maxWorkers: '100%',
    // Each test starts a server of its own, so files can share loaded modules, which halves the time.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['packages/*/src/**/*.test.ts'] } },
      // These run on SQLite, or on the PostgreSQL that TEST_DATABASE_URL names.
      { extends: true, test: { name: 'server', include: ['apps/server/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'tools', include: ['scripts/**/*.test.ts'] } },
    ],
  },
});

import { defaultExclude, defineConfig } from 'vitest/config';

process.loadEnvFile(new URL('../../.env.development', import.meta.url));

export default defineConfig({
  test: {
    exclude: [...defaultExclude, 'test/faults'],
    globalSetup: 'test/support/create-template-database.ts',
    // Each worker has a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    // Each file has its own server and database, so a worker can load the modules once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

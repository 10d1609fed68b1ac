import { defineConfig } from 'vitest/config';

process.loadEnvFile(new URL('../../.env.development', import.meta.url));

export default defineConfig({
  test: { dir: 'test/faults', reporters: 'verbose', testTimeout: 330_000, hookTimeout: 240_000 },
});

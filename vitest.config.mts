import { defineConfig } from 'vitest/config';

const INTEGRATION_TESTS = '**/*.integration.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{contracts,server,dev,e2e,benchmarks}/**/*.test.ts'],
          exclude: ['**/node_modules/**', INTEGRATION_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: [INTEGRATION_TESTS],
          exclude: ['**/node_modules/**'],
          testTimeout: 300_000,
        },
      },
    ],
  },
});

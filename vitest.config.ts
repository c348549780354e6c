import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const CONTRACT_TESTS = 'packages/**/*.contract.test.ts';

export default defineConfig({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    globalSetup: 'test/support/vitest-global-setup.ts',
    projects: [
      { name: 'sqlite', include: [CONTRACT_TESTS], provide: { dialect: 'sqlite' as const } },
      {
        name: 'postgres',
        include: ['{apps,packages,dev}/**/*.test.ts', 'test/integration/**/*.test.ts'],
        provide: { dialect: 'postgres' as const },
      },
      { name: 'browser', include: ['test/browser/**/*.test.ts'], hookTimeout: 600_000 },
    ].map((project) => ({
      test: {
        isolate: false,
        testTimeout: 120_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 20_000 } },
        ...project,
      },
    })),
  },
});

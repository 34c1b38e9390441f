import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 120_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/*/src/**/*.test.ts'], ...patient } },
      { test: { name: 'server', include: ['apps/server/src/**/*.test.ts'], ...patient } },
      // The real command in real processes, and the faults between them.
      { test: { name: 'processes', include: ['apps/server/processes/*.test.ts'], ...patient } },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'e2e/harness/globalSetup.ts',
          ...patient,
        },
      },
    ],
  },
});

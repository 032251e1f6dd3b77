import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        // The path alias of apps/mobile/tsconfig.json.
        resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
        test: {
          name: 'simulation',
          include: ['apps/mobile/test/simulation/*.simulation.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          testTimeout: 900_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'release', include: ['scripts/**/*.test.ts'], testTimeout: 120_000 } },
    ],
  },
});

// The test projects. The app's own tests run under jest.
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], settings = {}) => ({
  test: {
    name,
    include,
    // Loading the server takes longer than most files' tests, and each file has a database of its own.
    isolate: false,
    testTimeout: 480_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000 } },
    ...settings,
  },
});

/** For `npm run check`: those of the `embedded` project that open no database and no port. */
const QUICK = [
  'contract/**/*.test.ts',
  'server/adapters/metaWebhook.test.ts',
  'server/cli/settings.test.ts',
  'server/core/searchText.test.ts',
  'server/features/bots/slots.test.ts',
  'server/features/routing/router.test.ts',
];

export default defineConfig({
  test: {
    projects: [
      project('quick', QUICK),
      project('embedded', ['{contract,server,standins}/**/*.test.ts']),
      ...(process.env.TEST_DATABASE_URL
        ? [
            project('postgres', ['{server,e2e/client}/**/*.test.ts'], {
              env: { TEST_DATABASE_KIND: 'postgres' },
            }),
          ]
        : []),
      // A toast or an Undo can run out before a starved browser gets to it.
      project('e2e', ['e2e/**/*.test.ts'], { retry: process.env.CI ? 2 : 0 }),
    ],
  },
});

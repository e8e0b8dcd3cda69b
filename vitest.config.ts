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

export default defineConfig({
  test: {
    projects: [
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

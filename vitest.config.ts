// The test projects. The app's own tests run under jest.
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], settings = {}) => ({
  test: {
    name,
    include,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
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
      project('e2e', ['e2e/**/*.test.ts']),
    ],
  },
});

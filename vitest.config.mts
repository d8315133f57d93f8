import { defineConfig } from 'vitest/config';

const setupFiles = ['test/support/vitestSetup.ts'];

// Files named `*.test.tsx` need React Native, and run under Jest.
export default defineConfig({
  test: {
    silent: 'passed-only',
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{dev,domain,functions/src,scripts,src}/**/*.test.ts'],
          setupFiles,
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{contracts,rules,server}/**/*.test.ts'],
          setupFiles,
          testTimeout: 180_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});

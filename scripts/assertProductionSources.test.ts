import { expect, test } from 'vitest';

import { assertProductionSources } from './assertProductionSources';

test('accepts product code and dependencies', () => {
  const sourcePaths = ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'];
  expect(() => assertProductionSources(sourcePaths, '/index.ts')).not.toThrow();
});

test.each(['/dev/walletTokens.ts', 'dev/server/mailbox.ts', '/test/jest/backend.ts'])(
  'rejects %s',
  (sourcePath) => {
    expect(() => assertProductionSources(['/index.ts', sourcePath], '/index.ts')).toThrow(
      sourcePath,
    );
  },
);

test('rejects a source list that lacks the entry point', () => {
  expect(() => assertProductionSources([], '/index.ts')).toThrow('entryPath=/index.ts');
});

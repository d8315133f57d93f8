import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { AppError } from '../../../domain/errors';
import { dispatchAction } from '../../../functions/src/dispatch';
import { populateMarketplace } from '../../support/marketplace';
import { openTestServer } from '../../support/server';
import { buildActionTable } from './actionTable';

const server = openTestServer();
afterAll(server.close);

const marketplace = await populateMarketplace(server);
const CASES = Object.entries(buildActionTable(marketplace, null)).map(
  ([action, [[callerName]]]) => {
    const caller = marketplace[callerName];
    const [, input] = buildActionTable(marketplace, caller.id)[action];
    return { action, caller, input };
  },
);

const OVERSIZED_TEXT = 'ñ'.repeat(20_000);

const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 90, -180, Date.UTC(2199, 11), Number.MAX_SAFE_INTEGER, 1e308),
  fc.constantFrom('', ' ', '/', '..', 'a/b', '__proto__', '__name__', '\u0000', '\ud800'),
  fc.constantFrom(
    '0000-01-01',
    '9999-12-31',
    '2030-02-30',
    OVERSIZED_TEXT,
    Array(5000).fill('small'),
  ),
  fc.uuid(),
  fc.string({ unit: 'grapheme' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Lists the path of `value` itself and of everything nested in it. */
function listPaths(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = structuredClone(value);
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

test('a request that names no action is refused', async () => {
  await fc.assert(
    fc.asyncProperty(invalidValueArbitrary, async (action) => {
      const response = dispatchAction(server.context, { action, input: {} }, marketplace.owner.id);
      await expect(response).rejects.toMatchObject({ code: 'invalidInput' });
    }),
  );
});

test.each(CASES)('$action refuses an input that is not an object', async ({ action, caller }) => {
  await expect(caller.call(action, OVERSIZED_TEXT)).rejects.toMatchObject({ code: 'invalidInput' });
});

test.each(CASES)(
  '$action has no internal error for any corrupted field',
  async ({ action, caller, input }) => {
    const paths = listPaths(input);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), invalidValueArbitrary, async (path, value) => {
        const internalError = await caller.call(action, replaceAtPath(input, path, value)).then(
          () => null,
          (error) => (error instanceof AppError ? null : error),
        );
        expect(internalError).toBeNull();
      }),
      { numRuns: 10 * paths.length },
    );
  },
);

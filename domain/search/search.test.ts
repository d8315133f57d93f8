import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readAllPages, searchByBruteForce } from '../../test/support/bruteForceSearch';
import {
  buildCards,
  cityArbitrary,
  NOW,
  searchArbitrary,
} from '../../test/support/searchArbitraries';
import { buildCardIndex } from './cardIndex';
import { clearFilters, NO_FILTERS } from './filters';
import { MAX_RADIUS_KM } from './radius';
import { searchCards } from './search';

function searchCity(city, search, cursor = null) {
  return searchCards(buildCardIndex(buildCards(city)), { ...search, cursor }, NOW);
}

describe('results', () => {
  test('the pages together equal a brute-force filter and sort', async () => {
    let resultCount = 0;
    await fc.assert(
      fc.asyncProperty(cityArbitrary, searchArbitrary, async (city, search) => {
        const results = await readAllPages((cursor) => searchCity(city, search, cursor));
        expect(results).toMatchObject(searchByBruteForce(city, search));
        resultCount += results.length;
      }),
      { numRuns: 200 },
    );
    expect(resultCount).toBeGreaterThan(500);
  });

  test('the count covers every page', () => {
    fc.assert(
      fc.property(cityArbitrary, searchArbitrary, (city, search) => {
        expect(searchCity(city, search).totalCount).toBe(searchByBruteForce(city, search).length);
      }),
    );
  });

  test('the second page is the same after a caregiver of the first page leaves', () => {
    fc.assert(
      fc.property(cityArbitrary, searchArbitrary, (city, search) => {
        const { nextCursor } = searchCity(city, search);
        fc.pre(nextCursor !== null);

        const remaining = city.filter(({ user }) => user.id !== nextCursor.caregiver.caregiverId);
        expect(searchCity(remaining, search, nextCursor).results).toEqual(
          searchCity(city, search, nextCursor).results,
        );
      }),
      { numRuns: 50 },
    );
  });
});

describe('suggestions', () => {
  const emptySearchArbitrary = fc
    .tuple(cityArbitrary, searchArbitrary)
    .map(([city, search]) => [city.slice(0, 4), search])
    .filter(([city, search]) => searchByBruteForce(city, search).length === 0);

  test('each one counts the results that it leads to', () => {
    fc.assert(
      fc.property(emptySearchArbitrary, ([city, search]) => {
        for (const { radiusKm, clearedFilters, resultCount } of searchCity(city, search)
          .suggestions) {
          const filters = clearFilters(search.filters, clearedFilters);
          expect(searchByBruteForce(city, { ...search, radiusKm, filters })).toHaveLength(
            resultCount,
          );
        }
      }),
    );
  });

  test('there is one exactly when the widest search has results', () => {
    fc.assert(
      fc.property(emptySearchArbitrary, ([city, search]) => {
        const widestSearch = { ...search, radiusKm: MAX_RADIUS_KM, filters: NO_FILTERS };
        expect(searchCity(city, search).suggestions.length > 0).toBe(
          searchByBruteForce(city, widestSearch).length > 0,
        );
      }),
    );
  });
});

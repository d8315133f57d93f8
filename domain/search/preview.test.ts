import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildCards, cityArbitrary, searchArbitrary } from '../../test/support/searchArbitraries';
import { buildCardIndex } from './cardIndex';
import { listNearbyPreviews, listPreviews } from './preview';

test('the nearby previews are the first ten of the whole city within 15 km', () => {
  fc.assert(
    fc.property(cityArbitrary, searchArbitrary, (city, { location }) => {
      const cards = buildCards(city);
      const expectedPreviews = listPreviews(cards, location)
        .filter(({ distanceM }) => distanceM <= 15_000)
        .slice(0, 10);

      expect(listNearbyPreviews(buildCardIndex(cards), location)).toEqual(expectedPreviews);
    }),
  );
});

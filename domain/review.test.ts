import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addStarsToRating, EMPTY_RATING } from './review';

test('a rating built one review at a time equals the one computed from all reviews', () => {
  const starsArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, size: 'medium' });

  fc.assert(
    fc.property(starsArbitrary, (allStars) => {
      expect(allStars.reduce(addStarsToRating, EMPTY_RATING)).toEqual({
        ratingAvg: allStars.reduce((sum, stars) => sum + stars) / allStars.length,
        ratingCount: allStars.length,
        ratingDistribution: [1, 2, 3, 4, 5].map(
          (value) => allStars.filter((stars) => stars === value).length,
        ),
      });
    }),
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DOG_SIZES } from './dog';
import { LIMITS } from './limits';
import { calculatePrice } from './price';

const rateArbitrary = fc.integer({ min: LIMITS.minRateCents, max: LIMITS.maxRateCents });
const inputArbitrary = fc.tuple(
  fc.record({ small: rateArbitrary, medium: rateArbitrary, large: rateArbitrary }),
  fc.array(fc.constantFrom(...DOG_SIZES), { minLength: 1, maxLength: LIMITS.dogsPerBooking }),
  fc.integer({ min: 1, max: LIMITS.calendarDays }),
);

test('three nights for a small and a large dog total 3,135 pesos', () => {
  const price = calculatePrice(
    { small: 400_00, medium: 450_00, large: 550_00 },
    ['small', 'large'],
    3,
  );
  expect(price).toMatchObject({ subtotalCents: 2850_00, feeCents: 285_00, totalCents: 3135_00 });
});

test('the subtotal is the sum of each dog’s rate, times the units', () => {
  fc.assert(
    fc.property(inputArbitrary, ([rates, sizes, units]) => {
      const unitCents = sizes.reduce((sum, size) => sum + rates[size], 0);
      expect(calculatePrice(rates, sizes, units).subtotalCents).toBe(unitCents * units);
    }),
  );
});

test('the fee is a tenth of the subtotal, rounded half up', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { subtotalCents, feeCents } = calculatePrice(...input);
      expect(BigInt(feeCents)).toBe((BigInt(subtotalCents) + 5n) / 10n);
    }),
  );
});

test('the lines and the fee add up to the total', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { lines, feeCents, totalCents } = calculatePrice(...input);
      expect(lines.reduce((sum, line) => sum + line.amountCents, feeCents)).toBe(totalCents);
    }),
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateRefund } from './refunds';
import { HOUR_MS, toInstant } from './time';

const startAt = toInstant('2030-03-15', '18:00');
const PAID_BOOKING = { status: 'paid', startAt, totalCents: 3135_00, refundedCents: 0 };

function getRefundCents(noticeMs, booking = {}, cancellation = {}) {
  return calculateRefund(
    { ...PAID_BOOKING, ...booking },
    {
      actor: 'owner',
      cancelledAt: startAt - noticeMs,
      isCaregiverSuspended: false,
      ...cancellation,
    },
  ).refundCents;
}

const noticeArbitrary = fc.integer({ min: -72 * HOUR_MS, max: 96 * HOUR_MS });
const amountsArbitrary = fc
  .integer({ min: 1, max: 1_000_000_00 })
  .chain((total) => fc.record({ totalCents: fc.constant(total), refundedCents: fc.nat(total) }));

test.each([
  [48 * HOUR_MS + 1, 3135_00],
  [48 * HOUR_MS, 1567_50],
  [24 * HOUR_MS, 1567_50],
  [24 * HOUR_MS - 1, 0],
  [-HOUR_MS, 0],
])('an owner who cancels %i ms ahead gets %i centavos', (noticeMs, expectedCents) => {
  expect(getRefundCents(noticeMs)).toBe(expectedCents);
});

test('a half refund rounds half up', () => {
  expect(getRefundCents(30 * HOUR_MS, { totalCents: 110_01 })).toBe(55_01);
});

test.each(['requested', 'accepted'])('a booking that is %s has nothing to refund', (status) => {
  expect(getRefundCents(72 * HOUR_MS, { status })).toBe(0);
});

test.each([{ actor: 'caregiver' }, { actor: 'operator' }, { isCaregiverSuspended: true }])(
  'a cancellation with %o refunds all that is left, at any time',
  (cancellation) => {
    fc.assert(
      fc.property(noticeArbitrary, amountsArbitrary, (noticeMs, amounts) => {
        const remainingCents = amounts.totalCents - amounts.refundedCents;
        expect(getRefundCents(noticeMs, amounts, cancellation)).toBe(remainingCents);
      }),
    );
  },
);

test('refunds never add up to more than the total', () => {
  fc.assert(
    fc.property(noticeArbitrary, amountsArbitrary, (noticeMs, amounts) => {
      const sumCents = amounts.refundedCents + getRefundCents(noticeMs, amounts);
      expect(sumCents).toBeLessThanOrEqual(amounts.totalCents);
    }),
  );
});

test('more notice never refunds less', () => {
  fc.assert(
    fc.property(noticeArbitrary, fc.nat(96 * HOUR_MS), (noticeMs, extraMs) => {
      expect(getRefundCents(noticeMs + extraMs)).toBeGreaterThanOrEqual(getRefundCents(noticeMs));
    }),
  );
});

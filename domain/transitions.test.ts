import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BOOKING_STATUSES } from './booking';
import { HOUR_MS } from './time';
import {
  canApplyTransition,
  findTimeout,
  findTransitionError,
  getEffectiveStatus,
  TRANSITIONS,
} from './transitions';

const ACTORS = ['owner', 'caregiver', 'operator', 'system'];

/** Requested at instant 0. */
function buildBooking({
  status,
  acceptedAt = 5 * HOUR_MS,
  startAt = 72 * HOUR_MS,
  durationMs = 4 * HOUR_MS,
}) {
  const events = status === 'requested' ? [] : [{ status: 'accepted', occurredAt: acceptedAt }];
  return { status, createdAt: 0, startAt, endAt: startAt + durationMs, events };
}

/** Lists the allowed transitions as `actor:status`. */
function listAllowedMoves(booking, now) {
  return Object.entries(TRANSITIONS).flatMap(([name, { to }]) =>
    ACTORS.filter((actor) => canApplyTransition(booking, name, actor, now)).map(
      (actor) => `${actor}:${to}`,
    ),
  );
}

test.each([
  ['accept', 'requested', 'caregiver', 24, null, 'deadlinePassed'],
  ['decline', 'requested', 'caregiver', 24, null, 'deadlinePassed'],
  ['expireUnanswered', 'requested', 'system', 24, 'tooEarly', null],
  ['pay', 'accepted', 'owner', 17, null, 'deadlinePassed'],
  ['expireUnpaid', 'accepted', 'system', 17, 'tooEarly', null],
  ['start', 'paid', 'caregiver', 71, 'tooEarly', null],
  ['start', 'paid', 'caregiver', 76, null, 'deadlinePassed'],
  ['autoComplete', 'active', 'system', 78, 'tooEarly', null],
])('%s from %s by %s has a boundary at hour %i', (name, status, actor, hour, before, after) => {
  const booking = buildBooking({ status });

  expect(findTransitionError(booking, name, actor, hour * HOUR_MS - 1)).toBe(before);
  expect(findTransitionError(booking, name, actor, hour * HOUR_MS)).toBe(after);
});

describe('for any booking at any time', () => {
  // Whole hours, give or take a millisecond, so that boundaries are hit often.
  const instantArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 40 }), fc.constantFrom(-1, 0, 1))
    .map(([hours, offsetMs]) => hours * HOUR_MS + offsetMs);

  function assertProperty(statuses, predicate) {
    const bookingArbitrary = fc.record({
      status: fc.constantFrom(...statuses),
      acceptedAt: instantArbitrary,
      startAt: instantArbitrary,
      durationMs: instantArbitrary,
    });
    const property = fc.property(bookingArbitrary.map(buildBooking), instantArbitrary, predicate);
    fc.assert(property, { numRuns: 1000 });
  }

  test('only the moves of the status flow are allowed', () => {
    const cancellations = ACTORS.map((actor) => `${actor}:cancelled`);
    const statusFlow = {
      requested: ['caregiver:accepted', 'caregiver:declined', 'system:expired', ...cancellations],
      accepted: ['owner:paid', 'system:expired', ...cancellations],
      paid: ['caregiver:active', ...cancellations],
      active: ['caregiver:completed', 'system:completed'],
    };

    assertProperty(BOOKING_STATUSES, (booking, now) => {
      const expectedMoves = statusFlow[booking.status] ?? [];
      expect(expectedMoves).toEqual(expect.arrayContaining(listAllowedMoves(booking, now)));
    });
  });

  test('an unpaid booking can advance exactly until it expires', () => {
    assertProperty(['requested', 'accepted'], (booking, now) => {
      const canAdvance = listAllowedMoves(booking, now).some((move) => /accepted|paid/.test(move));
      expect(getEffectiveStatus(booking, now)).toBe(canAdvance ? booking.status : 'expired');
    });
  });

  test('an unpaid booking expires by startAt', () => {
    assertProperty(['requested', 'accepted'], (booking) => {
      expect(findTimeout(booking).dueAt).toBeLessThanOrEqual(booking.startAt);
    });
  });

  test('a paid or closed booking never changes by itself', () => {
    assertProperty(['paid', 'completed', 'cancelled', 'declined', 'expired'], (booking, now) => {
      expect(getEffectiveStatus(booking, now)).toBe(booking.status);
    });
  });
});

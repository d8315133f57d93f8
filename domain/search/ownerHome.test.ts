import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, toInstant } from '../time';
import { buildOwnerAgenda, listRepeatableBookings } from './ownerHome';

const NOW = toInstant('2030-03-04', '09:00');

function buildBooking(status, { ageMs = 0, ...overrides } = {}) {
  return {
    status,
    caregiverId: 'mariana',
    service: 'boarding',
    createdAt: NOW - ageMs,
    startAt: NOW + 7 * DAY_MS,
    endAt: NOW + 9 * DAY_MS,
    events: [{ status, occurredAt: NOW - ageMs }],
    reviewedBy: [],
    ...overrides,
  };
}

test('a payment is due only until its deadline', () => {
  const due = buildBooking('accepted', { ageMs: 11 * HOUR_MS });
  const overdue = buildBooking('accepted', { ageMs: 12 * HOUR_MS });

  expect(buildOwnerAgenda([overdue, due], [], NOW).unpaid).toEqual([due]);
});

test('the upcoming booking is the first one that needs nothing from the owner', () => {
  const paid = buildBooking('paid');
  const openBookings = [buildBooking('active'), buildBooking('accepted'), paid];

  expect(buildOwnerAgenda(openBookings, [], NOW).upcoming).toBe(paid);
});

test('the review prompt skips bookings that the owner has reviewed', () => {
  const reviewed = buildBooking('completed', { reviewedBy: ['owner'] });
  const unreviewed = buildBooking('completed', { reviewedBy: ['caregiver'] });

  expect(buildOwnerAgenda([], [reviewed, unreviewed], NOW).unreviewed).toBe(unreviewed);
});

test('each caregiver and service can be repeated from its latest completed booking', () => {
  const latestStay = buildBooking('completed');
  const earlierStay = buildBooking('completed', { ageMs: DAY_MS });
  const walk = buildBooking('completed', { service: 'walk' });
  const pastBookings = [buildBooking('cancelled'), latestStay, earlierStay, walk];

  expect(listRepeatableBookings(pastBookings)).toEqual([latestStay, walk]);
});

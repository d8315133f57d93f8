import { expect, test } from 'vitest';

import { buildAgenda } from './agenda';
import { HOUR_MS, toInstant } from './time';

const MIDNIGHT = toInstant('2030-03-04');
const NOW = MIDNIGHT + 9 * HOUR_MS;

/** `startHour` and `endHour` count from the start of today. */
function buildBooking(status, service, startHour, endHour, createdAt = NOW) {
  const period = { startAt: MIDNIGHT + startHour * HOUR_MS, endAt: MIDNIGHT + endHour * HOUR_MS };
  return { status, service, ...period, createdAt, events: [] };
}

test("lists today's arrivals, departures and walks in order", () => {
  const { events } = buildAgenda(
    [
      buildBooking('paid', 'daycare', 11, 17),
      buildBooking('paid', 'walk', 13, 14),
      buildBooking('active', 'boarding', -30, 10),
    ],
    NOW,
  );
  expect(events.map(({ kind, occursAt }) => [kind, (occursAt - MIDNIGHT) / HOUR_MS])).toEqual([
    ['departure', 10],
    ['arrival', 11],
    ['walk', 13],
    ['departure', 17],
  ]);
});

test('lists an unpaid booking of today as upcoming, and not as an arrival', () => {
  const booking = buildBooking('accepted', 'daycare', 11, 17);
  expect(buildAgenda([booking], NOW)).toMatchObject({ events: [], upcoming: [booking] });
});

test('lists a booking after midnight once it can be started', () => {
  const booking = buildBooking('paid', 'walk', 24, 25);
  expect(buildAgenda([booking], MIDNIGHT + 22 * HOUR_MS).events).toEqual([]);
  expect(buildAgenda([booking], MIDNIGHT + 23 * HOUR_MS).events).toMatchObject([{ booking }]);
});

test('orders requests by their deadline', () => {
  const newer = buildBooking('requested', 'boarding', 100, 124);
  const older = buildBooking('requested', 'boarding', 200, 224, NOW - 20 * HOUR_MS);
  expect(buildAgenda([newer, older], NOW).requests).toEqual([older, newer]);
});

test('omits bookings whose timeout the sweep has not recorded yet', () => {
  const expired = buildBooking('requested', 'boarding', 100, 124, NOW - 24 * HOUR_MS);
  const completed = buildBooking('active', 'boarding', -30, 6);
  expect(buildAgenda([expired, completed], NOW)).toEqual({
    requests: [],
    active: [],
    events: [],
    upcoming: [],
  });
});

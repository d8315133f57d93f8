import { expect, test } from 'vitest';

import { countUnits, findScheduleError, listTouchedDays } from './schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from './time';

const NOW = toInstant('2027-01-11', '09:00');
const OVERNIGHT = {
  service: 'boarding',
  startAt: toInstant('2027-01-15', '18:00'),
  endAt: toInstant('2027-01-16', '10:00'),
};

test('Friday 18:00 to Saturday 10:00 is one night', () => {
  expect(countUnits(OVERNIGHT)).toBe(1);
});

test('a stay touches its pick-up day', () => {
  expect(listTouchedDays(OVERNIGHT)).toEqual(['2027-01-15', '2027-01-16']);
});

test.each([
  [30 * MINUTE_MS, null],
  [30 * MINUTE_MS - 1, 'startTooSoon'],
])('a lead time of %i ms gives %s', (leadTimeMs, expectedError) => {
  expect(findScheduleError(OVERNIGHT, OVERNIGHT.startAt - leadTimeMs)).toBe(expectedError);
});

test.each([
  ['boarding', 8 * HOUR_MS, 'boardingDurationInvalid'],
  ['boarding', -DAY_MS, 'boardingDurationInvalid'],
  ['boarding', 730 * DAY_MS, null],
  ['boarding', 731 * DAY_MS, 'beyondCalendar'],
  ['daycare', HOUR_MS, 'daycareDurationInvalid'],
  ['daycare', 2 * HOUR_MS, null],
  ['daycare', 2.5 * HOUR_MS, 'daycareDurationInvalid'],
  ['daycare', 14 * HOUR_MS, null],
  ['daycare', 15 * HOUR_MS, 'daycareDurationInvalid'],
  ['walk', 0, 'walkDurationInvalid'],
  ['walk', 30 * MINUTE_MS, null],
  ['walk', 45 * MINUTE_MS, 'walkDurationInvalid'],
  ['walk', 180 * MINUTE_MS, null],
  ['walk', 210 * MINUTE_MS, 'walkDurationInvalid'],
])('%s lasting %i ms gives %s', (service, durationMs, expectedError) => {
  const startAt = NOW + HOUR_MS;
  expect(findScheduleError({ service, startAt, endAt: startAt + durationMs }, NOW)).toBe(
    expectedError,
  );
});

import { afterEach, expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../domain/time';
import {
  formatDateTime,
  formatDistance,
  formatDuration,
  formatMoneyShort,
  formatMoneyTotal,
} from './format';

afterEach(() => vi.unstubAllEnvs());

test('a total shows centavos and the currency', () => {
  expect(formatMoneyTotal(3135_00)).toBe('$3,135.00 MXN');
});

test('a card price shows centavos only if there are any', () => {
  expect([3135_00, 1567_50].map(formatMoneyShort)).toEqual(['$3,135', '$1,567.50']);
});

test.each(['Europe/Madrid', 'America/Tijuana', 'Pacific/Auckland'])(
  'a device in %s shows Mexico City time',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDateTime(toInstant('2027-01-15', '23:30'))).toBe('vie 15 ene, 23:30');
  },
);

test.each([
  [420, '400 m'],
  [960, '1 km'],
  [1240, '1.2 km'],
])('%i m reads as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

test.each([
  [-MINUTE_MS, '0 min'],
  [45 * MINUTE_MS, '45 min'],
  [2 * HOUR_MS, '2 h'],
  [125 * MINUTE_MS, '2 h 5 min'],
  [3 * DAY_MS, '3 días'],
])('%i ms reads as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

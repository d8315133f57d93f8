import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, toInstant } from '../../domain/time';
import { formatDeadline, formatSchedule } from './schedule';

const NOW = toInstant('2027-01-08', '17:00');

test.each([
  ['boarding', '2027-01-15', 3 * DAY_MS, 'vie 15 ene – lun 18 ene'],
  ['daycare', '2027-01-15', 4 * HOUR_MS, 'vie 15 ene, 19:00 – 23:00'],
  ['walk', '2028-01-15', HOUR_MS, 'sáb 15 ene 2028, 19:00 – 20:00'],
])('formatSchedule formats %s on %s', (service, day, durationMs, expected) => {
  const startAt = toInstant(day, '19:00');
  expect(formatSchedule({ service, startAt, endAt: startAt + durationMs }, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08', '18:30', 'las 18:30'],
  ['2027-01-09', '01:00', 'mañana a la 01:00'],
  ['2027-01-15', '09:00', 'las 09:00 del vie 15 ene'],
])('formatDeadline formats %s %s', (day, time, expected) => {
  expect(formatDeadline(toInstant(day, time), NOW)).toBe(expected);
});

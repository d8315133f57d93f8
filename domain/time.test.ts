import { expect, test } from 'vitest';

import { addDays, getWeekdayIndex, toDay, toInstant } from './time';

test.each(['2027-01-15', '2027-07-15'])('Mexico City is UTC-6 on %s', (day) => {
  expect(toInstant(day, '12:00')).toBe(Date.parse(`${day}T18:00:00Z`));
});

test('the day changes at midnight in Mexico City', () => {
  const midnight = Date.parse('2027-01-16T06:00:00Z');
  expect([toDay(midnight - 1), toDay(midnight)]).toEqual(['2027-01-15', '2027-01-16']);
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the week runs from Monday to Sunday', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekdayIndex)).toEqual([0, 6]);
});

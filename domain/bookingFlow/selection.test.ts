import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { countUnits, SERVICES } from '../schedule';
import { addDays, DAY_MS, toDay, toInstant } from '../time';
import {
  clearPastDays,
  DEFAULT_SELECTIONS,
  isSelectionValid,
  listStartTimes,
  selectDay,
  toSchedule,
  toSelection,
} from './selection';

const NOW = toInstant('2027-01-08', '12:10');

function selectDays(service, days, { now = NOW, closedDay = '' } = {}) {
  return days.reduce(
    (selection, day) => selectDay(selection, day, (rangeDay) => rangeDay !== closedDay, now),
    DEFAULT_SELECTIONS[service],
  );
}

describe('selectDay', () => {
  test('two taps make a boarding range', () => {
    const schedule = toSchedule(selectDays('boarding', ['2027-01-15', '2027-01-18']));
    expect(schedule.startAt).toBe(Date.parse('2027-01-15T16:00:00Z'));
    expect(countUnits(schedule)).toBe(3);
  });

  test.each([
    ['the same day', ['2027-01-15', '2027-01-15']],
    ['an earlier day', ['2027-01-15', '2027-01-12']],
    ['a day after a complete range', ['2027-01-15', '2027-01-18', '2027-01-20']],
  ])('%s starts a new range', (_name, days) => {
    expect(selectDays('boarding', days)).toMatchObject({ startDay: days.at(-1), endDay: null });
  });

  test('a range never spans a closed day', () => {
    const selection = selectDays('boarding', ['2027-01-15', '2027-01-18'], {
      closedDay: '2027-01-16',
    });
    expect(selection).toMatchObject({ startDay: '2027-01-18', endDay: null });
  });

  test('a start time that is too soon moves to the first valid slot', () => {
    expect(selectDays('walk', ['2027-01-08']).startTime).toBe('13:00');
  });

  test('a selection that starts today is valid whenever today has a start time', () => {
    const instant = fc.integer({ min: NOW, max: NOW + DAY_MS });
    fc.assert(
      fc.property(fc.constantFrom(...SERVICES), instant, (service, now) => {
        const today = toDay(now);
        fc.pre(listStartTimes(today, now).length > 0);
        const days = service === 'boarding' ? [today, addDays(today, 1)] : [today];
        expect(isSelectionValid(selectDays(service, days, { now }), now)).toBe(true);
      }),
    );
  });
});

describe('listStartTimes', () => {
  test('includes a slot exactly 30 minutes ahead', () => {
    expect(listStartTimes('2027-01-08', toInstant('2027-01-08', '23:00'))).toEqual(['23:30']);
  });

  test('excludes a slot less than 30 minutes ahead', () => {
    expect(listStartTimes('2027-01-08', toInstant('2027-01-08', '23:00') + 1)).toEqual([]);
  });
});

describe('clearPastDays', () => {
  const selection = selectDays('boarding', ['2027-01-15', '2027-01-18']);

  test('clears a range whose first day has passed', () => {
    expect(clearPastDays(selection, toInstant('2027-01-16'))).toEqual(DEFAULT_SELECTIONS.boarding);
  });

  test('keeps the days when only the start time has passed', () => {
    expect(clearPastDays(selection, toInstant('2027-01-15', '15:00'))).toEqual(selection);
  });
});

test.each(SERVICES)('toSelection inverts toSchedule for %s', (service) => {
  const selection = selectDays(service, ['2027-01-15', '2027-01-18']);
  expect(toSelection(toSchedule(selection))).toEqual(selection);
});

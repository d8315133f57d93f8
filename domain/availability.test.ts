import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildCaregiverDocuments } from '../test/support/caregiverDocuments';
import { findRunningOutDay, getNextDayMark, markDays, toPublicCaregiver } from './availability';
import { LIMITS } from './limits';
import { addDays, HOUR_MS, listDays, toInstant } from './time';

const TODAY = '2030-03-04';
const STAY = {
  service: 'boarding',
  startAt: toInstant('2030-03-08', '18:00'),
  endAt: toInstant('2030-03-10', '10:00'),
  dogCount: 1,
};
const WALK = { ...STAY, service: 'walk', endAt: STAY.startAt + HOUR_MS };

function buildAvailability(availableDays = [], holds = []) {
  return {
    caregiverId: 'caregiver',
    days: Object.fromEntries(availableDays.map((day) => [day, true])),
    holds: { ...holds },
  };
}

describe('markDays', () => {
  test('drops the marks of past days', () => {
    const { days } = markDays(buildAvailability(['2030-03-03']), [TODAY], false, TODAY);
    expect(days).toEqual({ [TODAY]: false });
  });

  test('clears a mark', () => {
    expect(markDays(buildAvailability([TODAY]), [TODAY], null, TODAY).days).toEqual({});
  });

  test('accepts the whole calendar at once', () => {
    const allDays = listDays(TODAY, addDays(TODAY, LIMITS.calendarDays));
    expect(Object.keys(markDays(buildAvailability(), allDays, true, TODAY).days)).toEqual(allDays);
  });

  test.each([-1, LIMITS.calendarDays + 1])('refuses a day %i days from today', (offset) => {
    expect(() => markDays(buildAvailability(), [addDays(TODAY, offset)], true, TODAY)).toThrow(
      'dayOutOfRange',
    );
  });

  test.each([
    ['close the pick-up day of a stay', STAY, '2030-03-10', false],
    ['clear a day of a stay', STAY, '2030-03-09', null],
    ['close the day of a walk', WALK, '2030-03-08', false],
  ])('refuses to %s', (_description, hold, day, mark) => {
    expect(() => markDays(buildAvailability([], [hold]), [day], mark, TODAY)).toThrow('dayBooked');
  });

  test('clears the day of a walk, which needs no mark', () => {
    const availability = buildAvailability(['2030-03-08'], [WALK]);
    expect(markDays(availability, ['2030-03-08'], null, TODAY).days).toEqual({});
  });
});

test.each([
  ['a host', { offersBoarding: true }, [true, false, true]],
  ['a walker', { offersWalks: true }, [false, null, false]],
  ['a host who walks', { offersDaycare: true, offersWalks: true }, [true, false, null]],
])('cycles an unmarked day of %s', (_description, profile, expectedMarks) => {
  const marksBeforeTaps = [null, ...expectedMarks.slice(0, -1)];
  expect(marksBeforeTaps.map((mark) => getNextDayMark(profile, mark))).toEqual(expectedMarks);
});

test.each([
  [['2030-03-17'], '2030-03-17'],
  [['2030-03-05', '2030-03-18'], null],
  [['2030-03-03'], null],
])('finds the running-out day of %j', (availableDays, expectedDay) => {
  expect(findRunningOutDay(buildAvailability(availableDays), TODAY)).toBe(expectedDay);
});

describe('toPublicCaregiver', () => {
  function buildPublicCaregiver(availability, homeCapacity) {
    const documents = buildCaregiverDocuments('approved', {
      availability,
      profile: { homeCapacity },
    });
    return toPublicCaregiver(documents, TODAY);
  }

  test('closes full days and keeps turnover days open', () => {
    const availability = buildAvailability(listDays('2030-03-08', '2030-03-11'), [STAY]);
    expect(buildPublicCaregiver(availability, 1)).toMatchObject({
      openStayDays: ['2030-03-08', '2030-03-10', '2030-03-11'],
      partlyFullDays: ['2030-03-08', '2030-03-10'],
    });
  });

  test('agrees with an hour-by-hour count of guest dogs', () => {
    const toHourInstant = (hour) => toInstant(TODAY) + hour * HOUR_MS;
    const holdArbitrary = fc
      .tuple(
        fc.integer({ min: -24, max: 30 }),
        fc.integer({ min: 2, max: 48 }),
        fc.integer({ min: 1, max: 2 }),
      )
      .map(([startHour, hourCount, dogCount]) => ({
        service: 'boarding',
        startAt: toHourInstant(startHour),
        endAt: toHourInstant(startHour + hourCount),
        dogCount,
      }));

    fc.assert(
      fc.property(fc.array(holdArbitrary), fc.integer({ min: 1, max: 4 }), (holds, capacity) => {
        const fullHours = Array.from({ length: 24 }, (_, hour) => toHourInstant(hour)).filter(
          (instant) => {
            const present = holds.filter((hold) => hold.startAt <= instant && instant < hold.endAt);
            return present.reduce((sum, hold) => sum + hold.dogCount, 0) >= capacity;
          },
        );

        expect(buildPublicCaregiver(buildAvailability([TODAY], holds), capacity)).toMatchObject({
          openStayDays: fullHours.length < 24 ? [TODAY] : [],
          partlyFullDays: fullHours.length > 0 && fullHours.length < 24 ? [TODAY] : [],
        });
      }),
      { numRuns: 500 },
    );
  });
});

import { expect, test } from 'vitest';

import { buildCareRequest, matchOffer } from './offer';
import { DAY_MS, HOUR_MS, toInstant } from './time';

const RATES = { small: 100_00, medium: 100_00, large: 100_00 };
const START_AT = toInstant('2027-01-15', '10:00');
const STAY = { service: 'boarding', startAt: START_AT, endAt: START_AT + DAY_MS };
const WALK = { service: 'walk', startAt: START_AT, endAt: START_AT + HOUR_MS };

const OPEN_OFFER = {
  rates: { boarding: RATES, daycare: null, walk: RATES },
  maxDogs: 2,
  homeCapacity: 2,
  walkAreas: ['09014'],
  holds: [],
  getDayMark: () => true,
};

test.each([
  ['a stay on available days', STAY, {}, null],
  ['a service that is off', { ...WALK, service: 'daycare' }, {}, 'serviceNotOffered'],
  ['more dogs than maxDogs', STAY, { maxDogs: 1 }, 'tooManyDogs'],
  [
    'an unmarked pick-up day',
    STAY,
    { getDayMark: (day) => day === '2027-01-15' || undefined },
    'datesUnavailable',
  ],
  ['a home with room for only one', STAY, { holds: [{ ...STAY, dogCount: 1 }] }, 'noCapacity'],
  ['a stay outside the walk areas', STAY, { walkAreas: [] }, null],
  ['a walk outside the walk areas', WALK, { walkAreas: ['09003'] }, 'outsideWalkAreas'],
  ['a walk on an unmarked day', WALK, { getDayMark: () => undefined }, null],
  ['a walk on an unavailable day', WALK, { getDayMark: () => false }, 'datesUnavailable'],
])('matchOffer decides on %s', (_description, schedule, offerChanges, expectedError) => {
  const request = buildCareRequest(schedule, ['small', 'large'], '09014');
  expect(matchOffer({ ...OPEN_OFFER, ...offerChanges }, request).error).toBe(expectedError);
});

/** Random cities and searches. The ranges are narrow, so that ties and full homes are common. */
import fc from 'fast-check';

import { DOG_SIZES } from '../../domain/dog';
import { buildNewCaregiver } from '../../domain/newCaregiver';
import { EMPTY_RATING } from '../../domain/review';
import { SERVICES } from '../../domain/schedule';
import { decodeCard, encodeCard } from '../../domain/search/cardCodec';
import { SEARCH_SORTS } from '../../domain/search/order';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../domain/time';

// Close to the end of February, so that calendars cross a month boundary.
const TODAY = '2030-02-25';
export const NOW = toInstant(TODAY, '09:00');

const MARKED_DAY_COUNT = 14;
const BOROUGHS = ['09014', '09015', '09003'];
const DURATIONS_MS = { boarding: DAY_MS, daycare: 4 * HOUR_MS, walk: HOUR_MS };

function buildWeighted(commonValue, ...rareValues) {
  return fc.oneof(
    { arbitrary: fc.constant(commonValue), weight: 9 },
    { arbitrary: fc.constantFrom(...rareValues), weight: 1 },
  );
}

function buildScheduleArbitrary(minHoursAhead: number) {
  return fc
    .record({
      service: fc.constantFrom(...SERVICES),
      hoursAhead: fc.integer({ min: minHoursAhead, max: 120 }),
      length: fc.integer({ min: 1, max: 3 }),
    })
    .map(({ service, hoursAhead, length }) => {
      const startAt = NOW + 30 * MINUTE_MS + hoursAhead * HOUR_MS;
      return { service, startAt, endAt: startAt + length * DURATIONS_MS[service] };
    });
}

const idArbitrary = fc.uuid({ version: 4 });
const locationArbitrary = fc.record({
  lat: fc.integer({ min: 19_350, max: 19_430 }).map((value) => value / 1000),
  lng: fc.integer({ min: -99_165, max: -99_150 }).map((value) => value / 1000),
  borough: fc.constantFrom(...BOROUGHS),
});

const rateArbitrary = fc.constantFrom(100_00, 250_05, 400_00);
const sizeRatesArbitrary = fc.record({
  small: rateArbitrary,
  medium: rateArbitrary,
  large: rateArbitrary,
});

const homeArbitrary = fc
  .record({ outdoorSpace: fc.constantFrom('none', 'patio'), hasChildren: fc.boolean() })
  .map((facts) => ({
    facts: { type: 'house', otherPets: '', sleepingArea: 'bedroom', maxHoursAlone: 2, ...facts },
    photoUrls: ['home.jpg'],
    pledgedAt: NOW,
    reviewedAt: NOW,
  }));

const profileArbitrary = fc.record({
  verification: buildWeighted('approved', 'none', 'pending', 'rejected'),
  suspended: buildWeighted(false, true),
  home: fc.option(homeArbitrary, { freq: 10 }),
  ratingAvg: fc.constantFrom(3.9, 4.44, 4.46, 4.5, 5),
  ratingCount: fc.constantFrom(1, 10),
  dogsAtHome: fc.nat(2),
  maxDogs: fc.integer({ min: 1, max: 3 }),
  homeCapacity: fc.integer({ min: 1, max: 4 }),
  givesMedication: fc.boolean(),
  offersBoarding: buildWeighted(true, false),
  offersDaycare: buildWeighted(true, false),
  offersWalks: buildWeighted(true, false),
  walkAreas: fc.subarray(BOROUGHS, { minLength: 1 }),
});

const caregiverArbitrary = fc
  .record({
    id: idArbitrary,
    location: locationArbitrary,
    profile: profileArbitrary,
    rates: fc.record({
      boarding: sizeRatesArbitrary,
      daycare: sizeRatesArbitrary,
      walk: sizeRatesArbitrary,
    }),
    dayMarks: fc.array(buildWeighted(true, false, undefined), {
      minLength: MARKED_DAY_COUNT,
      maxLength: MARKED_DAY_COUNT,
    }),
    holds: fc.array(fc.tuple(buildScheduleArbitrary(-48), fc.integer({ min: 1, max: 2 })), {
      maxLength: 6,
    }),
  })
  .map(({ id, location, profile, rates, dayMarks, holds }) => {
    const user = {
      id,
      name: 'Mariana Ortega',
      photoUrl: null,
      roles: ['caregiver'],
      homeAddress: 'Uxmal 350',
      homeLat: location.lat,
      homeLng: location.lng,
      borough: location.borough,
      neighborhood: null,
      ownerRating: EMPTY_RATING,
    };
    const days = dayMarks
      .map((mark, index) => [addDays(TODAY, index - 2), mark])
      .filter(([, mark]) => mark !== undefined);
    return {
      user,
      profile: { ...buildNewCaregiver(user).profile, ...profile },
      rates: { caregiverId: id, ...rates },
      availability: {
        caregiverId: id,
        days: Object.fromEntries(days),
        holds: Object.fromEntries(
          holds.map(([schedule, dogCount], index) => [`hold${index}`, { ...schedule, dogCount }]),
        ),
      },
    };
  });

export const cityArbitrary = fc.noBias(
  fc.uniqueArray(caregiverArbitrary, {
    minLength: 20,
    maxLength: 40,
    selector: ({ user }) => user.id,
  }),
);

export const searchArbitrary = fc.noBias(
  fc.record({
    schedule: buildScheduleArbitrary(0),
    dogSizes: fc.subarray([...DOG_SIZES], { minLength: 1, maxLength: 2 }),
    location: locationArbitrary,
    radiusKm: fc.constantFrom(1, 5, 5, 10, 15),
    filters: fc.record({
      noDogsAtHome: buildWeighted(false, true),
      outdoorSpace: buildWeighted(false, true),
      noChildren: buildWeighted(false, true),
      givesMedication: buildWeighted(false, true),
      maxTotalCents: buildWeighted(null, 440_00, 880_00),
      minRating: buildWeighted(null, 4.5, 5),
    }),
    sort: fc.constantFrom(...SEARCH_SORTS),
    pageSize: fc.integer({ min: 1, max: 8 }),
  }),
);

export function buildCards(city) {
  return city.flatMap((caregiver) => {
    const encodedCard = encodeCard(caregiver, NOW);
    return encodedCard ? [decodeCard(caregiver.user.id, encodedCard)] : [];
  });
}

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cityArbitrary, NOW } from '../../test/support/searchArbitraries';
import { isActiveCaregiver } from '../caregiver';
import { LIMITS } from '../limits';
import { addDays, DAY_MS, listDays, toDay } from '../time';
import { buildCaregiverSummary, dropExpiredCardHolds } from './card';
import { decodeCard, encodeCard } from './cardCodec';

const TODAY = toDay(NOW);
const CALENDAR_DAYS = listDays(TODAY, addDays(TODAY, LIMITS.calendarDays));

const [city] = fc.sample(cityArbitrary, 1);
const activeCaregivers = city.filter(({ profile }) => isActiveCaregiver(profile));
const [caregiver] = activeCaregivers;

function encodeAvailability({ days = {}, holds = {} }) {
  return encodeCard({ ...caregiver, availability: { days, holds } }, NOW);
}

test('a summary survives encoding', () => {
  for (const source of activeCaregivers) {
    const { summary } = decodeCard(source.user.id, encodeCard(source, NOW));
    expect(summary).toEqual(buildCaregiverSummary(source.profile));
  }
});

test('every day of the two-year calendar keeps its mark', () => {
  const marksArbitrary = fc.dictionary(fc.constantFrom(...CALENDAR_DAYS), fc.boolean(), {
    size: 'medium',
  });
  fc.assert(
    fc.property(marksArbitrary, (days) => {
      const { offer } = decodeCard(caregiver.user.id, encodeAvailability({ days }));
      expect(CALENDAR_DAYS.map(offer.getDayMark)).toEqual(CALENDAR_DAYS.map((day) => days[day]));
    }),
  );
});

test('past days and ended holds take no space', () => {
  const days = { [addDays(TODAY, -400)]: true, [addDays(TODAY, -1)]: false };
  const holds = { ended: { service: 'boarding', startAt: NOW - DAY_MS, endAt: NOW, dogCount: 1 } };

  expect(encodeAvailability({ days, holds })).toBe(encodeAvailability({}));
});

test.each([
  ['keeps an unpaid hold before its expiry', NOW + 1, 1],
  ['drops an unpaid hold at its expiry', NOW, 0],
  ['keeps a paid hold', undefined, 1],
])('a decoded card %s', (_description, expiresAt, expectedCount) => {
  const hold = { service: 'boarding', startAt: NOW, endAt: NOW + DAY_MS, dogCount: 1, expiresAt };
  const card = decodeCard(caregiver.user.id, encodeAvailability({ holds: { hold } }));

  expect(dropExpiredCardHolds(card, NOW).offer.holds).toHaveLength(expectedCount);
});

test('a card with a full calendar and ten holds is under 1 KB', () => {
  const days = Object.fromEntries(CALENDAR_DAYS.map((day) => [day, true]));
  const hold = { service: 'boarding', startAt: NOW, endAt: NOW + 3 * DAY_MS, dogCount: 1 };
  const holds = Object.fromEntries(Array.from({ length: 10 }, (_, index) => [index, hold]));

  expect(encodeAvailability({ days, holds }).length).toBeLessThan(1024);
});

import { expect, test } from 'vitest';

import { DEFAULT_SERVICES } from '../../../dev/factories/caregivers';
import { listTouchedDays } from '../../../domain/schedule';
import { getDocumentRef } from '../../../functions/src/core/firestore';
import { createScenario, STAY } from '../../support/bookings';
import { listSearchableServices } from '../../support/caregiverSearch';

const STAY_DAYS = listTouchedDays(STAY);

test('a service that is switched off leaves search and keeps its rates', async () => {
  const scenario = await createScenario();
  const rates = { ...DEFAULT_SERVICES.rates, boarding: null };

  await scenario.caregiver.call('caregivers.saveServices', { ...DEFAULT_SERVICES, rates });

  expect(await listSearchableServices(scenario)).toEqual(['daycare', 'walk']);
  expect(await scenario.readDocument('rates', scenario.caregiver.id)).toMatchObject(
    DEFAULT_SERVICES.rates,
  );
});

test.each([
  ['walkAreas', { walkAreas: [] }],
  [
    'rates.walk.large',
    { rates: { ...DEFAULT_SERVICES.rates, walk: { small: 100_00, medium: 100_00 } } },
  ],
])('walks cannot be offered without %s', async (field, changes) => {
  const { caregiver } = await createScenario();

  await expect(
    caregiver.call('caregivers.saveServices', { ...DEFAULT_SERVICES, ...changes }),
  ).rejects.toMatchObject({ code: 'invalidInput', details: { field } });
});

test('a booked day can be closed only after its booking is cancelled', async () => {
  const { caregiver, createBooking, cancelBooking } = await createScenario();
  const closePickUpDay = () =>
    caregiver.call('caregivers.markDays', { days: STAY_DAYS.slice(-1), available: false });

  const bookingId = await createBooking('accepted');
  await expect(closePickUpDay()).rejects.toThrow('dayBooked');

  await cancelBooking(bookingId);
  await expect(closePickUpDay()).resolves.toBeUndefined();
});

test('the public calendar closes the days that an accepted stay fills', async () => {
  const { owner, caregiver, createBooking } = await createScenario();
  await createBooking('accepted');

  const { openStayDays } = await owner.call('caregivers.getPublicProfile', {
    caregiverId: caregiver.id,
  });

  expect(STAY_DAYS.map((day) => openStayDays.includes(day))).toEqual([true, false, false, true]);
});

test('review pages hold each review of the caregiver once, newest first', async () => {
  const { db, owner, caregiver } = await createScenario();
  // Groups of three share an instant, so that ties span a page boundary.
  const reviews = [...'abcdefghijkl'].map((id, index) => ({
    id: String(index),
    publicId: id,
    targetId: caregiver.id,
    targetRole: id === 'c' ? 'owner' : 'caregiver',
    createdAt: Math.floor(index / 3),
  }));
  await Promise.all(reviews.map((review) => getDocumentRef(db, 'reviews', review.id).set(review)));

  const pages = [];
  let cursor = null;
  do {
    const page = await owner.call('caregivers.listReviews', { caregiverId: caregiver.id, cursor });
    pages.push(page.items.map((review) => review.id).join(''));
    cursor = page.nextCursor;
  } while (cursor);

  expect(pages).toEqual(['lkjih', 'gfedb', 'a']);
});

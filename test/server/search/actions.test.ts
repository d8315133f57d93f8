import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { buildSchedule, createBooking } from '../../../dev/factories/bookings';
import { createCaregiver } from '../../../dev/factories/caregivers';
import { createOwner } from '../../../dev/factories/users';
import { toPublicPin } from '../../../domain/geo';
import { blockUser } from '../../support/chat';
import { createTestServer, TEST_START_TIME } from '../../support/server';
import { CARE_QUERY, createWarmSearch, findCaregiverIds, searchCaregivers, STAY } from './support';

const { location } = CARE_QUERY;
const TOLUCA = { lat: 19.2926, lng: -99.6569, borough: '09014' };

/** Returns how many caregivers each search action shows to `user`. */
async function countShownCaregivers(user, caregiverId) {
  const caregiverIds = [caregiverId, randomUUID()];
  const lists = await Promise.all([
    findCaregiverIds(user),
    user.call('search.listNearby', { location }),
    user.call('search.listByIds', { location, caregiverIds }),
    user.call('search.compareCaregivers', { ...CARE_QUERY, caregiverIds }),
  ]);
  return lists.map((list) => list.length);
}

describe('visibility', () => {
  test('a caregiver who is also an owner never finds themself', async () => {
    const { owner, caregiver } = await createWarmSearch({ roles: ['owner', 'caregiver'] });

    expect(await countShownCaregivers(owner, caregiver.id)).toEqual([1, 1, 1, 1]);
    expect(await countShownCaregivers(caregiver, caregiver.id)).toEqual([0, 0, 0, 0]);
  });

  test('a caregiver who has blocked the owner is hidden', async () => {
    const { server, owner, caregiver } = await createWarmSearch();

    await blockUser(server, caregiver.id, owner.id);

    expect(await countShownCaregivers(owner, caregiver.id)).toEqual([0, 0, 0, 0]);
  });

  test("the owner's own block applies before the trigger runs", async () => {
    const { server, owner, caregiver } = await createWarmSearch();

    await server.db.doc(`blocks/${owner.id}`).set({ blockedIds: [caregiver.id] });

    expect(await countShownCaregivers(owner, caregiver.id)).toEqual([0, 0, 0, 0]);
  });

  test('a pending caregiver is hidden, even by id', async () => {
    const { owner, caregiver } = await createWarmSearch({ verification: 'pending' });

    expect(await countShownCaregivers(owner, caregiver.id)).toEqual([0, 0, 0, 0]);
  });

  test('two homes in one grid cell cannot be told apart', async () => {
    const pin = toPublicPin(ADDRESSES.roma);
    const buildHome = (latOffset) => ({ ...ADDRESSES.roma, lat: pin.lat + latOffset });
    const { server, owner } = await createWarmSearch({ home: buildHome(-0.0015) });
    await createCaregiver(server, { home: buildHome(0.0015) });

    const { results } = await searchCaregivers(owner);

    expect(results.map(({ caregiver }) => caregiver.pin)).toEqual([pin, pin]);
    expect(results[0].distanceM).toBe(results[1].distanceM);
  });
});

test.each([
  { name: 'a point in Toluca', input: { location: TOLUCA }, code: 'outsideServiceArea' },
  { name: 'a radius over 15 km', input: { radiusKm: 16 }, code: 'invalidInput' },
  { name: 'no dogs', input: { dogSizes: [] }, code: 'invalidInput' },
  {
    name: 'a walk that starts now',
    input: { schedule: buildSchedule('walk', TEST_START_TIME, 1) },
    code: 'startTooSoon',
  },
  {
    name: 'a stay of 50 years',
    input: { schedule: buildSchedule('boarding', STAY.startAt, 18_000) },
    code: 'beyondCalendar',
  },
])('search refuses $name', async ({ input, code }) => {
  const owner = await createOwner(createTestServer());

  await expect(searchCaregivers(owner, input)).rejects.toMatchObject({ code });
});

test('nearby caregivers come nearest first, with a starting price that includes the fee', async () => {
  const { server, owner, caregiver: host } = await createWarmSearch({ home: ADDRESSES.roma });
  const walker = await createCaregiver(server, { home: ADDRESSES.delValle, homeFacts: null });

  expect(await owner.call('search.listNearby', { location })).toMatchObject([
    { caregiver: { caregiverId: walker.id }, service: 'walk', totalCents: 110_00 },
    { caregiver: { caregiverId: host.id }, service: 'boarding', totalCents: 440_00 },
  ]);
});

describe('comparison', () => {
  test('gives each price, or why the caregiver cannot take the booking, in the order asked', async () => {
    const { server, owner, caregiver } = await createWarmSearch();
    const unavailable = await createCaregiver(server, { availableDays: [] });
    const caregiverIds = [unavailable.id, caregiver.id];

    expect(
      await owner.call('search.compareCaregivers', { ...CARE_QUERY, caregiverIds }),
    ).toMatchObject([
      { profile: { userId: unavailable.id }, match: { error: 'datesUnavailable' } },
      { profile: { userId: caregiver.id }, match: { price: { totalCents: 880_00 } } },
    ]);
  });

  test('prefers a recent review that has a comment', async () => {
    const { server, owner, caregiver } = await createWarmSearch();
    for (const comment of ['Canela volvió feliz.', '']) {
      const booking = await createBooking(server, { owner, caregiver, status: 'completed' });
      await owner.call('bookings.submitReview', { bookingId: booking.id, stars: 5, comment });
      server.clock.setTime(booking.endAt);
    }
    const caregiverIds = [caregiver.id, randomUUID()];

    const [{ recentReview }] = await owner.call('search.compareCaregivers', {
      ...CARE_QUERY,
      caregiverIds,
    });

    expect(recentReview).toEqual({
      authorName: 'Ana L.',
      stars: 5,
      comment: 'Canela volvió feliz.',
    });
  });
});

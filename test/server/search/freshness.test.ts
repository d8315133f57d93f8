import { describe, expect, test } from 'vitest';

import { createBooking } from '../../../dev/factories/bookings';
import {
  decideVerification,
  DEFAULT_SERVICES,
  getDefaultOperator,
} from '../../../dev/factories/caregivers';
import { toDay } from '../../../domain/time';
import { createWarmSearch, findCaregiverIds, searchCaregivers, STAY } from './support';

const ONE_PLACE = { maxDogs: 1, homeCapacity: 1 };

async function createFullHome() {
  const { server, owner, caregiver } = await createWarmSearch({ services: ONE_PLACE });
  const booking = await createBooking(server, {
    owner,
    caregiver,
    status: 'accepted',
    schedule: STAY,
  });
  expect(await findCaregiverIds(owner)).toEqual([]);
  return { owner, caregiver, booking };
}

describe('the very next search on a warm instance shows', () => {
  test('a changed rate', async () => {
    const { owner, caregiver } = await createWarmSearch();
    const boarding = { small: 500_00, medium: 500_00, large: 500_00 };

    await caregiver.call('caregivers.saveServices', {
      ...DEFAULT_SERVICES,
      rates: { ...DEFAULT_SERVICES.rates, boarding },
    });

    expect((await searchCaregivers(owner)).results).toMatchObject([{ totalCents: 1100_00 }]);
  });

  test('a closed pick-up day', async () => {
    const { owner, caregiver, initialIds } = await createWarmSearch();

    await caregiver.call('caregivers.markDays', { days: [toDay(STAY.endAt)], available: false });

    expect(initialIds).toEqual([caregiver.id]);
    expect(await findCaregiverIds(owner)).toEqual([]);
  });

  test('a raised capacity', async () => {
    const { owner, caregiver } = await createFullHome();

    await caregiver.call('caregivers.saveServices', { ...DEFAULT_SERVICES, homeCapacity: 2 });

    expect(await findCaregiverIds(owner)).toEqual([caregiver.id]);
  });

  test('the capacity that a cancellation frees', async () => {
    const { owner, caregiver, booking } = await createFullHome();

    await owner.call('bookings.cancel', {
      bookingId: booking.id,
      expectedRefundCents: 0,
      reason: '',
    });

    expect(await findCaregiverIds(owner)).toEqual([caregiver.id]);
  });

  test('an approval', async () => {
    const { server, owner, caregiver, initialIds } = await createWarmSearch({
      verification: 'pending',
    });

    await decideVerification(server, await getDefaultOperator(server), caregiver.id, 'approved');

    expect(initialIds).toEqual([]);
    expect(await findCaregiverIds(owner)).toEqual([caregiver.id]);
  });

  test('a suspension', async () => {
    const { server, owner, caregiver, initialIds } = await createWarmSearch();
    const operator = await getDefaultOperator(server);

    await operator.call('admin.suspendCaregiver', {
      caregiverId: caregiver.id,
      reason: 'Reporte de jaula',
    });

    expect(initialIds).toEqual([caregiver.id]);
    expect(await findCaregiverIds(owner)).toEqual([]);
  });

  test('a new review', async () => {
    const { server, owner, caregiver } = await createWarmSearch();
    const booking = await createBooking(server, { owner, caregiver, status: 'completed' });

    await owner.call('bookings.submitReview', { bookingId: booking.id, stars: 4, comment: '' });

    const { results } = await searchCaregivers(owner);
    expect(results).toMatchObject([{ caregiver: { ratingAvg: 4, ratingCount: 1 } }]);
  });
});

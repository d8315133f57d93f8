import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { buildSchedule } from '../../../dev/factories/bookings';
import { DEFAULT_SERVICES } from '../../../dev/factories/caregivers';
import { createDog, createOwner } from '../../../dev/factories/users';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { collectOutcomes, createScenario, STAY, STAY_TOTAL_CENTS } from '../../support/bookings';
import { TEST_START_TIME } from '../../support/server';

const HIGHER_RATES = {
  ...DEFAULT_SERVICES,
  rates: { ...DEFAULT_SERVICES.rates, boarding: { small: 500_00, medium: 500_00, large: 600_00 } },
};

describe('quote', () => {
  test('prices three nights for a small and a large dog', async () => {
    const { owner, buildRequest } = await createScenario();

    expect(await owner.call('bookings.getQuote', buildRequest())).toMatchObject({
      units: 3,
      subtotalCents: 2850_00,
      feeCents: 285_00,
      totalCents: 3135_00,
    });
  });

  test('refuses each request that is past a limit', async () => {
    const { server, owner, caregiver, buildRequest } = await createScenario();
    const thirdDog = await createDog(server, owner.id);
    const archivedDog = await createDog(server, owner.id, { archived: true });
    const otherUsersDog = await createDog(server, caregiver.id);
    const earliestStart = TEST_START_TIME + 30 * MINUTE_MS;
    const cases = [
      ['ok', buildSchedule('walk', earliestStart, 1)],
      ['startTooSoon', buildSchedule('walk', earliestStart - 1, 1)],
      ['ok', buildSchedule('walk', STAY.startAt, 6)],
      ['walkDurationInvalid', buildSchedule('walk', STAY.startAt, 7)],
      ['ok', buildSchedule('daycare', STAY.startAt, 14)],
      ['daycareDurationInvalid', buildSchedule('daycare', STAY.startAt, 1)],
      ['daycareDurationInvalid', buildSchedule('daycare', STAY.startAt, 15)],
      ['boardingDurationInvalid', buildSchedule('boarding', STAY.startAt, -1)],
      ['ok', buildSchedule('boarding', STAY.startAt, 83)],
      ['datesUnavailable', buildSchedule('boarding', STAY.startAt, 84)],
      ['beyondCalendar', buildSchedule('boarding', STAY.startAt, 724)],
      ['tooManyDogs', { dogIds: [...owner.dogs, thirdDog].map((dog) => dog.id) }],
      ['invalidInput', { dogIds: Array.from({ length: 11 }, () => randomUUID()) }],
      ['invalidInput', { dogIds: [thirdDog.id, thirdDog.id] }],
      ['dogNotFound', { dogIds: [archivedDog.id] }],
      ['dogNotFound', { dogIds: [otherUsersDog.id] }],
      ['selfBooking', { caregiverId: owner.id }],
      ['caregiverUnavailable', { caregiverId: randomUUID() }],
    ];

    const outcomes = await collectOutcomes(
      cases.map(([, overrides]) => owner.call('bookings.getQuote', buildRequest(overrides))),
    );

    expect(outcomes).toEqual(cases.map(([expectedOutcome]) => expectedOutcome));
  });

  test("names the owner's borough if the walker does not serve it", async () => {
    const { server, buildRequest } = await createScenario();
    const owner = await createOwner(server, { home: ADDRESSES.coyoacan });
    const walk = { ...buildSchedule('walk', STAY.startAt, 1), dogIds: [owner.dogs[0].id] };

    await expect(owner.call('bookings.getQuote', buildRequest(walk))).rejects.toMatchObject({
      code: 'outsideWalkAreas',
      details: { boroughName: 'Coyoacán' },
    });
  });
});

describe('request', () => {
  test('is refused for a caregiver who has blocked the owner', async () => {
    const { db, owner, caregiver, buildRequest } = await createScenario();
    await db.doc(`blocks/${caregiver.id}`).set({ blockedIds: [owner.id] });

    await expect(owner.call('bookings.request', buildRequest())).rejects.toMatchObject({
      code: 'caregiverUnavailable',
    });
  });

  test('is refused with the new total if rates changed since the quote', async () => {
    const { owner, caregiver, buildRequest } = await createScenario();
    await caregiver.call('caregivers.saveServices', HIGHER_RATES);

    await expect(owner.call('bookings.request', buildRequest())).rejects.toMatchObject({
      code: 'priceChanged',
      details: { totalCents: 3630_00 },
    });
  });

  test("freezes the price against later edits to rates and to a dog's size", async () => {
    const { db, owner, caregiver, ...scenario } = await createScenario();
    const bookingId = await scenario.createBooking('requested');
    await caregiver.call('caregivers.saveServices', HIGHER_RATES);
    await db.doc(`dogs/${owner.dogs[0].id}`).update({ size: 'large' });

    await caregiver.call('bookings.accept', { bookingId });
    await scenario.payBooking(bookingId);

    expect(await scenario.readMovements()).toEqual([3135_00]);
  });

  test('refuses a bookingId that was used for other dates', async () => {
    const { owner, buildRequest, createBooking } = await createScenario();
    const bookingId = await createBooking('requested');
    const request = buildRequest({ ...buildSchedule('boarding', STAY.endAt, 3), bookingId });

    await expect(owner.call('bookings.request', request)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('allows a dog three overlapping requests, until they expire', async () => {
    const { clock, createBooking } = await createScenario();
    for (let count = 0; count < 3; count++) await createBooking('requested');

    await expect(createBooking('requested')).rejects.toMatchObject({
      code: 'tooManyOverlappingRequests',
    });
    clock.advanceTime(DAY_MS);
    await expect(createBooking('requested')).resolves.toBeDefined();
  });

  test('is refused for a dog with a paid booking, up to the instant that it ends', async () => {
    const { createBooking } = await createScenario();
    await createBooking('paid');
    const requestWalk = (startAt) =>
      createBooking('requested', { schedule: buildSchedule('walk', startAt, 1) });

    await expect(requestWalk(STAY.endAt - 1)).rejects.toMatchObject({
      code: 'dogAlreadyBooked',
      details: { dogName: 'Canela' },
    });
    await expect(requestWalk(STAY.endAt)).resolves.toBeDefined();
  });

  test('is allowed again once the paid booking is cancelled', async () => {
    const { createBooking, cancelBooking } = await createScenario();
    await cancelBooking(await createBooking('paid'), STAY_TOTAL_CENTS);

    await expect(createBooking('requested')).resolves.toBeDefined();
  });

  test('leaves no index of open bookings after the last one expires', async () => {
    const { clock, createBooking, runSweeps, readCollection } = await createScenario();
    await createBooking('requested');
    clock.advanceTime(DAY_MS);

    await runSweeps();

    expect(await readCollection('openBookingIndexes')).toEqual([]);
  });

  test('allows an owner twenty open requests, until they expire', async () => {
    const { clock, createBooking } = await createScenario();
    const requestWalk = (dayIndex) =>
      createBooking('requested', {
        schedule: buildSchedule('walk', STAY.startAt + dayIndex * DAY_MS, 1),
      });
    for (let dayIndex = 0; dayIndex < 20; dayIndex++) await requestWalk(dayIndex);

    await expect(requestWalk(20)).rejects.toMatchObject({ code: 'tooManyOpenRequests' });
    clock.advanceTime(DAY_MS);
    await expect(requestWalk(20)).resolves.toBeDefined();
  });
});

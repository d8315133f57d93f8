import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildSchedule } from '../../../dev/factories/bookings';
import { DAY_MS, HOUR_MS, toDay } from '../../../domain/time';
import { createScenario, STAY } from '../../support/bookings';
import { buildSearchInput, listSearchableServices } from '../../support/caregiverSearch';
import { TEST_START_TIME } from '../../support/server';

const PAYMENT_DEADLINE = TEST_START_TIME + 12 * HOUR_MS;
const WALK = buildSchedule('walk', STAY.startAt, 2);
const FULL_DAY = toDay(STAY.startAt + DAY_MS);

/** A caregiver with room for one dog, who has accepted one of two requests for `schedule`. */
async function createFullScenario(schedule = STAY) {
  const scenario = await createScenario({ services: { maxDogs: 1, homeCapacity: 1 } });
  const [acceptedOptions, waitingOptions] = scenario.owner.dogs.map((dog) => ({
    schedule,
    dogIds: [dog.id],
  }));
  return {
    ...scenario,
    waitingId: await scenario.createBooking('requested', waitingOptions),
    acceptedId: await scenario.createBooking('accepted', acceptedOptions),
    requestAgain: () => scenario.createBooking('requested', waitingOptions),
  };
}

describe.each([STAY, WALK])('before any sweep, an unpaid $service', (schedule) => {
  test('holds its capacity until the payment deadline', async () => {
    const { clock, requestAgain } = await createFullScenario(schedule);
    clock.setTime(PAYMENT_DEADLINE - 1);

    await expect(requestAgain()).rejects.toMatchObject({ code: 'noCapacity' });
  });

  test('lets another booking be quoted and requested from the deadline on', async () => {
    const { clock, requestAgain } = await createFullScenario(schedule);
    clock.setTime(PAYMENT_DEADLINE);

    await expect(requestAgain()).resolves.toBeDefined();
  });

  test('lets another request be accepted from the deadline on', async () => {
    const { clock, caregiver, waitingId, readStatus } = await createFullScenario(schedule);
    clock.setTime(PAYMENT_DEADLINE);

    await caregiver.call('bookings.accept', { bookingId: waitingId });

    expect(await readStatus(waitingId)).toBe('accepted');
  });

  test('hides its caregiver from a cached search index only until the deadline', async () => {
    const scenario = await createFullScenario(schedule);
    expect(await listSearchableServices(scenario)).not.toContain(schedule.service);

    scenario.clock.setTime(PAYMENT_DEADLINE);

    expect(await listSearchableServices(scenario)).toContain(schedule.service);
  });
});

describe('an expired hold that is still stored', () => {
  async function createExpiredScenario() {
    const scenario = await createFullScenario();
    scenario.clock.setTime(PAYMENT_DEADLINE);
    return scenario;
  }

  test('does not count in a comparison', async () => {
    const { owner, caregiver } = await createExpiredScenario();
    const input = { ...buildSearchInput(STAY), caregiverIds: [caregiver.id, randomUUID()] };

    const [{ match }] = await owner.call('search.compareCaregivers', input);

    expect(match.error).toBeNull();
  });

  test('does not close a day of the public calendar', async () => {
    const { owner, caregiver } = await createExpiredScenario();

    const profile = await owner.call('caregivers.getPublicProfile', { caregiverId: caregiver.id });

    expect(profile.openStayDays).toContain(FULL_DAY);
  });

  test('does not keep the caregiver from closing one of its days', async () => {
    const { caregiver } = await createExpiredScenario();

    await expect(
      caregiver.call('caregivers.markDays', { days: [FULL_DAY], available: false }),
    ).resolves.toBeUndefined();
  });
});

test('a paid booking holds its capacity past the payment deadline', async () => {
  const { clock, acceptedId, payBooking, requestAgain } = await createFullScenario();
  await payBooking(acceptedId);
  clock.setTime(PAYMENT_DEADLINE);

  await expect(requestAgain()).rejects.toMatchObject({ code: 'noCapacity' });
});

test('a payment on a slower clock is refused once its capacity has been reused', async () => {
  const { clock, caregiver, acceptedId, waitingId, payBooking } = await createFullScenario();
  clock.setTime(PAYMENT_DEADLINE);
  await caregiver.call('bookings.accept', { bookingId: waitingId });
  clock.setTime(PAYMENT_DEADLINE - 1);

  await expect(payBooking(acceptedId)).rejects.toMatchObject({ code: 'deadlinePassed' });
});

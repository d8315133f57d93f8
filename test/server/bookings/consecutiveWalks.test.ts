import { expect, test } from 'vitest';

import { buildSchedule } from '../../../dev/factories/bookings';
import { HOUR_MS } from '../../../domain/time';
import { getAutoCompleteTime } from '../../../domain/transitions';
import { createScenario } from '../../support/bookings';
import { TEST_START_TIME } from '../../support/server';

const FIRST_WALK = buildSchedule('walk', TEST_START_TIME + HOUR_MS, 1);
const SECOND_WALK = buildSchedule('walk', FIRST_WALK.endAt, 6);

async function createConsecutiveWalks() {
  const { caregiver, clock, createBooking } = await createScenario();
  const firstId = await createBooking('active', { schedule: FIRST_WALK });
  const secondId = await createBooking('paid', { schedule: SECOND_WALK });
  clock.setTime(SECOND_WALK.startAt);
  return {
    clock,
    endFirstWalk: () => caregiver.call('bookings.end', { bookingId: firstId, endedAt: null }),
    startSecondWalk: () => caregiver.call('bookings.start', { bookingId: secondId }),
  };
}

test('a walk can start only after the previous one has ended', async () => {
  const { endFirstWalk, startSecondWalk } = await createConsecutiveWalks();
  await expect(startSecondWalk()).rejects.toMatchObject({ code: 'walkInProgress' });

  await endFirstWalk();

  await expect(startSecondWalk()).resolves.toBeUndefined();
});

test('an automatic completion ends the previous walk before the sweep records it', async () => {
  const { clock, startSecondWalk } = await createConsecutiveWalks();

  clock.setTime(getAutoCompleteTime(FIRST_WALK));

  await expect(startSecondWalk()).resolves.toBeUndefined();
});

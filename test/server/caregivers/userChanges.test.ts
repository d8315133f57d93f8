import { describe, expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { decideVerification } from '../../../dev/factories/caregivers';
import { toPublicPin } from '../../../domain/geo';
import { SERVICES } from '../../../domain/schedule';
import { DAY_MS } from '../../../domain/time';
import { collectOutcomes, createScenario } from '../../support/bookings';
import { listSearchableServices, WALK } from '../../support/caregiverSearch';
import { updateCaregiverUser } from '../../support/caregiverUser';

const MOVE = { home: ADDRESSES.roma };

describe('moving house', () => {
  test('pauses hosting and queues the new address', async () => {
    const scenario = await createScenario();
    const { owner, caregiver, buildRequest, readDocument } = scenario;

    await updateCaregiverUser(caregiver, MOVE);

    expect(await listSearchableServices(scenario)).toEqual(['walk']);
    await expect(owner.call('bookings.request', buildRequest())).rejects.toThrow(
      'serviceNotOffered',
    );
    expect(await readDocument('verifications', caregiver.id)).toMatchObject({
      status: 'pending',
      previousHome: { address: ADDRESSES.narvarte.text },
    });
  });

  test('resumes hosting at the new address once it is approved', async () => {
    const { server, operator, caregiver, createBooking, readBooking, readDocument } =
      await createScenario();
    await updateCaregiverUser(caregiver, MOVE);

    await decideVerification(server, operator, caregiver.id, 'approved');

    const bookingId = await createBooking('paid');
    expect((await readBooking(bookingId)).area.pin).toEqual(toPublicPin(ADDRESSES.roma));
    expect((await readDocument('careCards', bookingId)).address).toEqual(ADDRESSES.roma);
  });

  test('keeps walks when the new home is rejected', async () => {
    const scenario = await createScenario();
    await updateCaregiverUser(scenario.caregiver, MOVE);

    await decideVerification(scenario.server, scenario.operator, scenario.caregiver.id, 'rejected');

    expect(await listSearchableServices(scenario)).toEqual(['walk']);
  });

  test.each(['requested', 'accepted', 'paid', 'active'])(
    'is refused while a stay is %s',
    async (status) => {
      const { caregiver, createBooking } = await createScenario();
      await createBooking(status);

      await expect(updateCaregiverUser(caregiver, MOVE)).rejects.toThrow('addressLocked');
    },
  );

  test('is allowed while only a walk is open', async () => {
    const { caregiver, createBooking } = await createScenario();
    await createBooking('paid', { schedule: WALK });

    await expect(updateCaregiverUser(caregiver, MOVE)).resolves.toBeUndefined();
  });

  test('is allowed once a request has expired, before the sweep records it', async () => {
    const { caregiver, clock, createBooking } = await createScenario();
    await createBooking('requested');
    clock.advanceTime(DAY_MS);

    await expect(updateCaregiverUser(caregiver, MOVE)).resolves.toBeUndefined();
  });

  test('and a simultaneous request for a stay do not both succeed', async () => {
    const { owner, caregiver, buildRequest } = await createScenario();

    const outcomes = await collectOutcomes([
      updateCaregiverUser(caregiver, MOVE),
      owner.call('bookings.request', buildRequest()),
    ]);

    expect([
      ['ok', 'serviceNotOffered'],
      ['addressLocked', 'ok'],
    ]).toContainEqual(outcomes);
  });
});

test('a new phone number does not pause hosting', async () => {
  const scenario = await createScenario();

  await updateCaregiverUser(scenario.caregiver, { phone: '55 2222 3333' });

  expect(await listSearchableServices(scenario)).toEqual(SERVICES);
});

test('a verified name is locked', async () => {
  const { caregiver } = await createScenario();

  await expect(updateCaregiverUser(caregiver, { name: 'Otra Persona' })).rejects.toThrow(
    'nameLocked',
  );
});

test('a rejected caregiver can correct their name', async () => {
  const { caregiver, readDocument } = await createScenario({ verification: 'rejected' });

  await updateCaregiverUser(caregiver, { name: 'María Zúñiga' });

  expect((await readDocument('caregiverProfiles', caregiver.id)).displayName).toBe('María Z.');
  expect((await readDocument('verifications', caregiver.id)).fullName).toBe('María Zúñiga');
});

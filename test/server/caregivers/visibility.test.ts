import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { decideVerification } from '../../../dev/factories/caregivers';
import { SERVICES } from '../../../domain/schedule';
import { collectOutcomes, createScenario, STAY } from '../../support/bookings';
import {
  buildSearchInput,
  DAYCARE,
  listSearchableServices,
  WALK,
} from '../../support/caregiverSearch';

async function expectUnreachable(scenario) {
  const { owner, caregiver, buildRequest } = scenario;
  const location = ADDRESSES.narvarte;
  const caregiverIds = [caregiver.id, randomUUID()];

  expect(await listSearchableServices(scenario)).toEqual([]);
  expect(await owner.call('search.listNearby', { location })).toEqual([]);
  expect(await owner.call('search.listByIds', { location, caregiverIds })).toEqual([]);
  expect(
    await owner.call('search.compareCaregivers', { ...buildSearchInput(STAY), caregiverIds }),
  ).toEqual([]);

  const outcomes = await collectOutcomes([
    owner.call('caregivers.getPublicProfile', { caregiverId: caregiver.id }),
    owner.call('caregivers.listReviews', { caregiverId: caregiver.id, cursor: null }),
    owner.call('bookings.getQuote', buildRequest()),
    owner.call('bookings.getQuote', buildRequest(WALK)),
    owner.call('bookings.request', buildRequest()),
  ]);
  expect(new Set(outcomes)).toEqual(new Set(['caregiverUnavailable']));
}

test.each(['none', 'pending', 'rejected'])(
  'a caregiver whose verification is %s cannot be found, quoted or booked',
  async (verification) => {
    await expectUnreachable(await createScenario({ verification }));
  },
);

test('a suspended caregiver cannot be found, quoted or booked', async () => {
  const scenario = await createScenario();
  expect(await listSearchableServices(scenario)).toEqual(SERVICES);

  await scenario.suspendCaregiver();

  await expectUnreachable(scenario);
});

test('an approval does not lift a suspension', async () => {
  const scenario = await createScenario({ verification: 'pending' });
  await scenario.suspendCaregiver();

  await decideVerification(scenario.server, scenario.operator, scenario.caregiver.id, 'approved');

  await expectUnreachable(scenario);
});

test('a reinstated caregiver is in the next search', async () => {
  const scenario = await createScenario();
  await scenario.suspendCaregiver();

  await scenario.operator.call('admin.reinstateCaregiver', {
    caregiverId: scenario.caregiver.id,
    reason: 'Aclarado',
  });

  expect(await listSearchableServices(scenario)).toEqual(SERVICES);
});

test('an approved caregiver with no reviewed home offers walks only', async () => {
  const scenario = await createScenario({ homeFacts: null });
  const { owner, caregiver, buildRequest } = scenario;

  const { rates } = await owner.call('caregivers.getPublicProfile', { caregiverId: caregiver.id });
  const outcomes = await collectOutcomes([
    owner.call('bookings.request', buildRequest(STAY)),
    owner.call('bookings.getQuote', buildRequest(DAYCARE)),
    owner.call('bookings.getQuote', buildRequest(WALK)),
  ]);

  expect(await listSearchableServices(scenario)).toEqual(['walk']);
  expect(rates).toEqual({ boarding: null, daycare: null, walk: expect.anything() });
  expect(outcomes).toEqual(['serviceNotOffered', 'serviceNotOffered', 'ok']);
});

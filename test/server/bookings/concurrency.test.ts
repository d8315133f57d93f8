import { expect, test } from 'vitest';

import { createDog } from '../../../dev/factories/users';
import { collectOutcomes, createScenario } from '../../support/bookings';

test('twenty simultaneous acceptances of the last place admit one', async () => {
  const { server, owner, caregiver, createBooking, readDocument } = await createScenario({
    services: { maxDogs: 1, homeCapacity: 1 },
  });
  const bookingIds = [];
  for (let count = 0; count < 20; count++) {
    const dog = await createDog(server, owner.id);
    bookingIds.push(await createBooking('requested', { dogIds: [dog.id] }));
  }

  const outcomes = await collectOutcomes(
    bookingIds.map((bookingId) => caregiver.call('bookings.accept', { bookingId })),
  );

  const { holds } = await readDocument('availability', caregiver.id);
  expect(outcomes.toSorted()).toEqual([...Array(19).fill('noCapacity'), 'ok']);
  expect(Object.keys(holds)).toEqual([bookingIds[outcomes.indexOf('ok')]]);
});

test('a double tap on Confirm creates one booking', async () => {
  const { owner, buildRequest, readCollection } = await createScenario();
  const request = buildRequest();

  await Promise.all([
    owner.call('bookings.request', request),
    owner.call('bookings.request', request),
  ]);

  expect(await readCollection('bookings')).toMatchObject([{ events: [{ status: 'requested' }] }]);
});

test("of four simultaneous requests for one dog's dates, three are admitted", async () => {
  const { owner, buildRequest } = await createScenario();

  const outcomes = await collectOutcomes(
    Array.from({ length: 4 }, () => owner.call('bookings.request', buildRequest())),
  );

  expect(outcomes.toSorted()).toEqual(['ok', 'ok', 'ok', 'tooManyOverlappingRequests']);
});

test('a request that races the payment of an overlapping one does not stay open', async () => {
  const { owner, buildRequest, createBooking, payBooking, readCollection } = await createScenario();
  const bookingId = await createBooking('accepted');

  await collectOutcomes([payBooking(bookingId), owner.call('bookings.request', buildRequest())]);

  const statuses = (await readCollection('bookings')).map(({ status }) => status);
  expect(statuses.filter((status) => status !== 'cancelled')).toEqual(['paid']);
});

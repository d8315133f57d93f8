import { describe, expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { buildSchedule } from '../../../dev/factories/bookings';
import { toPublicPin } from '../../../domain/geo';
import { HOUR_MS } from '../../../domain/time';
import { refreshCareCards } from '../../../functions/src/bookings/careCards';
import { createScenario, STAY } from '../../support/bookings';

const WALK = buildSchedule('walk', STAY.startAt, 2);

function moveHome(owner, home) {
  const profile = { name: 'Ana López', phone: '55 1234 5678', photoUrl: null };
  return owner.call('accounts.updateProfile', { ...profile, home });
}

test("before payment, no booking or care card holds either party's address or phone", async () => {
  const { createBooking, readCollection } = await createScenario({ home: ADDRESSES.roma });
  await createBooking('accepted');
  await createBooking('accepted', { schedule: WALK });

  const documents = [await readCollection('bookings'), await readCollection('careCards')];

  expect(JSON.stringify(documents)).not.toMatch(
    /Uxmal|Colima|19\.3935\b|19\.4193\b|5512345678|5587654321|Dra\. Ruiz|Luis/,
  );
});

test("payment adds the caregiver's address, the vet and the emergency contact", async () => {
  const { createBooking, readDocument } = await createScenario({ home: ADDRESSES.roma });

  const card = await readDocument('careCards', await createBooking('paid'));

  expect(card.address).toEqual(ADDRESSES.roma);
  expect(card.dogs[0]).toMatchObject({ vet: 'Dra. Ruiz 55 1111 2222', emergencyContact: 'Luis' });
});

test('a cancellation deletes the card', async () => {
  const { createBooking, cancelBooking, readDocument } = await createScenario();
  const bookingId = await createBooking('paid');

  await cancelBooking(bookingId, 3135_00);

  expect(await readDocument('careCards', bookingId)).toBeNull();
});

test('the sweep deletes the card 48 hours after completion', async () => {
  const { clock, createBooking, runSweeps, readDocument } = await createScenario();
  const bookingId = await createBooking('completed');

  clock.advanceTime(48 * HOUR_MS - 1);
  await runSweeps();
  expect(await readDocument('careCards', bookingId)).not.toBeNull();

  clock.advanceTime(1);
  await runSweeps();
  expect(await readDocument('careCards', bookingId)).toBeNull();
});

test('a refresh copies the current dog, and withholds its vet from an unpaid card', async () => {
  const { db, context, owner, createBooking, readDocument } = await createScenario();
  const paidId = await createBooking('paid');
  const unpaidId = await createBooking('requested', {
    schedule: buildSchedule('walk', STAY.endAt, 1),
  });
  const dogId = owner.dogs[0].id;
  await db.doc(`dogs/${dogId}`).update({ medication: 'Media tableta', vet: 'Dr. Soto' });

  await refreshCareCards(context, dogId);

  expect((await readDocument('careCards', paidId)).dogs).toMatchObject([
    { medication: 'Media tableta', vet: 'Dr. Soto' },
    { name: 'Max', medication: '' },
  ]);
  expect((await readDocument('careCards', unpaidId)).dogs[0]).toMatchObject({
    medication: 'Media tableta',
    vet: '',
  });
});

describe('an owner who moves between requesting a walk and paying', () => {
  test('is picked up at the new home if the walker serves it', async () => {
    const { owner, ...scenario } = await createScenario();
    const bookingId = await scenario.createBooking('accepted', { schedule: WALK });
    await moveHome(owner, ADDRESSES.delValle);

    await scenario.payBooking(bookingId);

    const { address } = await scenario.readDocument('careCards', bookingId);
    const { area } = await scenario.readBooking(bookingId);
    expect(address).toEqual(ADDRESSES.delValle);
    expect(area.pin).toEqual(toPublicPin(ADDRESSES.delValle));
  });

  test('is not charged if the walker does not serve the new borough', async () => {
    const { owner, createBooking, payBooking, readMovements } = await createScenario();
    const bookingId = await createBooking('accepted', { schedule: WALK });
    await moveHome(owner, ADDRESSES.coyoacan);

    await expect(payBooking(bookingId)).rejects.toMatchObject({ code: 'outsideWalkAreas' });

    expect(await readMovements()).toEqual([]);
  });
});

import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { createScenario, STAY } from '../../support/bookings';
import { TEST_START_TIME } from '../../support/server';

test('the sweep expires a request after exactly 24 hours', async () => {
  const { clock, createBooking, runSweeps, readStatus } = await createScenario();
  const bookingId = await createBooking('requested');

  clock.advanceTime(DAY_MS - 1);
  await runSweeps();
  expect(await readStatus(bookingId)).toBe('requested');

  clock.advanceTime(1);
  await runSweeps();
  expect(await readStatus(bookingId)).toBe('expired');
});

test('a late acceptance records the expiry without waiting for the sweep', async () => {
  const { caregiver, clock, createBooking, readBooking } = await createScenario();
  const bookingId = await createBooking('requested');
  clock.advanceTime(30 * HOUR_MS);

  await expect(caregiver.call('bookings.accept', { bookingId })).rejects.toMatchObject({
    code: 'deadlinePassed',
  });

  expect((await readBooking(bookingId)).events.at(-1)).toMatchObject({
    status: 'expired',
    occurredAt: TEST_START_TIME + DAY_MS,
  });
});

test('a payment after 12 hours charges nothing and frees the capacity', async () => {
  const { caregiver, clock, ...scenario } = await createScenario();
  const bookingId = await scenario.createBooking('accepted');
  clock.advanceTime(12 * HOUR_MS);

  await expect(scenario.payBooking(bookingId)).rejects.toMatchObject({ code: 'deadlinePassed' });

  expect(await scenario.readMovements()).toEqual([]);
  expect((await scenario.readDocument('availability', caregiver.id)).holds).toEqual({});
});

test('a service cannot start earlier than an hour before startAt, or from endAt on', async () => {
  const { caregiver, clock, createBooking } = await createScenario();
  const bookingId = await createBooking('paid');
  const startService = () => caregiver.call('bookings.start', { bookingId });

  clock.setTime(STAY.startAt - HOUR_MS - 1);
  await expect(startService()).rejects.toMatchObject({ code: 'tooEarly' });
  clock.setTime(STAY.endAt);
  await expect(startService()).rejects.toMatchObject({ code: 'deadlinePassed' });
});

test('the sweep completes a service two hours after endAt', async () => {
  const { caregiver, clock, ...scenario } = await createScenario();
  const bookingId = await scenario.createBooking('active');
  clock.advanceTime(5 * DAY_MS);

  await scenario.runSweeps();

  const { events, endAt } = await scenario.readBooking(bookingId);
  expect(events.at(-1)).toMatchObject({
    status: 'completed',
    actor: 'system',
    occurredAt: endAt + 2 * HOUR_MS,
  });
  expect((await scenario.readDocument('availability', caregiver.id)).holds).toEqual({});
});

test('a booking not started after 30 minutes opens an incident and moves no money', async () => {
  const { clock, runSweeps, readCollection, ...scenario } = await createScenario();
  const bookingId = await scenario.createBooking('paid');

  clock.setTime(STAY.startAt + 30 * MINUTE_MS - 1);
  await runSweeps();
  expect(await readCollection('incidents')).toEqual([]);

  clock.advanceTime(1);
  await runSweeps();
  expect(await readCollection('incidents')).toMatchObject([{ kind: 'notStarted', bookingId }]);
  expect(await scenario.readBooking(bookingId)).toMatchObject({ status: 'paid', dueAt: null });
  expect(await scenario.readMovements()).toEqual([3135_00]);
});

test('the sweep continues after a booking that fails', async () => {
  const { db, clock, createBooking, runSweeps, readStatus } = await createScenario();
  await db.doc('bookings/malformed').set({ id: 'malformed', status: 'accepted', dueAt: 0 });
  const bookingId = await createBooking('requested');
  clock.advanceTime(DAY_MS);

  await runSweeps();

  expect(await readStatus(bookingId)).toBe('expired');
});

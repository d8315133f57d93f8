import { describe, expect, test, vi } from 'vitest';

import { buildSchedule } from '../../../dev/factories/bookings';
import { DAY_MS, HOUR_MS, toDay, toInstant } from '../../../domain/time';
import { collectOutcomes, createScenario, STAY } from '../../support/bookings';
import { TEST_START_TIME } from '../../support/server';

test('repeating each command after a lost reply has no second effect', async () => {
  const { owner, caregiver, clock, notifications, ...scenario } = await createScenario();
  const request = scenario.buildRequest();
  const { bookingId } = request;
  async function callTwice(user, action, input) {
    await user.call(action, input);
    await user.call(action, input);
  }

  await callTwice(owner, 'bookings.request', request);
  await callTwice(caregiver, 'bookings.accept', { bookingId });
  await scenario.payBooking(bookingId);
  await scenario.payBooking(bookingId);
  clock.setTime(STAY.startAt);
  await callTwice(caregiver, 'bookings.start', { bookingId });
  await callTwice(caregiver, 'bookings.end', { bookingId, endedAt: null });

  const { events } = await scenario.readBooking(bookingId);
  const profile = await scenario.readDocument('caregiverProfiles', caregiver.id);
  expect(events).toHaveLength(5);
  expect(profile.completedBookingCount).toBe(1);
  expect(await scenario.readMovements()).toEqual([3135_00]);
  expect((await notifications.list()).filter(({ path }) => path.includes(bookingId))).toHaveLength(
    6,
  );
});

test('each event notifies the other party with a link to the booking', async () => {
  const { owner, caregiver, notifications, createBooking } = await createScenario();

  const bookingId = await createBooking('completed');

  const sent = (await notifications.list()).filter(({ path }) => path === `/reserva/${bookingId}`);
  expect(sent.reverse()).toMatchObject([
    { userId: caregiver.id, body: 'Ana L. te pide el hospedaje de Canela y Max.' },
    { userId: owner.id, title: 'Solicitud aceptada' },
    { userId: owner.id, title: 'Reserva confirmada' },
    { userId: caregiver.id, title: 'Reserva confirmada' },
    { userId: owner.id, title: 'Servicio en curso' },
    { userId: owner.id, title: 'Servicio terminado' },
  ]);
});

test('a failing Notifier fails no action', async () => {
  const { context, createBooking, readStatus } = await createScenario();
  vi.spyOn(context.notifier, 'send').mockRejectedValue(new Error('Notifier is unreachable'));

  expect(await readStatus(await createBooking('completed'))).toBe('completed');
});

test("a party cannot run the other party's commands, and a stranger finds no booking", async () => {
  const { owner, caregiver, operator, createBooking } = await createScenario();
  await owner.call('accounts.addRole', { role: 'caregiver' });
  await caregiver.call('accounts.addRole', { role: 'owner' });
  const bookingId = await createBooking('requested');

  const outcomes = await collectOutcomes([
    owner.call('bookings.accept', { bookingId }),
    owner.call('bookings.end', { bookingId, endedAt: null }),
    caregiver.call('bookings.pay', { bookingId, walletToken: 'token' }),
    caregiver.call('bookings.reportProblem', { bookingId, kind: 'other', description: '' }),
    operator.call('bookings.cancel', { bookingId, expectedRefundCents: 0, reason: '' }),
  ]);

  expect(outcomes).toEqual(['forbidden', 'forbidden', 'forbidden', 'forbidden', 'notFound']);
});

test('suspension stops requests, acceptances, payments and starts', async () => {
  const { owner, caregiver, createBooking, ...scenario } = await createScenario();
  const createWalk = (status, hoursAhead) =>
    createBooking(status, {
      schedule: buildSchedule('walk', TEST_START_TIME + hoursAhead * HOUR_MS, 1),
    });
  const paidId = await createWalk('paid', 1);
  const acceptedId = await createWalk('accepted', 2);
  const requestedId = await createWalk('requested', 3);
  await scenario.suspendCaregiver();

  const [requestOutcome, ...commandOutcomes] = await collectOutcomes([
    owner.call('bookings.request', scenario.buildRequest()),
    caregiver.call('bookings.accept', { bookingId: requestedId }),
    scenario.payBooking(acceptedId),
    caregiver.call('bookings.start', { bookingId: paidId }),
  ]);

  expect(requestOutcome).toBe('caregiverUnavailable');
  expect(commandOutcomes).toEqual(Array(3).fill('caregiverSuspended'));
});

describe('answering a request', () => {
  test('a decline records its reason in the timeline', async () => {
    const { caregiver, createBooking, readBooking } = await createScenario();
    const bookingId = await createBooking('requested');

    await caregiver.call('bookings.decline', { bookingId, reason: 'Salgo de viaje' });

    expect((await readBooking(bookingId)).events.at(-1)).toEqual({
      status: 'declined',
      actor: 'caregiver',
      occurredAt: TEST_START_TIME,
      reason: 'Salgo de viaje',
    });
  });

  test('an acceptance is refused once the pick-up day is closed', async () => {
    const { caregiver, createBooking } = await createScenario();
    const bookingId = await createBooking('requested');
    await caregiver.call('caregivers.markDays', { days: [toDay(STAY.endAt)], available: false });

    await expect(caregiver.call('bookings.accept', { bookingId })).rejects.toMatchObject({
      code: 'datesUnavailable',
    });
  });

  test('an acceptance takes capacity, and a cancellation frees it', async () => {
    const { caregiver, createBooking, cancelBooking } = await createScenario();
    const bookingId = await createBooking('requested');
    const acceptedId = await createBooking('accepted');

    await expect(caregiver.call('bookings.accept', { bookingId })).rejects.toMatchObject({
      code: 'noCapacity',
    });
    await cancelBooking(acceptedId);
    await expect(caregiver.call('bookings.accept', { bookingId })).resolves.toBeUndefined();
  });
});

describe('ending a service', () => {
  // The two-night stay starts at hour 0 and completes by itself at hour 50.75.
  test.each([
    { name: 'when End was tapped', tappedAt: 48, sentAt: 60, expected: 48, actor: 'caregiver' },
    { name: 'no later than now', tappedAt: 49, sentAt: 48, expected: 48, actor: 'caregiver' },
    { name: 'no earlier than the start', tappedAt: -5, sentAt: 2, expected: 0, actor: 'caregiver' },
    { name: 'at most a day back', tappedAt: 1, sentAt: 48, expected: 24, actor: 'caregiver' },
    { name: 'automatically if late', tappedAt: 55, sentAt: 55, expected: 50.75, actor: 'system' },
  ])('completes it $name', async ({ tappedAt, sentAt, expected, actor }) => {
    const { caregiver, clock, createBooking, readBooking } = await createScenario();
    const bookingId = await createBooking('active');
    const toTime = (hours) => TEST_START_TIME + hours * HOUR_MS;
    clock.setTime(toTime(sentAt));

    await caregiver.call('bookings.end', { bookingId, endedAt: toTime(tappedAt) });

    const { events } = await readBooking(bookingId);
    expect(events.at(-1)).toMatchObject({ actor, occurredAt: toTime(expected) });
  });

  test("adds its subtotal to the earnings of that month in Mexico City's time zone", async () => {
    const { caregiver, clock, createBooking } = await createScenario();
    await createBooking('completed');
    await createBooking('paid');
    const readEarnings = () => caregiver.call('bookings.getMonthEarnings', {});

    clock.setTime(toInstant('2030-04-01') - 1);
    expect(await readEarnings()).toEqual({ earningsCents: 1900_00, bookingCount: 1 });
    clock.advanceTime(DAY_MS);
    expect(await readEarnings()).toEqual({ earningsCents: 0, bookingCount: 0 });
  });
});

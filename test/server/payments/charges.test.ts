import { describe, expect, test, vi } from 'vitest';

import { buildSchedule } from '../../../dev/factories/bookings';
import { WALLET_TOKENS } from '../../../dev/walletTokens';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { collectOutcomes, createScenario, STAY, STAY_TOTAL_CENTS } from '../../support/bookings';

async function createAcceptedScenario() {
  const scenario = await createScenario({ services: { homeCapacity: 6 } });
  return { ...scenario, bookingId: await scenario.createBooking('accepted') };
}

/** Runs `interruption` after the next charge is captured and before its reply arrives. */
function interruptNextCharge(gateway, interruption) {
  const { charge } = gateway;
  vi.spyOn(gateway, 'charge').mockImplementationOnce(async (request) => {
    const result = await charge(request);
    await interruption();
    return result;
  });
}

test('a declined charge moves no money and can be retried', async () => {
  const { bookingId, payBooking, readMovements } = await createAcceptedScenario();

  await expect(payBooking(bookingId, WALLET_TOKENS.decline)).rejects.toMatchObject({
    code: 'paymentDeclined',
  });
  expect(await readMovements()).toEqual([]);

  await payBooking(bookingId);
  expect(await readMovements()).toEqual([STAY_TOTAL_CENTS]);
});

test('a double tap on Pay charges once', async () => {
  const { bookingId, payBooking, readMovements } = await createAcceptedScenario();

  await Promise.all([payBooking(bookingId), payBooking(bookingId)]);

  expect(await readMovements()).toEqual([STAY_TOTAL_CENTS]);
});

test('without a gateway, payment is unavailable', async () => {
  const { context, bookingId, payBooking } = await createAcceptedScenario();
  context.paymentGateway = null;

  await expect(payBooking(bookingId)).rejects.toMatchObject({ code: 'paymentsUnavailable' });
});

describe('a charge with an unknown outcome', () => {
  test("succeeds by lookup if only the gateway's reply was lost", async () => {
    const { bookingId, payBooking, readStatus } = await createAcceptedScenario();

    await payBooking(bookingId, WALLET_TOKENS.loseReply);

    expect(await readStatus(bookingId)).toBe('paid');
  });

  test('is captured once if it arrives after a retry with another wallet token', async () => {
    const { gateway, clock, bookingId, payBooking, ...scenario } = await createAcceptedScenario();
    const charge = vi.spyOn(gateway, 'charge').mockRejectedValueOnce(new Error('Timeout'));
    await expect(payBooking(bookingId)).rejects.toMatchObject({ code: 'paymentPending' });
    const [delayedRequest] = charge.mock.calls[0];
    clock.advanceTime(5 * MINUTE_MS);
    await scenario.runSweeps();

    await payBooking(bookingId, WALLET_TOKENS.loseReply);
    await gateway.charge(delayedRequest);

    expect(await scenario.readMovements()).toEqual([STAY_TOTAL_CENTS]);
  });

  test('is confirmed by the sweep if it was captured', async () => {
    const { gateway, clock, bookingId, payBooking, ...scenario } = await createAcceptedScenario();
    vi.spyOn(gateway, 'findCharge').mockRejectedValueOnce(new Error('Timeout'));
    await expect(payBooking(bookingId, WALLET_TOKENS.loseReply)).rejects.toMatchObject({
      code: 'paymentPending',
    });

    clock.advanceTime(5 * MINUTE_MS);
    await scenario.runSweeps();

    expect(await scenario.readStatus(bookingId)).toBe('paid');
    expect(await scenario.notifications.list()).toContainEqual(
      expect.objectContaining({ userId: scenario.owner.id, title: 'Reserva confirmada' }),
    );
  });

  test('is marked failed by the sweep if it has not arrived within an hour', async () => {
    const { clock, bookingId, payBooking, ...scenario } = await createAcceptedScenario();
    await expect(payBooking(bookingId, WALLET_TOKENS.timeOut)).rejects.toThrow();

    clock.advanceTime(HOUR_MS);
    await scenario.runSweeps();

    const payments = await scenario.readCollection('payments');
    expect(payments).toMatchObject([{ status: 'failed', dueAt: null }]);
  });
});

test.each([
  {
    event: 'a cancellation',
    interrupt: ({ bookingId, caregiver, cancelBooking }) => cancelBooking(bookingId, 0, caregiver),
    expectedStatus: 'cancelled',
  },
  {
    event: 'the payment deadline',
    interrupt: ({ clock }) => clock.advanceTime(12 * HOUR_MS),
    expectedStatus: 'expired',
  },
  {
    event: 'the expiry sweep',
    async interrupt({ clock, runSweeps }) {
      clock.advanceTime(12 * HOUR_MS);
      await runSweeps();
    },
    expectedStatus: 'expired',
  },
  {
    event: "the caregiver's suspension",
    interrupt: ({ suspendCaregiver }) => suspendCaregiver(),
    expectedStatus: 'cancelled',
  },
])('a capture that lands after $event is refunded whole', async ({ interrupt, expectedStatus }) => {
  const scenario = await createAcceptedScenario();
  const { gateway, bookingId, payBooking, readBooking, readMovements } = scenario;
  interruptNextCharge(gateway, () => interrupt(scenario));

  await expect(payBooking(bookingId)).rejects.toMatchObject({ code: 'paymentReversed' });

  expect(await readMovements()).toEqual([STAY_TOTAL_CENTS, -STAY_TOTAL_CENTS]);
  expect(await readBooking(bookingId)).toMatchObject({
    status: expectedStatus,
    refundedCents: STAY_TOTAL_CENTS,
  });
});

test('a payment and a cancellation that commit at once end in one consistent state', async () => {
  const { gateway, bookingId, ...scenario } = await createAcceptedScenario();
  let cancellation;
  interruptNextCharge(gateway, () => {
    cancellation = collectOutcomes([scenario.cancelBooking(bookingId)]);
  });

  const [paymentOutcome] = await collectOutcomes([scenario.payBooking(bookingId)]);
  const [cancellationOutcome] = await cancellation;

  expect([
    ['ok', 'refundChanged', 'paid', [STAY_TOTAL_CENTS]],
    ['paymentReversed', 'ok', 'cancelled', [STAY_TOTAL_CENTS, -STAY_TOTAL_CENTS]],
  ]).toContainEqual([
    paymentOutcome,
    cancellationOutcome,
    await scenario.readStatus(bookingId),
    await scenario.readMovements(),
  ]);
});

describe('overlapping requests', () => {
  test('paying one cancels only those for the same dog and time', async () => {
    const { owner, caregiver, createBooking, ...scenario } = await createScenario();
    const [canela, max] = owner.dogs.map((dog) => ({ dogIds: [dog.id] }));
    const paidId = await createBooking('accepted', canela);
    const otherIds = [
      await createBooking('requested', canela),
      await createBooking('requested', max),
      await createBooking('requested', { schedule: buildSchedule('walk', STAY.endAt, 1) }),
      await createBooking('accepted', canela),
    ];

    await scenario.payBooking(paidId);

    const statuses = await Promise.all(otherIds.map(scenario.readStatus));
    const { holds } = await scenario.readDocument('availability', caregiver.id);
    expect(statuses).toEqual(['cancelled', 'requested', 'requested', 'cancelled']);
    expect(Object.keys(holds)).toEqual([paidId]);
  });

  test('of two that are captured at once, one stands and the other is refunded', async () => {
    const { gateway, bookingId, payBooking, ...scenario } = await createAcceptedScenario();
    const otherId = await scenario.createBooking('accepted');
    interruptNextCharge(gateway, () =>
      vi.waitUntil(() => gateway.charge.mock.calls.length === 2, { interval: 1, timeout: 30_000 }),
    );

    const outcomes = await collectOutcomes([payBooking(bookingId), payBooking(otherId)]);

    expect(outcomes.toSorted()).toEqual(['ok', 'paymentReversed']);
    expect(await scenario.readMovements()).toEqual([3135_00, 3135_00, -3135_00]);
  });
});

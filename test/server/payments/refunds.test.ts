import { describe, expect, test, vi } from 'vitest';

import { HOUR_MS } from '../../../domain/time';
import { createScenario, STAY, STAY_TOTAL_CENTS } from '../../support/bookings';

async function createPaidScenario(noticeMs) {
  const scenario = await createScenario();
  const bookingId = await scenario.createBooking('paid');
  scenario.clock.setTime(STAY.startAt - noticeMs);
  return { ...scenario, bookingId };
}

test.each([
  { notice: '48 h and 1 ms', noticeMs: 48 * HOUR_MS + 1, expectedRefunds: [-3135_00] },
  { notice: '48 h', noticeMs: 48 * HOUR_MS, expectedRefunds: [-1567_50] },
  { notice: '24 h', noticeMs: 24 * HOUR_MS, expectedRefunds: [-1567_50] },
  { notice: '1 ms under 24 h', noticeMs: 24 * HOUR_MS - 1, expectedRefunds: [] },
])('an owner who cancels $notice ahead is refunded by the policy', async (testCase) => {
  const { owner, bookingId, ...scenario } = await createPaidScenario(testCase.noticeMs);

  const { refundCents } = await owner.call('bookings.getRefundQuote', { bookingId });
  await scenario.cancelBooking(bookingId, refundCents);

  expect(await scenario.readMovements()).toEqual([STAY_TOTAL_CENTS, ...testCase.expectedRefunds]);
  expect(await scenario.readBooking(bookingId)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'owner',
    refundedCents: refundCents,
  });
});

test("a caregiver's cancellation refunds everything, once if it is repeated", async () => {
  const { caregiver, bookingId, cancelBooking, ...scenario } = await createPaidScenario(HOUR_MS);

  await cancelBooking(bookingId, STAY_TOTAL_CENTS, caregiver);
  await cancelBooking(bookingId, STAY_TOTAL_CENTS, caregiver);

  expect(await scenario.readMovements()).toEqual([STAY_TOTAL_CENTS, -STAY_TOTAL_CENTS]);
  expect(await scenario.readCollection('payments')).toMatchObject([{ status: 'refunded' }]);
});

test('cancelling with a suspended caregiver refunds everything', async () => {
  const { bookingId, ...scenario } = await createPaidScenario(HOUR_MS);
  await scenario.suspendCaregiver();

  await scenario.cancelBooking(bookingId, STAY_TOTAL_CENTS);

  expect(await scenario.readMovements()).toEqual([STAY_TOTAL_CENTS, -STAY_TOTAL_CENTS]);
});

test('a cancellation is refused if the refund changed since it was shown', async () => {
  const { bookingId, cancelBooking, readStatus } = await createPaidScenario(48 * HOUR_MS);

  await expect(cancelBooking(bookingId, STAY_TOTAL_CENTS)).rejects.toMatchObject({
    code: 'refundChanged',
    details: { refundCents: 1567_50 },
  });

  expect(await readStatus(bookingId)).toBe('paid');
});

test('an active booking cannot be cancelled', async () => {
  const { createBooking, cancelBooking } = await createScenario();
  const bookingId = await createBooking('active');

  await expect(cancelBooking(bookingId)).rejects.toMatchObject({ code: 'statusConflict' });
});

describe('a refund that the gateway fails', () => {
  async function createOwedRefund() {
    const scenario = await createPaidScenario(30 * HOUR_MS);
    vi.spyOn(scenario.gateway, 'refund').mockRejectedValueOnce(new Error('Timeout'));
    await scenario.cancelBooking(scenario.bookingId, 1567_50);
    return scenario;
  }

  test('opens an incident that an operator cannot close', async () => {
    const { operator, readCollection } = await createOwedRefund();
    const [{ id: incidentId }] = await readCollection('incidents');

    await expect(
      operator.call('admin.closeIncident', { incidentId, resolution: 'Listo' }),
    ).rejects.toMatchObject({ code: 'refundStillOwed' });
  });

  test('is settled by the sweep, which closes its incident', async () => {
    const { runSweeps, readMovements, readCollection } = await createOwedRefund();
    expect(await readMovements()).toEqual([STAY_TOTAL_CENTS]);

    await runSweeps();

    expect(await readMovements()).toEqual([STAY_TOTAL_CENTS, -1567_50]);
    expect(await readCollection('payments')).toMatchObject([
      { status: 'captured', dueAt: null, refunds: [{ status: 'settled' }] },
    ]);
    expect(await readCollection('incidents')).toMatchObject([{ status: 'closed' }]);
  });
});

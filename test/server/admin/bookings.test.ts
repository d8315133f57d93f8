import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { setOperatorRole } from '../../../functions/src/accounts/operatorRole';
import { collectOutcomes, createScenario, STAY, STAY_TOTAL_CENTS } from '../../support/bookings';

const reason = 'Acordado por WhatsApp';

async function createOperatorScenario(status = 'paid') {
  const scenario = await createScenario();
  const { operator, readCollection } = scenario;
  const bookingId = await scenario.createBooking(status);
  return {
    ...scenario,
    bookingId,
    cancelAsOperator: (refundCents) =>
      operator.call('admin.cancelBooking', { bookingId, reason, refundCents }),
    refundAsOperator: (amountCents, refundId = randomUUID()) =>
      operator.call('admin.refundBooking', { bookingId, refundId, amountCents, reason }),
    readAuditEntries: async () =>
      (await readCollection('auditLog')).filter(({ subjectId }) => subjectId === bookingId),
  };
}

describe("an operator's cancellation", () => {
  test('refunds what is left by default, however late', async () => {
    const { clock, refundAsOperator, cancelAsOperator, readMovements } =
      await createOperatorScenario();
    await refundAsOperator(135_00);
    clock.setTime(STAY.endAt);

    await cancelAsOperator(null);

    expect(await readMovements()).toEqual([STAY_TOTAL_CENTS, -135_00, -3000_00]);
  });

  test('is audited once with its amount when it is repeated', async () => {
    const { operator, cancelAsOperator, readAuditEntries } = await createOperatorScenario();

    await cancelAsOperator(1000_00);
    await cancelAsOperator(1000_00);

    expect(await readAuditEntries()).toMatchObject([
      { action: 'cancelBooking', operator: { id: operator.id }, amountCents: 1000_00, reason },
    ]);
  });

  test('is refused when it is repeated with another amount', async () => {
    const { cancelAsOperator } = await createOperatorScenario();
    await cancelAsOperator(1000_00);

    await expect(cancelAsOperator(2000_00)).rejects.toMatchObject({ code: 'statusConflict' });
  });

  test('changes nothing if its refund exceeds the charge', async () => {
    const { bookingId, cancelAsOperator, readStatus } = await createOperatorScenario();

    await expect(cancelAsOperator(STAY_TOTAL_CENTS + 1)).rejects.toMatchObject({
      code: 'refundExceedsCharge',
    });

    expect(await readStatus(bookingId)).toBe('paid');
  });
});

describe("an operator's refund", () => {
  test('is granted and audited once when it is repeated', async () => {
    const { refundAsOperator, readMovements, readAuditEntries } = await createOperatorScenario();
    const refundId = randomUUID();

    await refundAsOperator(500_50, refundId);
    await refundAsOperator(500_50, refundId);

    expect(await readMovements()).toEqual([STAY_TOTAL_CENTS, -500_50]);
    expect(await readAuditEntries()).toMatchObject([
      { action: 'refundBooking', amountCents: 500_50, reason },
    ]);
  });

  test('is refused when its refundId was used for another amount', async () => {
    const { refundAsOperator } = await createOperatorScenario();
    const refundId = randomUUID();
    await refundAsOperator(500_00, refundId);

    await expect(refundAsOperator(600_00, refundId)).rejects.toMatchObject({
      code: 'refundAlreadyGranted',
    });
  });

  test('never exceeds the charge, even beside a simultaneous one', async () => {
    const { refundAsOperator, readMovements } = await createOperatorScenario();

    const outcomes = await collectOutcomes([refundAsOperator(1567_51), refundAsOperator(1567_51)]);

    expect(outcomes.toSorted()).toEqual(['ok', 'refundExceedsCharge']);
    expect(await readMovements()).toEqual([STAY_TOTAL_CENTS, -1567_51]);
  });

  test('is refused for a booking that was never charged', async () => {
    const { refundAsOperator } = await createOperatorScenario('accepted');

    await expect(refundAsOperator(1)).rejects.toMatchObject({ code: 'refundExceedsCharge' });
  });
});

test('an operator whose role was just revoked is refused', async () => {
  const { context, operator, cancelAsOperator, refundAsOperator } = await createOperatorScenario();
  await setOperatorRole(context, operator.id, false);

  const outcomes = await collectOutcomes([
    cancelAsOperator(null),
    refundAsOperator(1),
    operator.call('admin.closeIncident', { incidentId: 'incident', resolution: reason }),
    operator.call('admin.countBookings', {}),
  ]);

  expect(outcomes).toEqual(Array(4).fill('forbidden'));
});

test.each(['owner', 'caregiver'])(
  'an operator decides nothing on a booking in which they are the %s',
  async (party) => {
    const scenario = await createOperatorScenario();
    const { context, owner, bookingId, readCollection } = scenario;
    await owner.call('bookings.reportProblem', { bookingId, kind: 'cage', description: '' });
    const [incident] = await readCollection('incidents');
    const user = scenario[party];
    await setOperatorRole(context, user.id, true);

    const outcomes = await collectOutcomes([
      user.call('admin.cancelBooking', { bookingId, reason, refundCents: 0 }),
      user.call('admin.refundBooking', {
        bookingId,
        reason,
        refundId: randomUUID(),
        amountCents: 1,
      }),
      user.call('admin.closeIncident', { incidentId: incident.id, resolution: reason }),
    ]);

    expect(outcomes).toEqual(Array(3).fill('selfDecision'));
  },
);

test('bookings are counted by status', async () => {
  const { operator } = await createOperatorScenario();

  expect(await operator.call('admin.countBookings', {})).toMatchObject({ requested: 0, paid: 1 });
});

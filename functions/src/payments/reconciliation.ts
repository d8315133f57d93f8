import type { Payment } from '../../../domain/payment';
import { HOUR_MS } from '../../../domain/time';
import { loadRequiredDocument, runUnitOfWork } from '../bookings/unitOfWork';
import type { ServerContext } from '../core/context';
import { getCollection, sweepQuery } from '../core/firestore';
import { recordChargeResult, recordFailure } from './chargeResults';
import { settleOwedRefunds } from './refunds';

/** By the PaymentGateway contract, a charge that has not arrived after this long never will. */
const CHARGE_ARRIVAL_TIMEOUT_MS = HOUR_MS;

async function resolvePendingCharge(context: ServerContext, payment: Payment): Promise<void> {
  if (!context.paymentGateway) return;

  const lookedUpAt = context.clock.now();
  const result = await context.paymentGateway.findCharge(payment.id);
  if (result) {
    await recordChargeResult(context, payment.id, result);
    return;
  }

  await runUnitOfWork(context, async (unit) => {
    // Read again, because the owner may have retried since the lookup.
    const current = await loadRequiredDocument(unit, 'payments', payment.id);
    const hasTimedOut = lookedUpAt >= current.attemptedAt + CHARGE_ARRIVAL_TIMEOUT_MS;
    if (current.status === 'pending' && hasTimedOut) await recordFailure(unit, current);
  });
}

/** Finishes the charges and refunds that a crash or a gateway fault left half done. */
export function reconcileDuePayments(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const duePayments = getCollection(db, 'payments').where('dueAt', '<=', clock.now());
  return sweepQuery(duePayments, (payment) =>
    payment.status === 'pending'
      ? resolvePendingCharge(context, payment)
      : settleOwedRefunds(context, payment),
  );
}

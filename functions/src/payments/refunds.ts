import * as logger from 'firebase-functions/logger';

import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import type { Cents } from '../../../domain/money';
import { sumRefunds, type Payment, type Refund } from '../../../domain/payment';
import { closeIncident, openBookingIncident } from '../bookings/incidents';
import { notifyOfRefund } from '../bookings/notifications';
import { saveBooking } from '../bookings/store';
import {
  loadDocument,
  loadRequiredDocument,
  runUnitOfWork,
  saveDocument,
  type UnitOfWork,
} from '../bookings/unitOfWork';
import type { ServerContext } from '../core/context';

interface RefundGrant extends Pick<Refund, 'amountCents' | 'cause'> {
  /** Unique within the payment. */
  key: string;
}

/** Scoped to the payment, because the gateway's idempotency keys are global. */
export function buildRefundId(payment: Payment, key: string): string {
  return `${payment.id}_${key}`;
}

function buildIncidentId(refund: Refund): string {
  return `refundOwed_${refund.id}`;
}

/** Returns the gateway's reference for the refund, or null if its outcome is unknown. */
async function sendRefund(
  { paymentGateway }: ServerContext,
  { providerRef: chargeRef }: Payment,
  { id, amountCents }: Refund,
): Promise<string | null> {
  if (!paymentGateway || !chargeRef) return null;
  try {
    return (await paymentGateway.refund({ idempotencyKey: id, chargeRef, amountCents }))
      .providerRef;
  } catch (error) {
    logger.warn(`PaymentGateway.refund failed for refundId=${id}`, error);
    return null;
  }
}

async function recordSettledRefund(unit: UnitOfWork, payment: Payment, settled: Refund) {
  const refunds = payment.refunds.map((refund) => (refund.id === settled.id ? settled : refund));
  const settledCents = sumRefunds(refunds.filter((refund) => refund.status === 'settled'));
  saveDocument(unit, 'payments', payment.id, {
    ...payment,
    refunds,
    status: settledCents === payment.amountCents ? 'refunded' : 'captured',
    dueAt: refunds.some((refund) => refund.status === 'owed') ? payment.dueAt : null,
  });

  const incident = await loadDocument(unit, 'incidents', buildIncidentId(settled));
  if (incident) closeIncident(unit, incident);
}

async function recordFailedRefund(unit: UnitOfWork, payment: Payment, refund: Refund) {
  const id = buildIncidentId(refund);
  if (await loadDocument(unit, 'incidents', id)) return;
  const booking = await loadRequiredDocument(unit, 'bookings', payment.bookingId);
  openBookingIncident(unit, booking, { id, kind: 'refundOwed' });
}

/** Sends each owed refund. One that fails stays owed, and goes on the operator's list. */
export async function settleOwedRefunds(context: ServerContext, payment: Payment): Promise<void> {
  for (const refund of payment.refunds.filter(({ status }) => status === 'owed')) {
    const providerRef = await sendRefund(context, payment, refund);

    await runUnitOfWork(context, async (unit) => {
      const current = await loadRequiredDocument(unit, 'payments', payment.id);
      const isOwed = current.refunds.some(
        ({ id, status }) => id === refund.id && status === 'owed',
      );
      if (!isOwed) return;
      if (providerRef === null) return recordFailedRefund(unit, current, refund);
      return recordSettledRefund(unit, current, { ...refund, status: 'settled', providerRef });
    });
  }
}

export function loadCapturedPayment(unit: UnitOfWork, booking: Booking): Promise<Payment> {
  if (!booking.paymentId) throw new AppError('refundExceedsCharge');
  return loadRequiredDocument(unit, 'payments', booking.paymentId);
}

/** Records a refund as owed, and sends it to the gateway after the commit. */
export function grantRefund(
  unit: UnitOfWork,
  booking: Booking,
  payment: Payment,
  { key, amountCents, cause }: RefundGrant,
): void {
  const id = buildRefundId(payment, key);
  const refunds: Refund[] = [
    ...payment.refunds,
    { id, amountCents, cause, status: 'owed', providerRef: null, createdAt: unit.now },
  ];
  const refundedCents = sumRefunds(refunds);
  if (refundedCents > payment.amountCents) throw new AppError('refundExceedsCharge');

  const owingPayment = { ...payment, refunds, dueAt: unit.now };
  saveDocument(unit, 'payments', payment.id, owingPayment);
  if (booking.paymentId === payment.id) saveBooking(unit, { ...booking, refundedCents });
  unit.runAfterCommit(() => settleOwedRefunds(unit.context, owingPayment));
  notifyOfRefund(unit, booking, amountCents);
}

export async function refundCancellation(
  unit: UnitOfWork,
  booking: Booking,
  amountCents: Cents,
): Promise<void> {
  if (amountCents === 0) return;
  const payment = await loadCapturedPayment(unit, booking);
  grantRefund(unit, booking, payment, { key: 'cancellation', cause: 'cancellation', amountCents });
}

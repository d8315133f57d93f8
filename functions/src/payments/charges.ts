import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import type { Party } from '../../../domain/party';
import type { Payment } from '../../../domain/payment';
import { MINUTE_MS } from '../../../domain/time';
import { hasAppliedTransition } from '../../../domain/transitions';
import { runPartyCommand } from '../bookings/commands';
import { saveBooking } from '../bookings/store';
import { loadDocument, saveDocument, type UnitOfWork } from '../bookings/unitOfWork';
import type { Handler } from '../core/handlers';
import type { ChargeResult, PaymentGateway } from '../ports/paymentGateway';
import { recordChargeResult } from './chargeResults';
import { findPaymentError } from './payability';

/** Longer than a callable can run, so that the sweep leaves a charge in progress alone. */
const CHARGE_LOOKUP_DELAY_MS = 2 * MINUTE_MS;

/**
 * Records the intent to charge. An attempt with an unknown outcome keeps its id, so that a retry
 * sends the same idempotency key. Returns null if the booking has already been paid.
 */
async function recordChargeIntent(
  unit: UnitOfWork,
  booking: Booking,
  party: Party,
): Promise<Payment | null> {
  if (party !== 'owner') throw new AppError('forbidden');
  if (hasAppliedTransition(booking, 'pay', party)) return null;
  const paymentError = await findPaymentError(unit, booking);
  if (paymentError) throw paymentError;

  const id = booking.pendingPaymentId ?? randomUUID();
  const previousAttempt = booking.pendingPaymentId
    ? await loadDocument(unit, 'payments', id)
    : null;
  const payment: Payment = {
    id,
    bookingId: booking.id,
    ownerId: booking.ownerId,
    amountCents: booking.totalCents,
    status: 'pending',
    providerRef: null,
    refunds: [],
    dueAt: unit.now + CHARGE_LOOKUP_DELAY_MS,
    attemptedAt: unit.now,
    createdAt: previousAttempt?.createdAt ?? unit.now,
  };
  saveDocument(unit, 'payments', id, payment);
  saveBooking(unit, { ...booking, pendingPaymentId: id });
  return payment;
}

/** Returns null if the outcome is unknown even after looking the charge up. */
async function sendCharge(
  gateway: PaymentGateway,
  { id, amountCents }: Payment,
  walletToken: string,
): Promise<ChargeResult | null> {
  try {
    return await gateway.charge({ idempotencyKey: id, amountCents, walletToken });
  } catch (error) {
    logger.warn(`PaymentGateway.charge failed for paymentId=${id}`, error);
    return gateway.findCharge(id).catch(() => null);
  }
}

export const payBooking: Handler<'bookings.pay'> = async (context, input, caller) => {
  const gateway = context.paymentGateway;
  if (!gateway) throw new AppError('paymentsUnavailable');

  const payment = await runPartyCommand(context, input.bookingId, caller, recordChargeIntent);
  if (!payment) return;

  const result = await sendCharge(gateway, payment, input.walletToken);
  if (!result) throw new AppError('paymentPending');

  const booking = await recordChargeResult(context, payment.id, result);
  if (result.status === 'declined') throw new AppError('paymentDeclined');
  if (!hasAppliedTransition(booking, 'pay', 'owner')) throw new AppError('paymentReversed');
};

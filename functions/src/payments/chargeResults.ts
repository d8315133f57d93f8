import { UNPAID_STATUSES, type Booking } from '../../../domain/booking';
import type { Payment } from '../../../domain/payment';
import { applyTransition } from '../bookings/applyTransition';
import { applyDeadline } from '../bookings/deadlines';
import { listOverlappingBookings, loadOpenBookings } from '../bookings/openBookingIndex';
import { saveBooking } from '../bookings/store';
import {
  loadRequiredDocument,
  runUnitOfWork,
  saveDocument,
  type UnitOfWork,
} from '../bookings/unitOfWork';
import type { ServerContext } from '../core/context';
import type { ChargeResult } from '../ports/paymentGateway';
import { findPaymentError, loadCurrentArea } from './payability';
import { grantRefund } from './refunds';

const OVERLAP_REASON = 'Se pagó otra reserva para el mismo horario.';
const LATE_CAPTURE_REASON = 'El pago llegó cuando la reserva ya no se podía confirmar.';

/** Cancels a booking that is still unpaid, unless its deadline has already expired it. */
async function closeUnpaidBooking(unit: UnitOfWork, booking: Booking, reason: string) {
  const current = await applyDeadline(unit, booking);
  if (!UNPAID_STATUSES.includes(current.status)) return current;
  return applyTransition(unit, current, { name: 'cancel', actor: 'system', reason });
}

async function confirmBooking(unit: UnitOfWork, booking: Booking): Promise<void> {
  const area = await loadCurrentArea(unit, booking);
  await applyTransition(unit, { ...booking, area }, { name: 'pay', actor: 'owner' });

  // In the same transaction, so that a simultaneous payment finds its booking cancelled.
  const openBookings = await loadOpenBookings(unit, booking.ownerId);
  for (const { id } of listOverlappingBookings(openBookings, booking)) {
    const overlapping = await loadRequiredDocument(unit, 'bookings', id);
    await closeUnpaidBooking(unit, overlapping, OVERLAP_REASON);
  }
}

/** Saves the outcome of `payment`, so that its booking no longer waits for it. */
async function saveOutcome(unit: UnitOfWork, payment: Payment): Promise<Booking> {
  const booking = await loadRequiredDocument(unit, 'bookings', payment.bookingId);
  saveDocument(unit, 'payments', payment.id, payment);
  return saveBooking(unit, {
    ...booking,
    paymentId: booking.paymentId ?? (payment.status === 'captured' ? payment.id : null),
    pendingPaymentId: booking.pendingPaymentId === payment.id ? null : booking.pendingPaymentId,
  });
}

export async function recordFailure(unit: UnitOfWork, payment: Payment): Promise<void> {
  await saveOutcome(unit, { ...payment, status: 'failed', dueAt: null });
}

async function recordCapture(unit: UnitOfWork, attempt: Payment, providerRef: string) {
  const payment: Payment = { ...attempt, status: 'captured', providerRef, dueAt: null };
  const booking = await saveOutcome(unit, payment);
  const paymentError = await findPaymentError(unit, booking);
  if (!paymentError) return confirmBooking(unit, booking);

  const closedBooking = await closeUnpaidBooking(unit, booking, LATE_CAPTURE_REASON);
  grantRefund(unit, closedBooking, payment, {
    key: 'lateCapture',
    cause: 'lateCapture',
    amountCents: payment.amountCents,
  });
}

/**
 * Records the gateway's answer, and returns the booking after it. A capture either confirms the
 * booking or is refunded whole.
 */
export function recordChargeResult(
  context: ServerContext,
  paymentId: string,
  result: ChargeResult,
): Promise<Booking> {
  return runUnitOfWork(context, async (unit) => {
    const payment = await loadRequiredDocument(unit, 'payments', paymentId);
    const isCaptureRecorded = payment.providerRef !== null;
    if (!isCaptureRecorded) {
      if (result.status === 'declined') await recordFailure(unit, payment);
      else await recordCapture(unit, payment, result.providerRef);
    }
    return loadRequiredDocument(unit, 'bookings', payment.bookingId);
  });
}

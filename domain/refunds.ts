import type { Actor, Booking } from './booking';
import { calculatePercentage, type Cents } from './money';
import { HOUR_MS, type Instant } from './time';

type RefundPercent = 100 | 50 | 0;

export interface RefundDeadlines {
  /** An owner who cancels strictly before this instant gets 100%. */
  fullRefundBefore: Instant;
  /** An owner who cancels at or before this instant gets 50%. */
  halfRefundUntil: Instant;
}

interface Cancellation {
  actor: Actor;
  cancelledAt: Instant;
  isCaregiverSuspended: boolean;
}

export interface RefundQuote {
  percent: RefundPercent;
  refundCents: Cents;
}

export function getRefundDeadlines(startAt: Instant): RefundDeadlines {
  return { fullRefundBefore: startAt - 48 * HOUR_MS, halfRefundUntil: startAt - 24 * HOUR_MS };
}

export function getOwnerRefundPercent(startAt: Instant, cancelledAt: Instant): RefundPercent {
  const { fullRefundBefore, halfRefundUntil } = getRefundDeadlines(startAt);
  if (cancelledAt < fullRefundBefore) return 100;
  return cancelledAt <= halfRefundUntil ? 50 : 0;
}

/** Returns what was captured less the refunds already granted. */
export function getRefundableCents(
  booking: Pick<Booking, 'paymentId' | 'totalCents' | 'refundedCents'>,
): Cents {
  return booking.paymentId ? booking.totalCents - booking.refundedCents : 0;
}

/** The refund never exceeds what was paid less the refunds already granted. */
export function calculateRefund(
  booking: Pick<Booking, 'status' | 'startAt' | 'totalCents' | 'refundedCents'>,
  { actor, cancelledAt, isCaregiverSuspended }: Cancellation,
): RefundQuote {
  const followsOwnerPolicy = actor === 'owner' && !isCaregiverSuspended;
  const percent = followsOwnerPolicy ? getOwnerRefundPercent(booking.startAt, cancelledAt) : 100;
  const refundableCents =
    booking.status === 'paid' ? booking.totalCents - booking.refundedCents : 0;
  const policyCents = calculatePercentage(booking.totalCents, percent);
  return { percent, refundCents: Math.min(policyCents, refundableCents) };
}

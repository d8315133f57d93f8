import type { AuditEntry } from '../../domain/audit';
import type { Booking } from '../../domain/booking';
import { sumCents, type Cents } from '../../domain/money';
import type { Payment } from '../../domain/payment';
import { hasOverlap, HOUR_MS } from '../../domain/time';
import type { LedgerEntry } from '../server/ledgerGateway';

export interface Records {
  ledger: LedgerEntry[];
  bookings: Booking[];
  payments: Payment[];
  auditLog: AuditEntry[];
  heldBookingIds: string[];
}

function sumAmounts(records: { amountCents: Cents | null }[]): Cents {
  return sumCents(records.map((record) => record.amountCents ?? 0));
}

function isPaidAndOpen({ status }: Booking): boolean {
  return status === 'paid' || status === 'active';
}

/** Restates the refund policy, so that the model does not depend on the code that it checks. */
function calculatePolicyRefund({ events, startAt, totalCents }: Booking): Cents {
  const cancellation = events.find((event) => event.status === 'cancelled');
  if (!cancellation) return 0;
  const noticeHours = (startAt - cancellation.occurredAt) / HOUR_MS;
  if (cancellation.actor !== 'owner' || noticeHours > 48) return totalCents;
  return noticeHours >= 24 ? Math.ceil(totalCents / 2) : 0;
}

function wasCancelledDuringSuspension({ events }: Booking, auditLog: AuditEntry[]): boolean {
  const cancelledAt = events.find((event) => event.status === 'cancelled')?.occurredAt ?? 0;
  const countEarlier = (action: AuditEntry['action']) =>
    auditLog.filter((entry) => entry.action === action && entry.createdAt < cancelledAt).length;
  return countEarlier('suspendCaregiver') > countEarlier('reinstateCaregiver');
}

/** What the platform should keep, by the booking's timeline and the audit log. */
function calculateExpectedBalance(booking: Booking, auditLog: AuditEntry[]): Cents {
  const wasPaid = booking.events.some((event) => event.status === 'paid');
  if (!wasPaid || wasCancelledDuringSuspension(booking, auditLog)) return 0;
  const operatorCents = sumAmounts(auditLog.filter((entry) => entry.subjectId === booking.id));
  return Math.max(0, booking.totalCents - operatorCents - calculatePolicyRefund(booking));
}

function checkBooking(booking: Booking, records: Records): Record<string, boolean> {
  const payments = records.payments.filter((payment) => payment.bookingId === booking.id);
  const captures = records.ledger.filter(
    (entry) => entry.kind === 'capture' && payments.some(({ id }) => id === entry.idempotencyKey),
  );
  const refunds = records.ledger.filter(
    (entry) =>
      entry.kind === 'refund' && captures.some(({ chargeRef }) => chargeRef === entry.chargeRef),
  );
  const recordedCaptures = payments.filter(({ status }) =>
    ['captured', 'refunded'].includes(status),
  );
  const recordedRefunds = payments.flatMap((payment) => payment.refunds);
  const balanceCents = sumAmounts(captures) - sumAmounts(refunds);
  const needsHold = booking.status === 'accepted' || isPaidAndOpen(booking);
  // Every booking of the model includes the owner's first dog.
  const hasPaidOverlap = records.bookings.some(
    (other) => other.id !== booking.id && isPaidAndOpen(other) && hasOverlap(other, booking),
  );

  return {
    'charged at most once': captures.length <= 1,
    'refunds do not exceed the charge': balanceCents >= 0,
    'payments equal ledger captures': sumAmounts(recordedCaptures) === sumAmounts(captures),
    'refund records equal ledger refunds': sumAmounts(recordedRefunds) === sumAmounts(refunds),
    'refundedCents equals ledger refunds': booking.refundedCents === sumAmounts(refunds),
    'balance follows the policy':
      balanceCents === calculateExpectedBalance(booking, records.auditLog),
    'no charge is pending':
      booking.pendingPaymentId === null && payments.every(({ status }) => status !== 'pending'),
    'no refund is owed': recordedRefunds.every(({ status }) => status === 'settled'),
    'capacity is held only while needed': records.heldBookingIds.includes(booking.id) === needsHold,
    'the dog has one paid booking at a time': !(isPaidAndOpen(booking) && hasPaidOverlap),
  };
}

/** Returns a description of each invariant that `records` violate. */
export function findViolations(records: Records): string[] {
  const recordedKeys = records.payments.flatMap((payment) => [
    payment.id,
    ...payment.refunds.map((refund) => refund.id),
  ]);
  const unrecordedEntries = records.ledger
    .filter((entry) => !recordedKeys.includes(entry.idempotencyKey))
    .map((entry) => `No record has idempotencyKey=${entry.idempotencyKey}`);

  const bookingViolations = records.bookings.flatMap((booking) =>
    Object.entries(checkBooking(booking, records))
      .filter(([, isSatisfied]) => !isSatisfied)
      .map(([invariant]) => `Violated "${invariant}" with status=${booking.status}`),
  );
  return [...unrecordedEntries, ...bookingViolations];
}

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { POST_SERVICE_ACCESS_MS, type Booking } from '../../../domain/booking';
import { buildThreadId } from '../../../domain/chat/thread';
import type { Instant } from '../../../domain/time';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

function buildThreadChanges(booking: Booking, now: Instant) {
  switch (booking.status) {
    // Not at the request, which an owner could send just to lift the message limit.
    case 'accepted':
      return { hasBooking: true };
    case 'paid':
      return { paidBookingIds: FieldValue.arrayUnion(booking.id) };
    case 'cancelled':
      return { paidBookingIds: FieldValue.arrayRemove(booking.id) };
    case 'completed':
      return {
        paidBookingIds: FieldValue.arrayRemove(booking.id),
        // Counted from `now`, so that a backdated completion cannot shorten another booking's time.
        careEndsAt: now + POST_SERVICE_ACCESS_MS,
      };
    default:
      return null;
  }
}

/** Called in the transaction that changes a booking's status. Reads nothing. */
export function syncThreadWithBooking(
  { db, clock }: ServerContext,
  transaction: Transaction,
  booking: Booking,
): void {
  const changes = buildThreadChanges(booking, clock.now());
  if (!changes) return;
  transaction.set(getDocumentRef(db, 'threads', buildThreadId(booking)), changes, { merge: true });
}

import type { Transaction } from 'firebase-admin/firestore';

import { findEventTime, POST_SERVICE_ACCESS_MS, type Booking } from '../../../domain/booking';
import { isStay } from '../../../domain/schedule';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

/** Called in the transaction that creates a booking or changes its status. Reads nothing. */
export function syncTrailWithBooking(
  { db }: ServerContext,
  transaction: Transaction,
  booking: Booking,
): void {
  const trailRef = getDocumentRef(db, 'trails', booking.id);
  if (booking.status === 'active') {
    transaction.set(trailRef, {
      bookingId: booking.id,
      participantIds: booking.participantIds,
      accessEndsAt: null,
      mode: null,
      distanceM: 0,
      lastChunkIndex: 0,
    });
  }

  const completedAt = findEventTime(booking, 'completed');
  if (completedAt !== null && isStay(booking.service)) {
    const accessEndsAt = completedAt + POST_SERVICE_ACCESS_MS;
    transaction.set(trailRef, { accessEndsAt }, { merge: true });
  }
}

import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/booking';
import type { ServerContext } from '../core/context';

/** Called in the transaction that creates a booking or changes its status. Reads nothing. */
export function syncThreadWithBooking(
  _context: ServerContext,
  _transaction: Transaction,
  _booking: Booking,
): void {}

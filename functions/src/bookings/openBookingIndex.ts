/**
 * Requests and payments check an owner's other bookings in this one document instead of querying
 * `bookings`. Each of them also writes it, so simultaneous ones cannot pass a limit together.
 */
import {
  OPEN_STATUSES,
  UNPAID_STATUSES,
  type Booking,
  type OpenBookingEntry,
} from '../../../domain/booking';
import { hasOverlap } from '../../../domain/time';
import { deleteDocument, loadDocument, saveDocument, type UnitOfWork } from './unitOfWork';

/** Leaves out the bookings that have expired, whether or not the sweep has recorded it. */
export async function loadOpenBookings(
  unit: UnitOfWork,
  ownerId: string,
): Promise<OpenBookingEntry[]> {
  const index = await loadDocument(unit, 'openBookingIndexes', ownerId);
  return (index?.entries ?? []).filter(
    ({ expiresAt }) => expiresAt === null || unit.now < expiresAt,
  );
}

/** Returns the other bookings in `entries` that share a dog and any instant with `booking`. */
export function listOverlappingBookings(
  entries: OpenBookingEntry[],
  booking: Booking,
): OpenBookingEntry[] {
  return entries.filter(
    (entry) =>
      entry.id !== booking.id &&
      hasOverlap(entry, booking) &&
      entry.dogIds.some((dogId) => booking.dogIds.includes(dogId)),
  );
}

export async function syncOpenBookingIndex(unit: UnitOfWork, booking: Booking): Promise<void> {
  const { id, ownerId, dogIds, startAt, endAt, status, dueAt } = booking;
  const entries = (await loadOpenBookings(unit, ownerId)).filter((entry) => entry.id !== id);
  if (OPEN_STATUSES.includes(status)) {
    const expiresAt = UNPAID_STATUSES.includes(status) ? dueAt : null;
    entries.push({ id, dogIds, startAt, endAt, expiresAt });
  }

  if (entries.length > 0) saveDocument(unit, 'openBookingIndexes', ownerId, { entries });
  else deleteDocument(unit, 'openBookingIndexes', ownerId);
}

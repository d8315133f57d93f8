import { OPEN_STATUSES, type Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { findParty, type Party } from '../../../domain/party';
import type { ServerContext } from '../core/context';
import { getCollection, readDocument, readQuery } from '../core/firestore';
import { loadCaregiver, saveDocument, type UnitOfWork } from './unitOfWork';

const MAX_OVERLAPPING_BOOKING_COUNT = 500;

export async function readBooking({ db }: ServerContext, bookingId: string): Promise<Booking> {
  const booking = await readDocument(db, 'bookings', bookingId);
  if (!booking) throw new AppError('notFound');
  return booking;
}

/** Reads a booking for one of its parties. To anyone else, it does not exist. */
export async function readOwnBooking(
  context: ServerContext,
  bookingId: string,
  userId: string,
): Promise<{ booking: Booking; party: Party }> {
  const booking = await readBooking(context, bookingId);
  const party = findParty(booking, userId);
  if (!party) throw new AppError('notFound');
  return { booking, party };
}

export function saveBooking(unit: UnitOfWork, booking: Booking): Booking {
  saveDocument(unit, 'bookings', booking.id, booking);
  return booking;
}

export async function isCaregiverSuspended(unit: UnitOfWork, booking: Booking): Promise<boolean> {
  const caregiver = await loadCaregiver(unit, booking.caregiverId);
  return caregiver?.profile.suspended ?? false;
}

/**
 * Reads the other open bookings that share a dog and any instant with `booking`. Only
 * `acquireOwnerLock` keeps another from being requested or paid meanwhile.
 */
export async function readOverlappingBookings(
  { db }: ServerContext,
  booking: Booking,
): Promise<Booking[]> {
  const query = getCollection(db, 'bookings')
    .where('ownerId', '==', booking.ownerId)
    .where('status', 'in', OPEN_STATUSES)
    .where('endAt', '>', booking.startAt)
    .where('startAt', '<', booking.endAt)
    .limit(MAX_OVERLAPPING_BOOKING_COUNT);
  return (await readQuery(query)).filter(
    ({ id, dogIds }) => id !== booking.id && dogIds.some((dogId) => booking.dogIds.includes(dogId)),
  );
}

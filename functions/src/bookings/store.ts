import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { findParty, type Party } from '../../../domain/party';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { loadCaregiver, loadDocument, saveDocument, type UnitOfWork } from './unitOfWork';

export async function loadBooking(unit: UnitOfWork, bookingId: string): Promise<Booking> {
  const booking = await loadDocument(unit, 'bookings', bookingId);
  if (!booking) throw new AppError('notFound');
  return booking;
}

/** To anyone but its two parties, a booking does not exist. */
export function requireParty(booking: Booking, userId: string): Party {
  const party = findParty(booking, userId);
  if (!party) throw new AppError('notFound');
  return party;
}

export async function readOwnBooking(
  { db }: ServerContext,
  bookingId: string,
  userId: string,
): Promise<{ booking: Booking; party: Party }> {
  const booking = await readDocument(db, 'bookings', bookingId);
  if (!booking) throw new AppError('notFound');
  return { booking, party: requireParty(booking, userId) };
}

export function saveBooking(unit: UnitOfWork, booking: Booking): Booking {
  saveDocument(unit, 'bookings', booking.id, booking);
  return booking;
}

export async function isCaregiverSuspended(unit: UnitOfWork, booking: Booking): Promise<boolean> {
  const caregiver = await loadCaregiver(unit, booking.caregiverId);
  return caregiver?.profile.suspended ?? false;
}

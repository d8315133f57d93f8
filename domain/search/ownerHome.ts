import { canReviewBooking, type Booking, type BookingStatus } from '../booking';
import type { Instant } from '../time';
import { getEffectiveStatus } from '../transitions';

/** The bookings that Inicio puts first. */
export interface OwnerAgenda {
  active: Booking[];
  unpaid: Booking[];
  /** One at a time, so that reviews never push search off the screen. */
  unreviewed: Booking | null;
  upcoming: Booking | null;
}

/** `openBookings` must be ordered soonest first, and `pastBookings` latest first. */
export function buildOwnerAgenda(
  openBookings: readonly Booking[],
  pastBookings: readonly Booking[],
  now: Instant,
): OwnerAgenda {
  const filterByStatus = (...statuses: BookingStatus[]) =>
    openBookings.filter((booking) => statuses.includes(getEffectiveStatus(booking, now)));
  return {
    active: filterByStatus('active'),
    unpaid: filterByStatus('accepted'),
    unreviewed: pastBookings.find((booking) => canReviewBooking(booking, 'owner', now)) ?? null,
    upcoming: filterByStatus('requested', 'paid')[0] ?? null,
  };
}

/** Returns the first completed booking of each caregiver and service in `pastBookings`. */
export function listRepeatableBookings(pastBookings: readonly Booking[]): Booking[] {
  const bookingsByKey = new Map<string, Booking>();
  for (const booking of pastBookings) {
    const key = `${booking.caregiverId}:${booking.service}`;
    if (booking.status === 'completed' && !bookingsByKey.has(key)) bookingsByKey.set(key, booking);
  }
  return [...bookingsByKey.values()];
}

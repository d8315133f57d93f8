import type { Booking } from '../booking';
import type { Schedule } from '../schedule';
import type { Instant } from '../time';
import { isBookingOpen } from '../transitions';

export interface BookingRequest extends Schedule {
  caregiverId: string;
  dogIds: string[];
}

/** Equal for two requests that ask the same caregiver for the same care. */
export function buildRequestKey(request: BookingRequest): string {
  const { caregiverId, service, startAt, endAt, dogIds } = request;
  return [caregiverId, service, startAt, endAt, ...dogIds].join(':');
}

/** Returns the open booking that `request` would duplicate. */
export function findDuplicateBooking(
  bookings: readonly Booking[],
  request: BookingRequest,
  now: Instant,
): Booking | undefined {
  return bookings.find(
    (booking) =>
      buildRequestKey(booking) === buildRequestKey(request) && isBookingOpen(booking, now),
  );
}

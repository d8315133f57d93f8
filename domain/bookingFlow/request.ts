import { OPEN_STATUSES, type Booking } from '../booking';
import type { Schedule } from '../schedule';
import type { Instant } from '../time';
import { getEffectiveStatus } from '../transitions';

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
      buildRequestKey(booking) === buildRequestKey(request) &&
      OPEN_STATUSES.includes(getEffectiveStatus(booking, now)),
  );
}

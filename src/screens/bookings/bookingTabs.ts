import { OPEN_STATUSES, type Booking } from '../../../domain/booking';
import type { Instant } from '../../../domain/time';
import { getEffectiveStatus } from '../../../domain/transitions';

export const BOOKING_TABS = ['upcoming', 'active', 'past'] as const;
export type BookingTab = (typeof BOOKING_TABS)[number];

export function getBookingTab(booking: Booking, now: Instant): BookingTab {
  const status = getEffectiveStatus(booking, now);
  if (status === 'active') return 'active';
  return OPEN_STATUSES.includes(status) ? 'upcoming' : 'past';
}

import type { Party } from '../../../domain/party';
import { useBookingList, type BookingList } from './useBookingList';

/** The user's closed bookings as `party`, latest `endAt` first. */
export function usePastBookings(party: Party): BookingList {
  return useBookingList('past', party);
}

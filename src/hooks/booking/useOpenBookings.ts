import type { Party } from '../../../domain/party';
import { useBookingList, type BookingList } from './useBookingList';

/** The user's bookings as `party` whose stored status is open, soonest first. */
export function useOpenBookings(party: Party): BookingList {
  return useBookingList('open', party);
}

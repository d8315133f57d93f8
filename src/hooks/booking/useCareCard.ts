import type { CareCard } from '../../../domain/booking';
import { hasCareCardAccess } from '../../../domain/bookingFlow/careCardAccess';
import { createCareCardSource } from '../../services/bookings';
import type { Resource } from '../resource';
import { useListener } from '../useListener';
import { useServerTime } from '../useServerTime';
import { useBooking } from './useBooking';

/** The data is null once access has ended, even if the device still has a cached copy. */
export function useCareCard(bookingId: string): Resource<CareCard | null> {
  const now = useServerTime();
  const { data: booking } = useBooking(bookingId);
  const isBookingAccessible = !booking || hasCareCardAccess(booking, now);
  const careCard = useListener(isBookingAccessible ? createCareCardSource(bookingId) : null);

  const hasAccess = isBookingAccessible && now < (careCard.data?.accessEndsAt ?? Infinity);
  return hasAccess ? careCard : { ...careCard, data: null, error: null };
}

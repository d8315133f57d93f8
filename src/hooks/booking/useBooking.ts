import { shallowEqual } from 'react-redux';

import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { createBookingSource } from '../../services/bookings';
import { selectListedBooking } from '../../store/booking/cacheSelectors';
import { useAppSelector } from '../../store/hooks';
import type { Resource } from '../resource';
import { useListener } from '../useListener';

const NOT_FOUND_ERROR = new AppError('notFound');

/** One booking, live. Until the server answers, a cached list may hold the only or newer copy. */
export function useBooking(bookingId: string): Resource<Booking> {
  const { data, ...listener } = useListener(createBookingSource(bookingId));
  const listed = useAppSelector((state) => selectListedBooking(state, bookingId), shallowEqual);

  if (listed && listed.data.events.length > (data?.events.length ?? 0)) {
    return { ...listener, ...listed };
  }
  return data === null
    ? { ...listener, data: undefined, error: NOT_FOUND_ERROR }
    : { ...listener, data };
}

import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../../domain/booking';
import { clearDays, toSelection } from '../../../domain/bookingFlow/selection';
import { draftUpdated } from '../../store/booking/draft';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that opens the summary with all of a booking's choices except its days. */
export function useBookAgain() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return function bookAgain(booking: Booking): void {
    dispatch(draftUpdated({ selection: clearDays(toSelection(booking)), dogIds: booking.dogIds }));
    navigation.navigate('BookingSummary', { caregiverId: booking.caregiverId });
  };
}

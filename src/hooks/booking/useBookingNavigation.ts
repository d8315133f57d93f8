import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '../../store/hooks';
import { modeSelected } from '../../store/session';

/** The exits of the booking flow. Each removes the current screen, so Back cannot return to it. */
export function useBookingNavigation() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return {
    exitToBooking(bookingId: string): void {
      navigation.dispatch(StackActions.popTo('Booking', { bookingId }));
    },

    exitToPayment(bookingId: string): void {
      const paymentRoute = { key: `Payment-${bookingId}`, name: 'Payment', params: { bookingId } };
      navigation.dispatch((state) => {
        const routes = [...state.routes.slice(0, 1), paymentRoute];
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    },

    exitToOwnerTab(screen: 'Search' | 'Bookings'): void {
      dispatch(modeSelected('owner'));
      navigation.dispatch(StackActions.popTo('Tabs', { screen }));
    },
  };
}

import { CaregiverScreen } from '../../screens/caregiver/containers/CaregiverScreen';
import { BookingSummaryScreen } from '../../screens/booking-summary/containers/BookingSummaryScreen';
import { PaymentScreen } from '../../screens/payment/containers/PaymentScreen';
import { BookingScreen } from '../../screens/booking/containers/BookingScreen';
import { ReviewScreen } from '../../screens/review/containers/ReviewScreen';

export const bookingRoutes = {
  Caregiver: {
    screen: CaregiverScreen,
    linking: 'cuidador/:caregiverId',
    options: { title: 'Perfil' },
  },
  BookingSummary: {
    screen: BookingSummaryScreen,
    linking: 'cuidador/:caregiverId/reservar',
    options: { title: 'Resumen' },
  },
  Payment: {
    screen: PaymentScreen,
    linking: 'reserva/:bookingId/pago',
    options: { title: 'Pago' },
  },
  Booking: { screen: BookingScreen, linking: 'reserva/:bookingId', options: { title: 'Reserva' } },
  Review: {
    screen: ReviewScreen,
    linking: 'reserva/:bookingId/resena',
    options: { title: 'Reseña' },
  },
};

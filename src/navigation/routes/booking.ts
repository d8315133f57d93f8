import { bookingText } from '../../i18n/booking';
import { cancelText } from '../../i18n/bookingCancel';
import { caregiverScreenText, summaryText } from '../../i18n/bookingDraft';
import { problemText, reviewText } from '../../i18n/bookingFeedback';
import { paymentText } from '../../i18n/bookingPrice';
import { BookingSummaryScreen } from '../../screens/booking-summary/containers/BookingSummaryScreen';
import { BookingScreen } from '../../screens/booking/containers/BookingScreen';
import { CancelBookingScreen } from '../../screens/cancel-booking/containers/CancelBookingScreen';
import { CaregiverScreen } from '../../screens/caregiver/containers/CaregiverScreen';
import { PaymentScreen } from '../../screens/payment/containers/PaymentScreen';
import { ReportProblemScreen } from '../../screens/report-problem/containers/ReportProblemScreen';
import { ReviewScreen } from '../../screens/review/containers/ReviewScreen';

export const bookingRoutes = {
  Caregiver: {
    screen: CaregiverScreen,
    linking: 'cuidador/:caregiverId',
    options: { title: caregiverScreenText.title },
  },
  BookingSummary: {
    screen: BookingSummaryScreen,
    linking: 'cuidador/:caregiverId/reservar',
    options: { title: summaryText.title },
  },
  Payment: {
    screen: PaymentScreen,
    linking: 'reserva/:bookingId/pago',
    options: { title: paymentText.title },
  },
  Booking: {
    screen: BookingScreen,
    linking: 'reserva/:bookingId',
    options: { title: bookingText.title },
  },
  CancelBooking: {
    screen: CancelBookingScreen,
    linking: 'reserva/:bookingId/cancelar',
    options: { title: cancelText.title },
  },
  ReportProblem: {
    screen: ReportProblemScreen,
    linking: 'reserva/:bookingId/problema',
    options: { title: problemText.title },
  },
  Review: {
    screen: ReviewScreen,
    linking: 'reserva/:bookingId/resena',
    options: { title: reviewText.title },
  },
};

import type { bookingActions } from '../../../domain/contract/bookings';
import type { Handlers } from '../core/handlers';
import { payBooking } from '../payments/charges';
import { submitReview } from '../reviews/submitReview';
import { cancelBooking, getRefundQuote } from './cancellation';
import { acceptBooking, declineBooking, endBooking, startBooking } from './caregiverCommands';
import { getMonthEarnings } from './earnings';
import { reportProblem } from './problemReports';
import { getQuote } from './quote';
import { requestBooking } from './request';

export const bookingHandlers: Handlers<typeof bookingActions> = {
  'bookings.getQuote': getQuote,
  'bookings.request': requestBooking,
  'bookings.accept': acceptBooking,
  'bookings.decline': declineBooking,
  'bookings.pay': payBooking,
  'bookings.start': startBooking,
  'bookings.end': endBooking,
  'bookings.getRefundQuote': getRefundQuote,
  'bookings.cancel': cancelBooking,
  'bookings.submitReview': submitReview,
  'bookings.reportProblem': reportProblem,
  'bookings.getMonthEarnings': getMonthEarnings,
};

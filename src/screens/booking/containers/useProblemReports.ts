import type { Booking } from '../../../../domain/booking';
import type { Incident } from '../../../../domain/incident';
import type { Party } from '../../../../domain/party';
import { useListener } from '../../../hooks/useListener';
import { createProblemReportsSource } from '../../../services/bookings';

/** The problems that `party` has reported on `booking`. Only an owner who has paid can have any. */
export function useProblemReports(booking: Booking, party: Party): Incident[] {
  const canHaveReports = party === 'owner' && booking.paymentId !== null;
  return useListener(canHaveReports ? createProblemReportsSource(booking) : null).data ?? [];
}

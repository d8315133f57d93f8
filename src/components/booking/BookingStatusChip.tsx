import { isNoShow, type Booking } from '../../../domain/booking';
import { findParty, type Party } from '../../../domain/party';
import type { Instant } from '../../../domain/time';
import {
  getEffectiveStatus,
  getPaymentDeadline,
  getResponseDeadline,
} from '../../../domain/transitions';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { getFirstName, statusText } from '../../i18n/bookingStatus';
import { formatDeadline } from '../../i18n/schedule';
import { Chip } from '../ui/Chip';
import type { Tone } from '../ui/tones';

/** Says who must act. `party` is the viewer's, and null for an operator. */
export function describeStatus(
  booking: Booking,
  party: Party | null,
  now: Instant,
): { label: string; tone: Tone } {
  const status = getEffectiveStatus(booking, now);
  switch (status) {
    case 'requested': {
      const deadline = formatDeadline(getResponseDeadline(booking), now);
      return party === 'caregiver'
        ? { label: statusText.respondBefore(deadline), tone: 'warning' }
        : { label: statusText.awaitingResponse(getFirstName(booking.caregiver)), tone: 'neutral' };
    }
    case 'accepted': {
      const deadline = formatDeadline(getPaymentDeadline(booking), now);
      return party === 'owner'
        ? { label: statusText.payBefore(deadline), tone: 'warning' }
        : { label: statusText.awaitingPayment(getFirstName(booking.owner)), tone: 'neutral' };
    }
    case 'paid':
      return isNoShow(booking, now)
        ? { label: statusText.notStarted, tone: 'danger' }
        : { label: statusText.paid, tone: 'brand' };
    case 'active':
      return { label: statusText.active, tone: 'live' };
    case 'completed':
      return { label: statusText.completed, tone: 'brand' };
    default:
      return { label: statusText[status], tone: 'neutral' };
  }
}

export function BookingStatusChip({ booking }: { booking: Booking }) {
  const party = findParty(booking, useUserId());
  const now = useServerTime();
  return <Chip {...describeStatus(booking, party, now)} />;
}

import { isNoShow, type Booking } from '../../../domain/booking';
import { wasAccepted } from '../../../domain/bookingFlow/nextAction';
import { getOtherParty, type Party } from '../../../domain/party';
import type { Instant } from '../../../domain/time';
import {
  getEarliestStartTime,
  getEffectiveStatus,
  getPaymentDeadline,
  getResponseDeadline,
} from '../../../domain/transitions';
import { guidanceText } from '../../i18n/booking';
import { getFirstName } from '../../i18n/bookingStatus';
import { formatMoneyTotal } from '../../i18n/format';
import { formatDeadline } from '../../i18n/schedule';

function describeSettlement(booking: Booking): string {
  const { paymentId, pendingPaymentId, refundedCents } = booking;
  if (refundedCents > 0) return guidanceText.refunded(formatMoneyTotal(refundedCents));
  if (paymentId) return guidanceText.notRefunded;
  if (pendingPaymentId) return guidanceText.pendingCharge;
  // After acceptance, a late capture may have been charged and refunded.
  return wasAccepted(booking) ? guidanceText.noCost : guidanceText.noCharge;
}

/** Tells `party` what the booking's status means and what happens next. */
export function describeGuidance(booking: Booking, party: Party, now: Instant): string {
  const text = guidanceText[party];
  const name = getFirstName(booking[getOtherParty(party)]);
  const status = getEffectiveStatus(booking, now);

  switch (status) {
    case 'requested':
      return text.requested(name, formatDeadline(getResponseDeadline(booking), now));
    case 'accepted':
      return text.accepted(name, formatDeadline(getPaymentDeadline(booking), now));
    case 'paid':
      return isNoShow(booking, now)
        ? text.notStarted(name)
        : text.paid(name, formatDeadline(getEarliestStartTime(booking), now));
    case 'active':
    case 'completed':
      return guidanceText[status];
    case 'declined':
    case 'cancelled':
      return `${guidanceText[status]} ${describeSettlement(booking)}`;
    case 'expired': {
      const cause = wasAccepted(booking) ? guidanceText.unpaid : guidanceText.unanswered;
      return `${cause} ${describeSettlement(booking)}`;
    }
  }
}

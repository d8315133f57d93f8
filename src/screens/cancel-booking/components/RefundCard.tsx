import type { Booking } from '../../../../domain/booking';
import type { Party } from '../../../../domain/party';
import type { RefundQuote } from '../../../../domain/refunds';
import { AmountRow, TotalRow } from '../../../components/booking/AmountRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { cancelText as text } from '../../../i18n/bookingCancel';
import { getFirstName } from '../../../i18n/bookingStatus';

interface RefundCardProps {
  booking: Booking;
  party: Party;
  refund: RefundQuote;
}

export function RefundCard({ booking, party, refund }: RefundCardProps) {
  if (booking.status !== 'paid') return <Notice text={text.unpaid} />;

  const isOwner = party === 'owner';
  const ownerName = getFirstName(booking.owner);
  return (
    <Card className="gap-3">
      <AmountRow
        label={isOwner ? text.paid : text.ownerPaid(ownerName)}
        amountCents={booking.totalCents}
      />
      {booking.refundedCents > 0 && (
        <AmountRow isDeduction label={text.alreadyRefunded} amountCents={booking.refundedCents} />
      )}
      <TotalRow
        label={isOwner ? text.refund : text.ownerRefund(ownerName)}
        amountCents={refund.refundCents}
      />
      <AppText variant="small" color="secondary">
        {isOwner ? text.policies[refund.percent] : text.caregiverPolicy}
      </AppText>
    </Card>
  );
}

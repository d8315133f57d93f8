import { OPEN_STATUSES, type Booking, type BookingStatus } from '../../../../domain/booking';
import { TotalRow } from '../../../components/booking/AmountRow';
import { DogPriceLines } from '../../../components/booking/QuotePriceCard';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { priceText } from '../../../i18n/bookingPrice';

/** The caregiver's side of the price: the subtotal, without the owner's fee. */
export function Earnings({ booking, status }: { booking: Booking; status: BookingStatus }) {
  const isEarning = status === 'completed' || OPEN_STATUSES.includes(status);
  return (
    <Section title={priceText.title}>
      <Card className="gap-3">
        <DogPriceLines quote={booking} />
        <TotalRow
          label={isEarning ? priceText.earnings : priceText.subtotal}
          amountCents={booking.subtotalCents}
        />
      </Card>
    </Section>
  );
}

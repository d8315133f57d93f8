import type { Booking } from '../../../../domain/booking';
import { wasAccepted } from '../../../../domain/bookingFlow/nextAction';
import { QuotePriceCard } from '../../../components/booking/QuotePriceCard';
import { AppText } from '../../../components/ui/AppText';
import { Section } from '../../../components/ui/Section';
import { useListener } from '../../../hooks/useListener';
import { priceText, receiptText } from '../../../i18n/bookingPrice';
import { createChargesSource } from '../../../services/bookings';
import { ChargeLines } from '../components/ChargeLines';

/** The owner's price lines and, once money has moved, the charge and its refunds. */
export function Receipt({ booking }: { booking: Booking }) {
  const charges = useListener(wasAccepted(booking) ? createChargesSource(booking) : null);
  const isPaid = booking.paymentId !== null;

  return (
    <Section title={isPaid ? receiptText.title : priceText.title}>
      <QuotePriceCard quote={booking}>
        {charges.data?.map((payment) => (
          <ChargeLines key={payment.id} payment={payment} />
        ))}
        {isPaid && !charges.data && charges.error && (
          <AppText variant="detail" color="secondary">
            {receiptText.loadFailed}
          </AppText>
        )}
      </QuotePriceCard>
    </Section>
  );
}

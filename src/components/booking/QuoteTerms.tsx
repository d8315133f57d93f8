import type { Quote } from '../../../domain/booking';
import type { Instant } from '../../../domain/time';
import { priceText } from '../../i18n/bookingPrice';
import { Section } from '../ui/Section';
import { QuotePriceCard } from './QuotePriceCard';
import { NotRefundableNotice, RefundDeadlines } from './RefundPolicy';

/** What the owner agrees to by requesting and by paying: the price and the refund policy. */
export function QuoteTerms({ quote, now }: { quote: Quote; now: Instant }) {
  return (
    <>
      <NotRefundableNotice quote={quote} now={now} />
      <Section title={priceText.title}>
        <QuotePriceCard quote={quote} />
      </Section>
      <RefundDeadlines quote={quote} now={now} />
    </>
  );
}

import type { Quote } from '../../../domain/booking';
import { calculatePercentage } from '../../../domain/money';
import { getOwnerRefundPercent, getRefundDeadlines } from '../../../domain/refunds';
import type { Instant } from '../../../domain/time';
import { refundPolicyText as text } from '../../i18n/bookingPrice';
import { getFirstName } from '../../i18n/bookingStatus';
import { formatDateTime, formatMoney } from '../../i18n/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

interface RefundPolicyProps {
  quote: Quote;
  now: Instant;
}

/** Renders nothing while the owner could still get a refund. */
export function NotRefundableNotice({ quote, now }: RefundPolicyProps) {
  if (getOwnerRefundPercent(quote.startAt, now) > 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={text.notRefundableTitle}
      text={`${text.notRefundable} ${text.byCaregiver(getFirstName(quote.caregiver))}`}
    />
  );
}

/** The owner's refund deadlines that are still ahead. Renders nothing once all have passed. */
export function RefundDeadlines({ quote, now }: RefundPolicyProps) {
  const percent = getOwnerRefundPercent(quote.startAt, now);
  if (percent === 0) return null;

  const { fullRefundBefore, halfRefundUntil } = getRefundDeadlines(quote.startAt);
  const lastDeadline = formatDateTime(halfRefundUntil);
  const halfRefund = formatMoney(calculatePercentage(quote.totalCents, 50));
  return (
    <Section title={text.title}>
      <Card className="gap-3">
        {percent === 100 && (
          <FactRow
            icon="checkmark-circle"
            label={text.fullBefore(formatDateTime(fullRefundBefore))}
            value={text.full}
          />
        )}
        <FactRow
          icon="contrast"
          label={text.halfUntil(lastDeadline)}
          value={text.half(halfRefund)}
        />
        <FactRow icon="close-circle" label={text.noneAfter(lastDeadline)} value={text.none} />
        <AppText variant="detail" color="secondary">
          {text.byCaregiver(getFirstName(quote.caregiver))}
        </AppText>
      </Card>
    </Section>
  );
}

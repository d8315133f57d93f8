import type { PropsWithChildren } from 'react';

import type { Quote } from '../../../domain/booking';
import { priceText } from '../../i18n/bookingPrice';
import { commonText } from '../../i18n/common';
import { formatMoneyShort } from '../../i18n/format';
import { formatUnits } from '../../i18n/schedule';
import { Card } from '../ui/Card';
import { AmountRow, TotalRow } from './AmountRow';

export function DogPriceLines({ quote }: { quote: Quote }) {
  const { service, units, dogs, lines } = quote;
  return lines.map(({ size, rateCents, amountCents }, index) => (
    <AmountRow
      key={index}
      label={`${dogs[index]?.name} · ${commonText.dogSizes[size]}`}
      detail={`${formatUnits(service, units)}, ${formatMoneyShort(rateCents)} ${commonText.serviceUnits[service]}`}
      amountCents={amountCents}
    />
  ));
}

/** A line per dog, the fee and the total. `children` follow the total. */
export function QuotePriceCard({ quote, children }: PropsWithChildren<{ quote: Quote }>) {
  return (
    <Card className="gap-3">
      <DogPriceLines quote={quote} />
      {quote.lines.length > 1 && (
        <AmountRow label={priceText.subtotal} amountCents={quote.subtotalCents} />
      )}
      <AmountRow label={priceText.fee} amountCents={quote.feeCents} />
      <TotalRow label={priceText.total} amountCents={quote.totalCents} />
      {children}
    </Card>
  );
}

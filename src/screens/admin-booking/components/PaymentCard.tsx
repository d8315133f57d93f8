import { View } from 'react-native';

import { sumRefunds, type Payment, type Refund } from '../../../../domain/payment';
import { AmountRow } from '../../../components/booking/AmountRow';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { adminBookingText as text } from '../../../i18n/admin';
import { formatDateTime } from '../../../i18n/format';

function formatMovement({ createdAt, providerRef }: Payment | Refund): string {
  return [formatDateTime(createdAt), providerRef].filter(Boolean).join('\n');
}

/** One attempt to charge the booking, with its refunds and the provider's references. */
export function PaymentCard({ payment }: { payment: Payment }) {
  const { status, amountCents, refunds } = payment;
  return (
    <Card className="gap-3">
      <AmountRow
        label={text.paymentStatuses[status]}
        detail={formatMovement(payment)}
        amountCents={amountCents}
      />
      {refunds.map((refund) => (
        <View key={refund.id} className="gap-1">
          <AmountRow
            label={text.refundCauses[refund.cause]}
            detail={formatMovement(refund)}
            amountCents={refund.amountCents}
          />
          {refund.status === 'owed' && <Chip tone="warning" icon="time" label={text.refundOwed} />}
        </View>
      ))}
      {refunds.length > 0 && (
        <View className="border-t border-border pt-3">
          <AmountRow label={text.balance} amountCents={amountCents - sumRefunds(refunds)} />
        </View>
      )}
    </Card>
  );
}

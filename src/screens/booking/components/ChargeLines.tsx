import { View } from 'react-native';

import type { Payment, Refund } from '../../../../domain/payment';
import { AmountRow } from '../../../components/booking/AmountRow';
import { receiptText } from '../../../i18n/bookingPrice';
import { formatDateTime } from '../../../i18n/format';

function describeTransaction({ createdAt, providerRef }: Payment | Refund): string {
  const dateTime = formatDateTime(createdAt);
  return providerRef ? `${dateTime}\n${receiptText.reference(providerRef)}` : dateTime;
}

export function ChargeLines({ payment }: { payment: Payment }) {
  return (
    <View className="gap-3 border-t border-border pt-3">
      <AmountRow
        label={receiptText.charge}
        detail={describeTransaction(payment)}
        amountCents={payment.amountCents}
      />
      {payment.refunds.map((refund) => (
        <AmountRow
          key={refund.id}
          isDeduction
          label={refund.status === 'owed' ? receiptText.refundOwed : receiptText.refund}
          detail={describeTransaction(refund)}
          amountCents={refund.amountCents}
        />
      ))}
    </View>
  );
}

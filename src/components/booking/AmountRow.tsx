import { View } from 'react-native';

import type { Cents } from '../../../domain/money';
import { formatMoney, formatMoneyTotal } from '../../i18n/format';
import { AppText } from '../ui/AppText';

interface TotalRowProps {
  label: string;
  amountCents: Cents;
}

interface AmountRowProps extends TotalRowProps {
  detail?: string;
  /** Shows `amountCents` with a minus sign. */
  isDeduction?: boolean;
}

export function AmountRow({ label, detail, amountCents, isDeduction }: AmountRowProps) {
  const amount = formatMoney(amountCents);
  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1">
        <AppText variant="small">{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="secondary" selectable>
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant="smallStrong">{isDeduction ? `−${amount}` : amount}</AppText>
    </View>
  );
}

export function TotalRow({ label, amountCents }: TotalRowProps) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-3"
    >
      <AppText variant="bodyStrong" className="max-w-full">
        {label}
      </AppText>
      <AppText variant="title" color="brand">
        {formatMoneyTotal(amountCents)}
      </AppText>
    </View>
  );
}

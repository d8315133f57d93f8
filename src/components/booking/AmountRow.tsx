import { View } from 'react-native';

import type { Cents } from '../../../domain/money';
import { formatMoney, formatMoneyTotal } from '../../i18n/format';
import { AppText } from '../ui/AppText';

interface AmountRowProps {
  label: string;
  amountCents: Cents;
}

export function AmountRow({ label, detail, amountCents }: AmountRowProps & { detail?: string }) {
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
      <AppText variant="smallStrong">{formatMoney(amountCents)}</AppText>
    </View>
  );
}

export function TotalRow({ label, amountCents }: AmountRowProps) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-3"
    >
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText variant="title" color="brand">
        {formatMoneyTotal(amountCents)}
      </AppText>
    </View>
  );
}

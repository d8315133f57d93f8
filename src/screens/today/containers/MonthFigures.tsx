import { ScrollView, View } from 'react-native';

import type { Rating } from '../../../../domain/review';
import type { Day } from '../../../../domain/time';
import { AppText } from '../../../components/ui/AppText';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { formatMoneyShort } from '../../../i18n/format';
import { todayText } from '../../../i18n/today';

const text = todayText.figures;

function Figure({ label, value = '—' }: { label: string; value?: string | number }) {
  return (
    <View accessible className="grow rounded-2xl bg-header-control px-3 py-2">
      <AppText variant="heading" color="on-header">
        {value}
      </AppText>
      <AppText variant="detail" color="on-header">
        {label}
      </AppText>
    </View>
  );
}

export function MonthFigures({ rating, today }: { rating: Rating; today: Day }) {
  const { data: month } = useActionQuery('bookings.getMonthEarnings', {}, { persist: true });
  return (
    // With large text the row scrolls, because a second row would crowd out a small screen.
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-2"
    >
      <Figure label={text.earnings(today)} value={month && formatMoneyShort(month.earningsCents)} />
      <Figure label={text.bookings(month?.bookingCount)} value={month?.bookingCount} />
      <Figure
        label={text.rating}
        value={rating.ratingCount > 0 ? rating.ratingAvg.toFixed(1) : undefined}
      />
    </ScrollView>
  );
}

import { View } from 'react-native';

import type { Quote } from '../../../../domain/booking';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { Resource } from '../../../hooks/resource';
import { caregiverScreenText, summaryText } from '../../../i18n/bookingDraft';
import { priceText } from '../../../i18n/bookingPrice';
import { formatServiceAndDogs } from '../../../i18n/bookingTitles';
import { describeError } from '../../../i18n/errors';
import { formatMoneyShort } from '../../../i18n/format';
import { formatSchedule } from '../../../i18n/schedule';

interface DraftTotalRowProps {
  isDraftComplete: boolean;
  quote: Resource<Quote>;
  onPress: () => void;
}

function describeMissingQuote(isDraftComplete: boolean, error: Error | null): string {
  if (!isDraftComplete) return caregiverScreenText.pickDates;
  return error ? describeError(error) : summaryText.calculating;
}

/** The draft's dates and total with this caregiver, or why there is no total. */
export function DraftTotalRow({ isDraftComplete, quote, onPress }: DraftTotalRowProps) {
  return (
    <Touchable
      accessibilityHint={summaryText.edit}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon name="calendar" color="brand" />
      {quote.data ? (
        <>
          <View className="flex-1">
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              {formatServiceAndDogs(quote.data)}
            </AppText>
            <AppText variant="smallStrong" className="underline">
              {formatSchedule(quote.data)}
            </AppText>
          </View>
          <View className="items-end">
            <AppText variant="detail" color="secondary">
              {priceText.total}
            </AppText>
            <AppText variant="heading" color="brand">
              {formatMoneyShort(quote.data.totalCents)}
            </AppText>
          </View>
        </>
      ) : (
        <>
          <AppText
            variant="smallStrong"
            color={quote.error ? 'warning' : 'primary'}
            className="flex-1"
          >
            {describeMissingQuote(isDraftComplete, quote.error)}
          </AppText>
          <Icon name="chevron-forward" />
        </>
      )}
    </Touchable>
  );
}

import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { DogThumbnail } from '../../../components/ui/Thumbnail';
import { formatDogNames } from '../../../i18n/bookingTitles';
import { commonText } from '../../../i18n/common';

interface DogRowProps {
  booking: Booking;
  /** What happens next to these dogs, and when. */
  headline: string;
  onPress: () => void;
}

export function DogRow({ booking, headline, onPress }: DogRowProps) {
  const dogNames = formatDogNames(booking);
  const detail = `${commonText.services[booking.service]} · ${booking.owner.displayName}`;
  return (
    <PressableCard
      label={`${headline}, ${dogNames}, ${detail}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3"
    >
      <DogThumbnail url={booking.dogs[0]?.photoUrl ?? null} size={60} />
      <View className="flex-1">
        <AppText variant="smallStrong" color="brand">
          {headline}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {dogNames}
        </AppText>
        <AppText variant="small" color="secondary" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" />
    </PressableCard>
  );
}

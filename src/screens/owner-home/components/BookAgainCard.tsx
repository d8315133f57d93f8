import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { formatServiceAndDogs } from '../../../i18n/bookingTitles';
import { ownerHomeText } from '../../../i18n/ownerHome';

export function BookAgainCard({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const { displayName, photoUrl } = booking.caregiver;
  const details = formatServiceAndDogs(booking);

  return (
    <PressableCard
      label={ownerHomeText.bookAgain.label(displayName, details)}
      onPress={() => onPress()}
      className="w-[280px] flex-row items-center gap-3"
    >
      <UserThumbnail url={photoUrl} />
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {displayName}
        </AppText>
        <AppText variant="small" color="secondary" numberOfLines={1}>
          {details}
        </AppText>
      </View>
      <View className="h-9 w-9 items-center justify-center rounded-full bg-brand-tint">
        <Icon name="repeat" color="brand" />
      </View>
    </PressableCard>
  );
}

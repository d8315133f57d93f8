import { View } from 'react-native';

import { getOtherParty } from '../../../domain/party';
import { formatServiceAndDogs } from '../../i18n/bookingTitles';
import { formatSchedule } from '../../i18n/schedule';
import { AppText } from '../ui/AppText';
import { Icon, SERVICE_ICONS } from '../ui/Icon';
import { UserThumbnail } from '../ui/Thumbnail';
import type { BookingViewProps } from './BookingLoader';

/** Identifies a booking to `party`: the other party, the service, the dogs and the dates. */
export function BookingHeadline({ booking, party, now }: BookingViewProps) {
  const counterpart = booking[getOtherParty(party)];
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <UserThumbnail url={counterpart.photoUrl} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {counterpart.displayName}
          </AppText>
          <AppText variant="small" color="secondary" numberOfLines={1}>
            {formatServiceAndDogs(booking)}
          </AppText>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name={SERVICE_ICONS[booking.service]} size={16} color="brand" />
        <AppText variant="smallStrong" className="flex-1">
          {formatSchedule(booking, now)}
        </AppText>
      </View>
    </View>
  );
}

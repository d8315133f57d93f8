import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { getOtherParty, type Party } from '../../../domain/party';
import { commonText } from '../../i18n/common';
import { formatList } from '../../i18n/format';
import { formatSchedule } from '../../i18n/schedule';
import { AppText } from '../ui/AppText';
import { Icon, SERVICE_ICONS, type IconName } from '../ui/Icon';
import { UserThumbnail } from '../ui/Thumbnail';

/** `Hospedaje · Canela y Max` */
export function formatServiceAndDogs({ service, dogs }: Pick<Booking, 'service' | 'dogs'>): string {
  return `${commonText.services[service]} · ${formatList(dogs.map((dog) => dog.name))}`;
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={14} />
      <AppText variant="small" color="secondary" numberOfLines={2} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** Identifies a booking to `party`: the other party, the service, the dogs and the dates. */
export function BookingHeadline({ booking, party }: { booking: Booking; party: Party }) {
  const counterpart = booking[getOtherParty(party)];
  return (
    <View className="flex-row items-center gap-3">
      <UserThumbnail url={counterpart.photoUrl} size={56} />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {counterpart.displayName}
        </AppText>
        <DetailLine icon={SERVICE_ICONS[booking.service]} text={formatServiceAndDogs(booking)} />
        <DetailLine icon="calendar-outline" text={formatSchedule(booking)} />
      </View>
    </View>
  );
}

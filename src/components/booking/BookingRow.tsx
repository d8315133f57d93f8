import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { findParty } from '../../../domain/party';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { commonText } from '../../i18n/common';
import { formatList, formatMoneyShort } from '../../i18n/format';
import { formatSchedule } from '../../i18n/schedule';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon, SERVICE_ICONS, type IconName } from '../ui/Icon';
import { UserThumbnail } from '../ui/Thumbnail';
import { describeStatus } from './BookingStatusChip';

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

/** A caregiver sees the owner and their own earnings. Anyone else sees the caregiver and total. */
export function BookingRow({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const party = findParty(booking, useUserId());
  const status = describeStatus(booking, party, useServerTime());

  const counterpart = party === 'caregiver' ? booking.owner : booking.caregiver;
  const amount = formatMoneyShort(
    party === 'caregiver' ? booking.subtotalCents : booking.totalCents,
  );
  const dogNames = formatList(booking.dogs.map((dog) => dog.name));
  const service = `${commonText.services[booking.service]} · ${dogNames}`;
  const schedule = formatSchedule(booking);

  return (
    <PressableCard
      label={[counterpart.displayName, service, schedule, amount, status.label].join(', ')}
      onPress={() => onPress()}
      className="gap-3"
    >
      <View className="flex-row items-center gap-3">
        <UserThumbnail url={counterpart.photoUrl} size={56} />
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {counterpart.displayName}
          </AppText>
          <DetailLine icon={SERVICE_ICONS[booking.service]} text={service} />
          <DetailLine icon="calendar-outline" text={schedule} />
        </View>
      </View>
      <View className="flex-row items-center gap-3 border-t border-border pt-3">
        <View className="flex-1">
          <Chip {...status} />
        </View>
        <AppText variant="bodyStrong">{amount}</AppText>
      </View>
    </PressableCard>
  );
}

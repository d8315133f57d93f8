import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { findParty } from '../../../domain/party';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { formatServiceAndDogs } from '../../i18n/bookingTitles';
import { formatMoneyShort } from '../../i18n/format';
import { formatSchedule } from '../../i18n/schedule';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { BookingHeadline } from './BookingHeadline';
import { describeStatus } from './BookingStatusChip';

/** A caregiver sees the owner and their own earnings. Anyone else sees the caregiver and total. */
export function BookingRow({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const party = findParty(booking, useUserId());
  const now = useServerTime();
  const status = describeStatus(booking, party, now);
  const isCaregiver = party === 'caregiver';
  const { displayName } = isCaregiver ? booking.owner : booking.caregiver;
  const amount = formatMoneyShort(isCaregiver ? booking.subtotalCents : booking.totalCents);
  const labelParts = [
    displayName,
    formatServiceAndDogs(booking),
    formatSchedule(booking, now),
    amount,
    status.label,
  ];

  return (
    <PressableCard label={labelParts.join(', ')} onPress={() => onPress()} className="gap-3">
      <BookingHeadline booking={booking} party={party ?? 'owner'} now={now} />
      <View className="flex-row items-center gap-3 border-t border-border pt-3">
        <View className="flex-1">
          <Chip {...status} />
        </View>
        <AppText variant="bodyStrong">{amount}</AppText>
      </View>
    </PressableCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { buildThreadId } from '../../../../domain/chat/thread';
import type { Party } from '../../../../domain/party';
import { isBookingOpen } from '../../../../domain/transitions';
import { BookingStatusChip } from '../../../components/booking/BookingStatusChip';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { AppText } from '../../../components/ui/AppText';
import { Icon, SERVICE_ICONS } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import { useIsKeyboardVisible } from '../../../hooks/chat/useIsKeyboardVisible';
import { useServerTime } from '../../../hooks/useServerTime';
import { commonText } from '../../../i18n/common';
import { formatSchedule } from '../../../i18n/schedule';

/** The pair's service in progress, or else their next open booking. */
export function PinnedBooking({ threadId, party }: { threadId: string; party: Party }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bookings = (useOpenBookings(party).data ?? []).filter(
    (booking) => buildThreadId(booking) === threadId && isBookingOpen(booking, now),
  );
  const booking = bookings.find(({ status }) => status === 'active') ?? bookings[0];

  // On a small phone, the keyboard and this banner would leave no room for the messages.
  if (!booking || isKeyboardVisible) return null;
  if (booking.status === 'active') {
    return (
      <View className="p-2">
        <LiveServiceLink booking={booking} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id }, { pop: true })}
      className="flex-row items-center gap-3 border-b border-border bg-card px-5 py-2.5 sm:rounded-b-2xl sm:border-x"
    >
      <Icon name={SERVICE_ICONS[booking.service]} color="brand" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AppText variant="smallStrong" className="max-w-full">
          {`${commonText.services[booking.service]} · ${formatSchedule(booking)}`}
        </AppText>
        <BookingStatusChip booking={booking} />
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

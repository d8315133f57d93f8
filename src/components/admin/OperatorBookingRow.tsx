import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { BookingRow } from '../booking/BookingRow';
import { AppText } from '../ui/AppText';

export function OperatorBookingRow({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  return (
    <View className="gap-1">
      <AppText variant="detailStrong" color="secondary" numberOfLines={1} className="px-1">
        {`${booking.reference} · ${booking.owner.displayName}`}
      </AppText>
      <BookingRow
        booking={booking}
        onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}
      />
    </View>
  );
}

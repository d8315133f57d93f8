import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { getEffectiveStatus } from '../../../domain/transitions';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { formatServiceTitle } from '../../i18n/bookingTitles';
import { trackingText } from '../../i18n/tracking';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../ui/AppText';
import { Icon, SERVICE_ICONS } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Leads the caregiver to the active service, and anyone else to the map. Only while active. */
export function LiveServiceLink({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const isCaregiver = useUserId() === booking.caregiverId;
  const isEndQueued = useAppSelector(({ tracking }) =>
    tracking.endedBookingIds.includes(booking.id),
  );
  const now = useServerTime();
  if (getEffectiveStatus(booking, now) !== 'active' || isEndQueued) return null;

  const title = trackingText.link.title(formatServiceTitle(booking));
  const action = isCaregiver ? trackingText.link.openService : trackingText.link.openMap;
  const routeName = isCaregiver ? 'ActiveService' : 'LiveMap';

  return (
    <Touchable
      aria-label={`${title}. ${action}`}
      onPress={() => navigation.navigate(routeName, { bookingId: booking.id }, { pop: true })}
      className="flex-row items-center gap-3 rounded-2xl bg-live px-4 py-3"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-live">
        <Icon name={SERVICE_ICONS[booking.service]} size={22} color="live" />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong" color="on-live" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="on-live">
          {action}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="on-live" />
    </Touchable>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { MINUTE_MS, type Instant } from '../../../../domain/time';
import { getResponseDeadline } from '../../../../domain/transitions';
import { CareCardView } from '../../../components/booking/CareCardView';
import { RequestResponseButtons } from '../../../components/booking/RequestResponseButtons';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { FactRow } from '../../../components/ui/FactRow';
import { SERVICE_ICONS } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { RatingLabel } from '../../../components/ui/RatingLabel';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { formatArea, formatMoneyShort } from '../../../i18n/format';
import { todayText as text } from '../../../i18n/today';

/** Everything that a caregiver needs in order to answer, without opening the booking. */
export function IncomingRequestCard({ booking, now }: { booking: Booking; now: Instant }) {
  const navigation = useNavigation();
  const openThread = useOpenThread();
  const { owner, ownerId, caregiverId } = booking;
  const timeLeftMs = Math.max(MINUTE_MS, getResponseDeadline(booking) - now);

  return (
    <Card className="gap-3">
      <View className="-my-2 flex-row flex-wrap items-center justify-between">
        <View className="min-h-11 justify-center">
          <Chip tone="warning" icon="hourglass" label={text.timeLeft(timeLeftMs)} />
        </View>
        <Button
          variant="text"
          size="compact"
          label={text.openRequest}
          onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
          className="-mr-3"
        />
      </View>
      <View className="flex-row items-center gap-3">
        <UserThumbnail url={owner.photoUrl} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {owner.displayName}
          </AppText>
          <RatingLabel rating={booking.ownerRating} />
        </View>
        <IconButton
          variant="tint"
          icon="chatbubble-outline"
          label={text.messageOwner(owner.displayName)}
          onPress={() => openThread({ ownerId, caregiverId }, owner)}
        />
      </View>
      <FactRow
        icon={SERVICE_ICONS[booking.service]}
        label={text.service(booking)}
        value={text.period(booking)}
      />
      {booking.service === 'walk' && (
        <FactRow icon="location" label={text.walkArea} value={formatArea(booking.area)} />
      )}
      <CareCardView bookingId={booking.id} />
      <View accessible className="flex-row items-center justify-between">
        <AppText color="secondary">{text.earnings}</AppText>
        <AppText variant="heading" color="brand">
          {formatMoneyShort(booking.subtotalCents)}
        </AppText>
      </View>
      <RequestResponseButtons booking={booking} />
    </Card>
  );
}

import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import type { Instant } from '../../../../domain/time';
import { BookingHeadline } from '../../../components/booking/BookingHeadline';
import { describeGuidance } from '../../../components/booking/describeGuidance';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { bookingText } from '../../../i18n/booking';
import { paymentText } from '../../../i18n/bookingPrice';
import { getFirstName } from '../../../i18n/bookingStatus';

interface AcceptanceStatusProps {
  booking: Booking;
  now: Instant;
  onOpenChat: () => void;
  onOpenBooking: () => void;
}

/** Whether the caregiver has accepted, and by when the next step is due. */
export function AcceptanceStatus({
  booking,
  now,
  onOpenChat,
  onOpenBooking,
}: AcceptanceStatusProps) {
  const isAccepted = booking.status === 'accepted';
  return (
    <>
      <View aria-live="polite" className="gap-2">
        <View className="h-16 w-16 items-center justify-center self-center rounded-full bg-brand-tint">
          <Icon name={isAccepted ? 'checkmark-circle' : 'paper-plane'} size={32} color="brand" />
        </View>
        <AppText role="heading" aria-level={2} variant="title" className="text-center">
          {isAccepted
            ? paymentText.acceptedTitle(getFirstName(booking.caregiver))
            : paymentText.waitingTitle}
        </AppText>
        <AppText color="secondary" className="text-center">
          {describeGuidance(booking, 'owner', now)}
        </AppText>
      </View>
      <Card className="gap-3">
        <BookingHeadline booking={booking} party="owner" now={now} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="compact"
            label={bookingText.sendMessage}
            onPress={onOpenChat}
            className="grow"
          />
          <Button
            variant="secondary"
            size="compact"
            label={bookingText.open}
            onPress={onOpenBooking}
            className="grow"
          />
        </View>
      </Card>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { canReportProblem, canReviewBooking } from '../../../../domain/booking';
import { canCancelBooking } from '../../../../domain/bookingFlow/nextAction';
import { canApplyTransition } from '../../../../domain/transitions';
import type { BookingViewProps } from '../../../components/booking/BookingLoader';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { useBookAgain } from '../../../hooks/booking/useBookAgain';
import { bookingText } from '../../../i18n/booking';
import { cancelText } from '../../../i18n/bookingCancel';
import { problemText } from '../../../i18n/bookingFeedback';

export function SecondaryActions({ booking, party, now }: BookingViewProps) {
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  const params = { bookingId: booking.id };
  const isOwner = party === 'owner';
  const canDecline = canApplyTransition(booking, 'decline', party, now);

  return (
    <View className="gap-3">
      {/* The footer shows the review action instead of bookAgain until the review is sent. */}
      {isOwner && canReviewBooking(booking, party, now) && (
        <Button
          variant="secondary"
          size="compact"
          icon="repeat"
          label={bookingText.actions.bookAgain}
          onPress={() => bookAgain(booking)}
        />
      )}
      <SupportButton booking={booking} />
      {isOwner && canReportProblem(booking, now) && (
        <Button
          variant="secondary"
          size="compact"
          icon="flag-outline"
          label={problemText.title}
          onPress={() => navigation.navigate('ReportProblem', params)}
        />
      )}
      {canCancelBooking(booking, party, now) && !canDecline && (
        <Button
          variant="dangerOutline"
          size="compact"
          icon="close-circle-outline"
          label={cancelText.title}
          onPress={() => navigation.navigate('CancelBooking', params)}
        />
      )}
    </View>
  );
}

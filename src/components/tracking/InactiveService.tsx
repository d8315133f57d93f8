import { StackActions, useNavigation } from '@react-navigation/native';

import { OPEN_STATUSES, type BookingStatus } from '../../../domain/booking';
import { trackingText } from '../../i18n/tracking';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const text = trackingText.inactive;

interface InactiveServiceProps {
  bookingId: string;
  status: BookingStatus;
}

/** Takes the place of a screen's content when the service has ended or has not begun. */
export function InactiveService({ bookingId, status }: InactiveServiceProps) {
  const navigation = useNavigation();

  if (status === 'completed') {
    return (
      <EmptyState icon="checkmark-circle" title={text.endedTitle} text={text.endedText}>
        <Button
          label={trackingText.openReport}
          onPress={() => navigation.dispatch(StackActions.replace('ServiceReport', { bookingId }))}
        />
      </EmptyState>
    );
  }

  const isUpcoming = OPEN_STATUSES.includes(status);
  return (
    <EmptyState
      icon={isUpcoming ? 'time' : 'calendar-clear'}
      title={isUpcoming ? text.upcomingTitle : text.closedTitle}
      text={isUpcoming ? text.upcomingText : text.closedText}
    >
      <Button
        variant="secondary"
        label={trackingText.openBooking}
        onPress={() => navigation.dispatch(StackActions.popTo('Booking', { bookingId }))}
      />
    </EmptyState>
  );
}

import type { Booking } from '../../../../domain/booking';
import type { Instant } from '../../../../domain/time';
import { findTransitionError, getEarliestStartTime } from '../../../../domain/transitions';
import { Button } from '../../../components/ui/Button';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { activeServiceText as text } from '../../../i18n/activeService';
import { formatMoment } from '../../../i18n/tracking';

export function StartButton({ booking, now }: { booking: Booking; now: Instant }) {
  const isOnline = useIsOnline();
  const { mutate, isPending, isSuccess } = useActionMutation('bookings.start');

  function findDisabledReason(): string | null {
    const errorCode = findTransitionError(booking, 'start', 'caregiver', now);
    if (errorCode === 'tooEarly') {
      return text.startTooEarly(formatMoment(getEarliestStartTime(booking), now));
    }
    if (errorCode) return text.startTooLate;
    return isOnline ? null : text.startOffline;
  }

  return (
    <Button
      icon="play"
      label={text.start}
      // After the reply, the listener still has to deliver the active booking.
      isLoading={isPending || isSuccess}
      disabledReason={findDisabledReason()}
      onPress={() => mutate({ bookingId: booking.id })}
    />
  );
}

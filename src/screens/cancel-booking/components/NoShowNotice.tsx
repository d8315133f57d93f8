import { isNoShow, NO_SHOW_DELAY_MS, type Booking } from '../../../../domain/booking';
import type { Instant } from '../../../../domain/time';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { bookingText } from '../../../i18n/booking';
import { cancelText } from '../../../i18n/bookingCancel';
import { getFirstName } from '../../../i18n/bookingStatus';
import { formatDeadline } from '../../../i18n/schedule';

interface NoShowNoticeProps {
  booking: Booking;
  now: Instant;
  onReport: () => void;
}

/** From `startAt` on, keeps an owner whose caregiver is late from forfeiting the payment. */
export function NoShowNotice({ booking, now, onReport }: NoShowNoticeProps) {
  if (now < booking.startAt) return null;

  const canReport = isNoShow(booking, now);
  const reportTime = formatDeadline(booking.startAt + NO_SHOW_DELAY_MS, now);
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={cancelText.noShowTitle(getFirstName(booking.caregiver))}
      text={canReport ? cancelText.noShowText : cancelText.noShowTooEarly(reportTime)}
    >
      {canReport && (
        <Button size="compact" label={bookingText.actions.reportNoShow} onPress={onReport} />
      )}
    </Notice>
  );
}

import type { Quote } from '../../../../domain/booking';
import { findDuplicateBooking, type BookingRequest } from '../../../../domain/bookingFlow/request';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import type { Resource } from '../../../hooks/resource';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerTime } from '../../../hooks/useServerTime';
import { summaryText } from '../../../i18n/bookingDraft';
import { commonText } from '../../../i18n/common';
import { ConfirmationPanel } from '../components/ConfirmationPanel';
import { findRecovery } from '../recoveries';
import { useRequestSubmission } from './useRequestSubmission';

interface RequestFooterProps {
  request: BookingRequest;
  quote: Resource<Quote>;
  onEdit: () => void;
}

/** The total and the confirm button, or why `request` cannot be sent and what to do instead. */
export function RequestFooter({ request, quote, onEdit }: RequestFooterProps) {
  const { exitToPayment, exitToOwnerTab } = useBookingNavigation();
  const submission = useRequestSubmission(request, quote);
  const openBookings = useOpenBookings('owner');
  const isOnline = useIsOnline();
  const now = useServerTime();

  const duplicate = findDuplicateBooking(openBookings.data ?? [], request, now);
  if (duplicate && !submission.isSubmitting) {
    return (
      <>
        <Notice icon="checkmark-circle" text={summaryText.duplicate} />
        <Button label={summaryText.openDuplicate} onPress={() => exitToPayment(duplicate.id)} />
      </>
    );
  }

  const error = quote.error ?? submission.error;
  const recovery = findRecovery(error);
  if (recovery) {
    const handlers = {
      edit: onEdit,
      search: () => exitToOwnerTab('Search'),
      bookings: () => exitToOwnerTab('Bookings'),
    };
    return (
      <>
        <ErrorNotice error={error} />
        <Button label={summaryText.recoveries[recovery]} onPress={handlers[recovery]} />
      </>
    );
  }

  if (isOnline && quote.error) {
    return (
      <>
        <ErrorNotice error={quote.error} />
        <Button label={commonText.retry} onPress={quote.retry} />
      </>
    );
  }

  return (
    <ConfirmationPanel
      quote={quote.data}
      error={submission.error}
      isOnline={isOnline}
      isSubmitting={submission.isSubmitting}
      onConfirm={submission.submitRequest}
    />
  );
}

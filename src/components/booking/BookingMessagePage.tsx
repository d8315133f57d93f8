import type { ComponentProps } from 'react';

import { useBookingNavigation } from '../../hooks/booking/useBookingNavigation';
import { bookingText } from '../../i18n/booking';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

interface BookingMessagePageProps extends ComponentProps<typeof EmptyState> {
  bookingId: string;
  pageTitle: string;
}

/** Replaces a step that is finished or no longer possible, and leads back to the booking. */
export function BookingMessagePage({
  bookingId,
  pageTitle,
  children,
  ...message
}: BookingMessagePageProps) {
  const { exitToBooking } = useBookingNavigation();
  return (
    <Page title={pageTitle}>
      <EmptyState {...message}>
        <Button label={bookingText.open} onPress={() => exitToBooking(bookingId)} />
        {children}
      </EmptyState>
    </Page>
  );
}

import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { UNPAID_STATUSES } from '../../../../domain/booking';
import { getEffectiveStatus } from '../../../../domain/transitions';
import { BookingLoader, type BookingPageProps } from '../../../components/booking/BookingLoader';
import { BookingMessagePage } from '../../../components/booking/BookingMessagePage';
import { describeGuidance } from '../../../components/booking/describeGuidance';
import { QuoteTerms } from '../../../components/booking/QuoteTerms';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { DataAgeLabel } from '../../../components/ui/ResourceView';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { paymentText } from '../../../i18n/bookingPrice';
import { AcceptanceStatus } from '../components/AcceptanceStatus';
import { PaymentFooter } from './PaymentFooter';

function PaymentPage({ booking, party, now, staleSince }: BookingPageProps) {
  const { exitToBooking } = useBookingNavigation();
  const openThread = useOpenThread();
  const isFocused = useIsFocused();

  // The listener decides, so that a payment whose reply was lost also leads to the booking.
  const hasNothingToPay = booking.paymentId !== null || party !== 'owner';
  const leavePayment = useEffectEvent(() => exitToBooking(booking.id));
  useEffect(() => {
    if (hasNothingToPay && isFocused) leavePayment();
  }, [hasNothingToPay, isFocused]);

  if (hasNothingToPay) {
    return (
      <Page title={paymentText.title}>
        <Skeleton />
      </Page>
    );
  }

  if (!UNPAID_STATUSES.includes(getEffectiveStatus(booking, now))) {
    return (
      <BookingMessagePage
        bookingId={booking.id}
        pageTitle={paymentText.title}
        tone="neutral"
        icon="close-circle"
        title={paymentText.closedTitle}
        text={describeGuidance(booking, party, now)}
      />
    );
  }

  return (
    <Page title={paymentText.title} footer={<PaymentFooter booking={booking} />}>
      {staleSince !== null && <DataAgeLabel updatedAt={staleSince} />}
      <AcceptanceStatus
        booking={booking}
        now={now}
        onOpenChat={() => openThread(booking, booking.caregiver)}
        onOpenBooking={() => exitToBooking(booking.id)}
      />
      <QuoteTerms quote={booking} now={now} />
      <Notice tone="neutral" icon="shield-checkmark" text={paymentText.inAppOnly} />
    </Page>
  );
}

export function PaymentScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return (
    <BookingLoader
      bookingId={route.params.bookingId}
      title={paymentText.title}
      page={PaymentPage}
    />
  );
}

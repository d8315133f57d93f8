import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { canCancelBooking } from '../../../../domain/bookingFlow/nextAction';
import { getOtherParty } from '../../../../domain/party';
import { BookingHeadline } from '../../../components/booking/BookingHeadline';
import { BookingLoader, type BookingViewProps } from '../../../components/booking/BookingLoader';
import { BookingMessagePage } from '../../../components/booking/BookingMessagePage';
import { describeGuidance } from '../../../components/booking/describeGuidance';
import { FormTextField } from '../../../components/form/FormTextField';
import { Card } from '../../../components/ui/Card';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { cancelText } from '../../../i18n/bookingCancel';
import { getFirstName, responseText } from '../../../i18n/bookingStatus';
import { commonText } from '../../../i18n/common';
import { CancelFooter } from '../components/CancelFooter';
import { NoShowNotice } from '../components/NoShowNotice';
import { RefundCard } from '../components/RefundCard';
import { useCancellation } from './useCancellation';

function CancelBookingPage({ booking, party, now }: BookingViewProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canCancel = canCancelBooking(booking, party, now);
  const { refund, control, cancelBooking, isCancelling, error } = useCancellation(
    booking,
    canCancel,
  );

  if (!canCancel) {
    return (
      <BookingMessagePage
        bookingId={booking.id}
        pageTitle={cancelText.title}
        tone="neutral"
        icon="close-circle"
        title={booking.status === 'cancelled' ? cancelText.cancelled : cancelText.closedTitle}
        text={describeGuidance(booking, party, now)}
      />
    );
  }

  return (
    <Page
      title={cancelText.title}
      footer={
        <CancelFooter
          error={error}
          hasRefundQuote={refund.data !== undefined}
          isOnline={isOnline}
          isCancelling={isCancelling}
          onConfirm={cancelBooking}
        />
      }
    >
      {refund.data?.percent === 0 && (
        <NoShowNotice
          booking={booking}
          now={now}
          onReport={() => navigation.navigate('ReportProblem', { bookingId: booking.id })}
        />
      )}
      <Card>
        <BookingHeadline booking={booking} party={party} now={now} />
      </Card>
      <ResourceView resource={refund} skeleton={<Skeleton rowCount={1} />}>
        {(refundQuote) => <RefundCard booking={booking} party={party} refund={refundQuote} />}
      </ResourceView>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={commonText.optional(responseText.reason)}
        hint={responseText.reasonHint(getFirstName(booking[getOtherParty(party)]))}
      />
    </Page>
  );
}

export function CancelBookingScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return (
    <BookingLoader
      bookingId={route.params.bookingId}
      title={cancelText.title}
      page={CancelBookingPage}
    />
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { Booking } from '../../../../domain/booking';
import { getRefundableCents } from '../../../../domain/refunds';
import { getEffectiveStatus, TRANSITIONS } from '../../../../domain/transitions';
import { DecisionBar } from '../../../components/admin/DecisionBar';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useOperatorDocument } from '../../../hooks/admin/useOperatorDocument';
import { useServerTime } from '../../../hooks/useServerTime';
import { adminBookingText, adminRefundText } from '../../../i18n/admin';
import { BookingRecords } from './BookingRecords';
import { CancellationSheet, RefundSheet } from './BookingSheets';

export function AdminBookingScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const resource = useOperatorDocument('bookings', route.params.bookingId);
  const now = useServerTime();
  const [bookingToCancel, setBookingToCancel] = useState<Booking | null>(null);
  const [bookingToRefund, setBookingToRefund] = useState<Booking | null>(null);

  const booking = resource.data;
  const canCancel = booking && TRANSITIONS.cancel.from.includes(getEffectiveStatus(booking, now));
  const canRefund = booking && getRefundableCents(booking) > 0;
  const footer = (canCancel || canRefund) && (
    <DecisionBar affectedUserIds={[booking.ownerId, booking.caregiverId]}>
      {canCancel && (
        <Button
          variant="dangerOutline"
          label={adminRefundText.cancellation.title}
          className="grow"
          onPress={() => setBookingToCancel(booking)}
        />
      )}
      {canRefund && (
        <Button
          label={adminRefundText.refund.title}
          className="grow"
          onPress={() => setBookingToRefund(booking)}
        />
      )}
    </DecisionBar>
  );

  return (
    <Page wide title={adminBookingText.title} subtitle={booking?.reference} footer={footer}>
      <ResourceView resource={resource}>{(data) => <BookingRecords booking={data} />}</ResourceView>
      {bookingToCancel && (
        <CancellationSheet booking={bookingToCancel} onClose={() => setBookingToCancel(null)} />
      )}
      {bookingToRefund && (
        <RefundSheet booking={bookingToRefund} onClose={() => setBookingToRefund(null)} />
      )}
    </Page>
  );
}

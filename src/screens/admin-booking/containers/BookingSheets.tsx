import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Booking } from '../../../../domain/booking';
import { getRefundableCents } from '../../../../domain/refunds';
import { ReasonSheet } from '../../../components/form/ReasonSheet';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useToast } from '../../../hooks/useToast';
import { adminRefundText as text } from '../../../i18n/admin';
import { RefundFormSheet } from '../components/RefundFormSheet';

interface BookingSheetProps {
  /** As it was when the sheet opened, so that a retry after a lost reply sends the same input. */
  booking: Booking;
  onClose: () => void;
}

export function RefundSheet({ booking, onClose }: BookingSheetProps) {
  const { showToast } = useToast();
  const [refundId] = useState(() => randomUUID());
  const refund = useActionMutation('admin.refundBooking', {
    onError: undefined,
    onSuccess(_output, { amountCents }) {
      onClose();
      showToast({ text: text.refund.done(amountCents) });
    },
  });

  return (
    <RefundFormSheet
      purpose="refund"
      refundableCents={getRefundableCents(booking)}
      isSaving={refund.isPending}
      error={refund.error}
      onConfirm={(amountCents, reason) =>
        refund.mutate({ bookingId: booking.id, refundId, amountCents, reason })
      }
      onClose={onClose}
    />
  );
}

export function CancellationSheet({ booking, onClose }: BookingSheetProps) {
  const { showToast } = useToast();
  const cancellation = useActionMutation('admin.cancelBooking', {
    onError: undefined,
    onSuccess() {
      onClose();
      showToast({ text: text.cancellation.done });
    },
  });
  const bookingId = booking.id;
  const refundableCents = getRefundableCents(booking);
  const sheetProps = { isSaving: cancellation.isPending, error: cancellation.error, onClose };

  return refundableCents > 0 ? (
    <RefundFormSheet
      {...sheetProps}
      purpose="cancellation"
      refundableCents={refundableCents}
      onConfirm={(refundCents, reason) => cancellation.mutate({ bookingId, refundCents, reason })}
    />
  ) : (
    <ReasonSheet
      {...sheetProps}
      isDestructive
      title={text.cancellation.title}
      message={text.cancellation.message}
      label={text.reason}
      confirmLabel={text.cancellation.confirm(null)}
      onConfirm={(reason) => cancellation.mutate({ bookingId, refundCents: null, reason })}
    />
  );
}

import { useQuery } from '@tanstack/react-query';

import type { Booking } from '../../../../domain/booking';
import { bookingActions } from '../../../../domain/contract/bookings';
import { getErrorCode } from '../../../../domain/errors';
import type { RefundQuote } from '../../../../domain/refunds';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import type { Resource } from '../../../hooks/resource';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useToast } from '../../../hooks/useToast';
import { useZodForm } from '../../../hooks/useZodForm';
import { cancelText } from '../../../i18n/bookingCancel';
import { callAction } from '../../../services/actions';

const reasonFormSchema = bookingActions['bookings.cancel'].input.pick({ reason: true });

/** Never reuses a quote from an earlier visit, or from before a payment or another refund. */
function useRefundQuote(booking: Booking, isEnabled: boolean): Resource<RefundQuote> {
  const { data, error, refetch } = useQuery({
    queryKey: ['bookings.getRefundQuote', booking.id, booking.status, booking.refundedCents],
    queryFn: () => callAction('bookings.getRefundQuote', { bookingId: booking.id }),
    enabled: isEnabled,
    gcTime: 0,
  });
  return { data, error, updatedAt: null, retry: () => void refetch() };
}

/** Cancels for exactly the quoted refund. If the server refuses that amount, it quotes again. */
export function useCancellation(booking: Booking, canCancel: boolean) {
  const bookingId = booking.id;
  const { exitToBooking } = useBookingNavigation();
  const { showToast } = useToast();
  const refund = useRefundQuote(booking, canCancel);
  const { control, handleSubmit, formState } = useZodForm(reasonFormSchema, { reason: '' });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty && canCancel);

  const mutation = useActionMutation('bookings.cancel', {
    onSuccess: () => showToast({ text: cancelText.cancelled }),
    onError(error) {
      if (getErrorCode(error) === 'refundChanged') refund.retry();
    },
  });

  function leaveScreen() {
    allowLeaving();
    exitToBooking(bookingId);
  }

  const cancelBooking = handleSubmit(({ reason }) => {
    if (!refund.data) return;
    const input = { bookingId, reason, expectedRefundCents: refund.data.refundCents };
    mutation.mutate(input, { onSuccess: leaveScreen });
  });

  return {
    refund,
    control,
    cancelBooking,
    isCancelling: mutation.isPending,
    error: mutation.error,
  };
}

import { bookingActions } from '../../../../domain/contract/bookings';
import { getErrorCode } from '../../../../domain/errors';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useToast } from '../../../hooks/useToast';
import { useZodForm } from '../../../hooks/useZodForm';
import { cancelText } from '../../../i18n/bookingCancel';

const reasonFormSchema = bookingActions['bookings.cancel'].input.pick({ reason: true });

/** Cancels for exactly the quoted refund. If the server refuses that amount, it quotes again. */
export function useCancellation(bookingId: string, canCancel: boolean) {
  const { exitToBooking } = useBookingNavigation();
  const { showToast } = useToast();
  const refund = useActionQuery('bookings.getRefundQuote', canCancel ? { bookingId } : null);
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

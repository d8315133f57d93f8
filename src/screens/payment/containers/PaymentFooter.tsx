import { useMutation } from '@tanstack/react-query';

import type { Booking } from '../../../../domain/booking';
import { AppError, getErrorCode, type ErrorCode } from '../../../../domain/errors';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { useCapabilities } from '../../../hooks/useCapabilities';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useToast } from '../../../hooks/useToast';
import { paymentText } from '../../../i18n/bookingPrice';
import { getFirstName } from '../../../i18n/bookingStatus';
import { commonText } from '../../../i18n/common';
import { describeError } from '../../../i18n/errors';
import { formatMoneyTotal } from '../../../i18n/format';
import { isWalletAvailable, payWithWallet } from '../../../services/wallet';

/** After these errors the charge may or may not have been captured. */
const UNKNOWN_OUTCOME_CODES: readonly ErrorCode[] = ['paymentPending', 'unreachable'];

export function PaymentFooter({ booking }: { booking: Booking }) {
  const { showToast } = useToast();
  const capabilities = useCapabilities();
  const isOnline = useIsOnline();

  const { caregiver, service, totalCents } = booking;
  const description = paymentText.walletDescription(
    commonText.services[service],
    caregiver.displayName,
  );
  const payment = useMutation({
    mutationFn: () => payWithWallet(booking.id, { amountCents: totalCents, description }),
    onSuccess(outcome) {
      if (outcome === 'paid') showToast({ text: paymentText.paid });
    },
  });
  const isPaying = payment.isPending || payment.data === 'paid';
  const isOutcomeUnknown = payment.error
    ? UNKNOWN_OUTCOME_CODES.includes(getErrorCode(payment.error))
    : booking.pendingPaymentId !== null && !isPaying;

  function findDisabledReason(): string | null {
    if (booking.status === 'requested')
      return paymentText.awaitingAcceptance(getFirstName(caregiver));
    if (!isWalletAvailable() || capabilities.data?.payments === false) {
      return describeError(new AppError('paymentsUnavailable'));
    }
    return isOnline ? null : paymentText.needsConnection;
  }

  return (
    <>
      {isOutcomeUnknown ? (
        <Notice tone="warning" icon="time" text={describeError(new AppError('paymentPending'))} />
      ) : (
        <ErrorNotice error={payment.error} />
      )}
      <Button
        icon="wallet"
        label={
          payment.error || isOutcomeUnknown
            ? paymentText.retry
            : paymentText.pay(formatMoneyTotal(totalCents))
        }
        isLoading={isPaying}
        disabledReason={findDisabledReason()}
        onPress={payment.mutate}
      />
    </>
  );
}

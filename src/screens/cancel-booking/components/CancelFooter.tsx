import { AppError } from '../../../../domain/errors';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { cancelText } from '../../../i18n/bookingCancel';
import { formatMoneyTotal } from '../../../i18n/format';

interface CancelFooterProps {
  /** Why the last confirmation failed. */
  error: Error | null;
  hasRefundQuote: boolean;
  isOnline: boolean;
  isCancelling: boolean;
  onConfirm: () => void;
}

export function CancelFooter({
  error,
  hasRefundQuote,
  isOnline,
  isCancelling,
  onConfirm,
}: CancelFooterProps) {
  const loadingReason = hasRefundQuote ? null : cancelText.calculating;
  return (
    <>
      {error instanceof AppError && error.code === 'refundChanged' ? (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={cancelText.refundChanged(formatMoneyTotal(Number(error.details.refundCents)))}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        variant="danger"
        label={cancelText.confirm}
        isLoading={isCancelling}
        disabledReason={isOnline ? loadingReason : cancelText.needsConnection}
        onPress={onConfirm}
      />
    </>
  );
}

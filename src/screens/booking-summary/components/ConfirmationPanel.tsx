import { View } from 'react-native';

import type { Quote } from '../../../../domain/booking';
import { AppError } from '../../../../domain/errors';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { summaryText } from '../../../i18n/bookingDraft';
import { formatMoneyTotal } from '../../../i18n/format';

interface ConfirmationPanelProps {
  quote: Quote | undefined;
  /** Why the last confirmation failed. */
  error: Error | null;
  isOnline: boolean;
  isSubmitting: boolean;
  onConfirm: () => void;
}

export function ConfirmationPanel({
  quote,
  error,
  isOnline,
  isSubmitting,
  onConfirm,
}: ConfirmationPanelProps) {
  const loadingReason = quote ? null : summaryText.calculating;
  return (
    <>
      {error instanceof AppError && error.code === 'priceChanged' ? (
        <Notice
          tone="danger"
          icon="pricetag"
          text={summaryText.priceChanged(formatMoneyTotal(Number(error.details.totalCents)))}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
      {quote && (
        <View accessible className="flex-row items-center gap-3">
          <AppText variant="detail" color="secondary" className="flex-1">
            {summaryText.noChargeYet}
          </AppText>
          <AppText variant="heading" className="max-w-[60%] text-right">
            {formatMoneyTotal(quote.totalCents)}
          </AppText>
        </View>
      )}
      <Button
        label={summaryText.confirm}
        isLoading={isSubmitting}
        disabledReason={isOnline ? loadingReason : summaryText.needsConnection}
        onPress={onConfirm}
      />
    </>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { getErrorCode } from '../../../domain/errors';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useToast } from '../../hooks/useToast';
import { acceptanceErrorText, getFirstName, responseText } from '../../i18n/bookingStatus';
import { describeError } from '../../i18n/errors';
import { ReasonSheet } from '../form/ReasonSheet';
import { Button } from '../ui/Button';

const REASON_OPTIONS = responseText.commonReasons.map((label) => ({ label, value: label }));

function DeclineSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { showToast } = useToast();
  const decline = useActionMutation('bookings.decline', {
    // The sheet shows the error itself.
    onError: undefined,
    onSuccess() {
      onClose();
      showToast({ text: responseText.declined });
    },
  });

  return (
    <ReasonSheet
      isDestructive
      title={responseText.declineTitle}
      message={responseText.reasonHint(getFirstName(booking.owner))}
      label={responseText.reason}
      confirmLabel={responseText.confirmDecline}
      suggestions={REASON_OPTIONS}
      isSaving={decline.isPending}
      error={decline.error}
      onConfirm={(reason) => decline.mutate({ bookingId: booking.id, reason })}
      onClose={onClose}
    />
  );
}

/** The caregiver's answer to a request. */
export function RequestResponseButtons({ booking }: { booking: Booking }) {
  const { showToast } = useToast();
  const [isDeclining, setIsDeclining] = useState(false);
  const acceptance = useActionMutation('bookings.accept', {
    onSuccess: () => showToast({ text: responseText.accepted(getFirstName(booking.owner)) }),
    onError(error) {
      const text = acceptanceErrorText[getErrorCode(error)] ?? describeError(error);
      showToast({ text, tone: 'danger' });
    },
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="dangerOutline"
        label={responseText.decline}
        onPress={() => setIsDeclining(true)}
        className="grow"
      />
      <Button
        label={responseText.accept}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate({ bookingId: booking.id })}
        className="grow"
      />
      {isDeclining && <DeclineSheet booking={booking} onClose={() => setIsDeclining(false)} />}
    </View>
  );
}

import { useWatch } from 'react-hook-form';

import type { Booking } from '../../../domain/booking';
import { bookingActions } from '../../../domain/contract/bookings';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { getFirstName, responseText } from '../../i18n/bookingStatus';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { PillGroup } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';

const REASON_OPTIONS = responseText.commonReasons.map((label) => ({ label, value: label }));

export function DeclineSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { showToast } = useToast();
  const { control, handleSubmit, setValue } = useZodForm(bookingActions['bookings.decline'].input, {
    bookingId: booking.id,
    reason: '',
  });
  const reason = useWatch({ control, name: 'reason' });
  const decline = useActionMutation('bookings.decline', {
    onError: undefined,
    onSuccess() {
      onClose();
      showToast({ text: responseText.declined });
    },
  });

  return (
    <Sheet
      title={responseText.declineTitle}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={decline.error} />
          <Button
            variant="danger"
            label={responseText.confirmDecline}
            isLoading={decline.isPending}
            onPress={handleSubmit((input) => decline.mutate(input))}
          />
        </>
      }
    >
      <PillGroup
        label={responseText.commonReasonsLabel}
        options={REASON_OPTIONS}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: true })}
      />
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={responseText.reason}
        hint={responseText.reasonHint(getFirstName(booking.owner))}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useToast } from '../../hooks/useToast';
import { getFirstName, responseText } from '../../i18n/bookingStatus';
import { Button } from '../ui/Button';
import { DeclineSheet } from './DeclineSheet';

/** The caregiver's answer to a request. */
export function RequestResponseButtons({ booking }: { booking: Booking }) {
  const { showToast } = useToast();
  const [isDeclining, setIsDeclining] = useState(false);
  const acceptance = useActionMutation('bookings.accept', {
    onSuccess: () => showToast({ text: responseText.accepted(getFirstName(booking.owner)) }),
  });

  return (
    <View className="flex-row gap-3">
      <Button
        variant="dangerOutline"
        label={responseText.decline}
        onPress={() => setIsDeclining(true)}
        className="flex-1"
      />
      <Button
        label={responseText.accept}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate({ bookingId: booking.id })}
        className="flex-1"
      />
      {isDeclining && <DeclineSheet booking={booking} onClose={() => setIsDeclining(false)} />}
    </View>
  );
}

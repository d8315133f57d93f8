import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { isStay } from '../../../../domain/schedule';
import type { TrackingMode } from '../../../../domain/tracking/trail';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { trackingText } from '../../../i18n/tracking';

const text = trackingText.live;

interface StaleWarningProps {
  booking: Booking;
  /** Null for an operator, who needs neither the chat nor support. */
  onOpenChat: (() => void) | null;
}

export function StaleWarning({ booking, onOpenChat }: StaleWarningProps) {
  const describeCause = isStay(booking.service) ? text.staleStay : text.staleWalk;
  return (
    <Notice
      tone={isStay(booking.service) ? 'neutral' : 'warning'}
      icon="time"
      title={text.staleTitle}
      text={describeCause(booking.caregiver.displayName)}
    >
      {onOpenChat && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="compact"
            icon="chatbubble"
            label={text.sendMessage}
            onPress={onOpenChat}
            className="grow"
          />
          <SupportButton booking={booking} className="grow" />
        </View>
      )}
    </Notice>
  );
}

export function TrackingModeNotice({
  booking,
  mode,
}: {
  booking: Booking;
  mode: TrackingMode | null;
}) {
  const name = booking.caregiver.displayName;
  if (mode === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon="warning"
        title={text.unavailableTitle}
        text={text.unavailable(name)}
      />
    );
  }
  if (mode !== 'foreground' || isStay(booking.service)) return null;
  return <Notice tone="neutral" title={text.limitedTitle} text={text.limited(name)} />;
}

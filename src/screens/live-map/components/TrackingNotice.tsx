import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { trackingText } from '../../../i18n/tracking';
import type { TrackingNoticeKind } from '../trackingNotice';

const APPEARANCES = {
  limited: { tone: 'neutral', icon: 'information-circle' },
  unavailable: { tone: 'warning', icon: 'warning' },
  staleWalk: { tone: 'warning', icon: 'time' },
  staleLimited: { tone: 'warning', icon: 'time' },
  staleStay: { tone: 'neutral', icon: 'time' },
  staleDisconnected: { tone: 'neutral', icon: 'cloud-offline' },
} as const;

interface TrackingNoticeProps {
  kind: TrackingNoticeKind;
  booking: Booking;
  /** Null leaves out both the chat and support buttons. */
  onOpenChat: (() => void) | null;
}

export function TrackingNotice({ kind, booking, onOpenChat }: TrackingNoticeProps) {
  const { title, text } = trackingText.live.notices[kind];
  return (
    <Notice {...APPEARANCES[kind]} title={title} text={text(booking.caregiver.displayName)}>
      {onOpenChat && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="compact"
            icon="chatbubble"
            label={trackingText.live.sendMessage}
            onPress={onOpenChat}
            className="grow"
          />
          <SupportButton booking={booking} className="shrink grow" />
        </View>
      )}
    </Notice>
  );
}

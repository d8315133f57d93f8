import { View } from 'react-native';

import { findNextAction } from '../../../../domain/bookingFlow/nextAction';
import { getOtherParty } from '../../../../domain/party';
import type { BookingViewProps } from '../../../components/booking/BookingLoader';
import { BookingStatusChip } from '../../../components/booking/BookingStatusChip';
import { describeGuidance } from '../../../components/booking/describeGuidance';
import { MessageButton } from '../../../components/booking/MessageButton';
import { PersonRow } from '../../../components/booking/PersonRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { RatingLabel } from '../../../components/ui/RatingLabel';
import { bookingText } from '../../../i18n/booking';
import { timelineText } from '../../../i18n/bookingStatus';

interface StatusCardProps extends BookingViewProps {
  onOpenChat: () => void;
  onOpenProfile: () => void;
}

export function StatusCard({ booking, party, now, onOpenChat, onOpenProfile }: StatusCardProps) {
  const reason = booking.events.at(-1)?.reason;
  const counterpart = booking[getOtherParty(party)];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center">
        <PersonRow person={counterpart}>
          {party === 'caregiver' && <RatingLabel rating={booking.ownerRating} />}
          <BookingStatusChip booking={booking} />
        </PersonRow>
        {party === 'owner' && (
          <IconButton
            icon="chevron-forward"
            label={bookingText.openProfile(counterpart.displayName)}
            onPress={onOpenProfile}
          />
        )}
      </View>
      <AppText variant="small" color="secondary" aria-live="polite">
        {describeGuidance(booking, party, now)}
      </AppText>
      {reason ? <AppText variant="small">{timelineText.quoteReason(reason)}</AppText> : null}
      {/* The two response buttons leave no room for the chat in the footer. */}
      {findNextAction(booking, party, now) === 'respond' && <MessageButton onPress={onOpenChat} />}
    </Card>
  );
}

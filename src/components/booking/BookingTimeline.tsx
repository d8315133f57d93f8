import { View } from 'react-native';

import type { Booking, BookingEvent } from '../../../domain/booking';
import { wasAccepted } from '../../../domain/bookingFlow/nextAction';
import { findParty, type Party } from '../../../domain/party';
import type { Instant } from '../../../domain/time';
import { findTimeout, TRANSITIONS } from '../../../domain/transitions';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { getFirstName, timelineText } from '../../i18n/bookingStatus';
import { formatDateTime } from '../../i18n/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Appends a timeout that is due but that the server has not recorded yet. */
function listEffectiveEvents(booking: Booking, now: Instant): BookingEvent[] {
  const timeout = findTimeout(booking);
  if (!timeout || now < timeout.dueAt) return booking.events;

  const status = TRANSITIONS[timeout.name].to;
  return [...booking.events, { status, actor: 'system', occurredAt: timeout.dueAt, reason: null }];
}

function describeEvent(
  { status, actor }: BookingEvent,
  booking: Booking,
  party: Party | null,
): string {
  const { automatic, events, support } = timelineText;
  if (status === 'expired') {
    return wasAccepted(booking) ? automatic.unpaid : automatic.unanswered;
  }
  if (actor === 'system') return status === 'completed' ? automatic.completed : automatic.cancelled;
  if (actor === party) return events[status].self;
  return `${actor === 'operator' ? support : getFirstName(booking[actor])} ${events[status].other}`;
}

export function BookingTimeline({ booking }: { booking: Booking }) {
  const party = findParty(booking, useUserId());
  const events = listEffectiveEvents(booking, useServerTime());

  return (
    <Card>
      {events.map((event, index) => {
        const isLast = index === events.length - 1;
        return (
          <View key={event.status} accessible className="flex-row gap-3">
            <View className="items-center gap-1 pt-1">
              <View
                className={`h-3 w-3 rounded-full border-2 border-brand ${isLast ? 'bg-brand' : 'bg-card'}`}
              />
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
              <AppText variant="smallStrong">{describeEvent(event, booking, party)}</AppText>
              {event.reason ? (
                <AppText variant="small">{timelineText.quoteReason(event.reason)}</AppText>
              ) : null}
              <AppText variant="detail" color="secondary">
                {formatDateTime(event.occurredAt)}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

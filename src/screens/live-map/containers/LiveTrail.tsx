import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../../../domain/booking';
import { findParty } from '../../../../domain/party';
import { isStay } from '../../../../domain/schedule';
import type { Instant } from '../../../../domain/time';
import type { ServiceTime } from '../../../../domain/tracking/serviceTime';
import { getFreshness } from '../../../../domain/tracking/trail';
import { ServiceFeed } from '../../../components/tracking/ServiceFeed';
import { LinkRow } from '../../../components/ui/LinkRow';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { useTrailRoute, type TrailRoute } from '../../../hooks/tracking/useTrailRoute';
import { useUserId } from '../../../hooks/useCurrentUser';
import { trackingText } from '../../../i18n/tracking';
import { FollowingMap } from '../components/FollowingMap';
import { LiveSummary } from '../components/LiveSummary';
import { MapWithPanel } from '../components/MapWithPanel';
import { TrackingNotice } from '../components/TrackingNotice';
import { selectTrackingNotice } from '../trackingNotice';

interface LiveTrailProps {
  booking: Booking;
  serviceTime: ServiceTime;
  now: Instant;
}

export function LiveTrail({ booking, serviceTime, now }: LiveTrailProps) {
  const navigation = useNavigation();
  const openThread = useOpenThread();
  const party = findParty(booking, useUserId());
  const resource = useTrailRoute(booking);

  function renderTrail({ route, mode }: TrailRoute) {
    const freshness = getFreshness(route.lastPoint, serviceTime.startedAt, now);
    const isStale = freshness === 'stale';
    const isDisconnected = resource.error !== null;
    // While the listener is down, even a recent point may no longer be the latest.
    const status = isDisconnected && !isStale ? 'disconnected' : freshness;
    const { service } = booking;
    const noticeKind = selectTrackingNotice({ service, mode, isStale, isDisconnected });

    return (
      <MapWithPanel map={<FollowingMap route={route} status={status} areaPin={booking.area.pin} />}>
        <LiveSummary booking={booking} route={route} serviceTime={serviceTime} now={now}>
          {party !== 'caregiver' && noticeKind && (
            <TrackingNotice
              kind={noticeKind}
              booking={booking}
              onOpenChat={
                party === 'owner' && isStale ? () => openThread(booking, booking.caregiver) : null
              }
            />
          )}
        </LiveSummary>
        {/* A stay's feed grows for days, so its map reads none of it. */}
        {isStay(service) ? (
          <LinkRow
            icon="images"
            title={trackingText.feed.title}
            subtitle={trackingText.live.feedHint}
            onPress={() => navigation.navigate('Booking', { bookingId: booking.id }, { pop: true })}
          />
        ) : (
          <ServiceFeed booking={booking} />
        )}
      </MapWithPanel>
    );
  }

  // The summary shows the age of the last point, in place of the age of the listener's data.
  return (
    <ResourceView padded resource={{ ...resource, updatedAt: null }}>
      {renderTrail}
    </ResourceView>
  );
}

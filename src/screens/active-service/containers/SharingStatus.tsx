import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { isStay } from '../../../../domain/schedule';
import { SECOND_MS } from '../../../../domain/time';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { TONES } from '../../../components/ui/tones';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerTime } from '../../../hooks/useServerTime';
import { activeServiceText } from '../../../i18n/activeService';
import { readTrackerState } from '../../../services/tracking/trackerState';
import { useAppSelector } from '../../../store/hooks';
import { LimitedWalkNotice } from '../components/LimitedWalkNotice';

const text = activeServiceText.sharing;

const REFRESH_INTERVAL_MS = 3 * SECOND_MS;

/** What the device is recording for `booking`, and how much of it is still unsent. */
export function SharingStatus({ booking }: { booking: Booking }) {
  const now = useServerTime();
  const isOnline = useIsOnline();
  const { mode, targets } = useAppSelector((state) => state.tracking.sharing);
  const { data: tracker } = useQuery({
    queryKey: ['trackerState'],
    queryFn: readTrackerState,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const isPausedByWalk = isStay(booking.service) && targets.some((target) => target.isWalk);
  const isSharing = mode !== 'unavailable' && !isPausedByWalk;
  const queuedCount = tracker?.queue.filter((entry) => entry.bookingId === booking.id).length ?? 0;
  // Every point is queued while its upload is in flight, which is not a backlog.
  const hasBacklog = queuedCount > (isOnline ? 1 : 0);
  const pointAge = tracker?.lastRecordedAt
    ? text.lastPoint(now - tracker.lastRecordedAt)
    : text.searching;
  const details = [
    isPausedByWalk && text.pausedByWalk,
    isSharing && pointAge,
    hasBacklog && text.queuedPoints(queuedCount),
  ].filter(Boolean);
  const { className, color } = TONES[isSharing ? 'live' : 'neutral'];

  return (
    <>
      <View accessible className="flex-row items-center gap-3">
        <View className={`h-11 w-11 items-center justify-center rounded-xl ${className}`}>
          <Icon name={isSharing ? 'navigate' : 'pause'} size={22} color={color} />
        </View>
        <View className="flex-1">
          <AppText variant="bodyStrong">
            {(isSharing ? text.on : text.off)(booking.owner.displayName)}
          </AppText>
          {details.length > 0 && (
            <AppText variant="small" color="secondary">
              {details.join('\n')}
            </AppText>
          )}
        </View>
      </View>
      {isSharing &&
        mode === 'foreground' &&
        (isStay(booking.service) ? (
          <Notice tone="neutral" text={text.stayHint} />
        ) : (
          <LimitedWalkNotice />
        ))}
    </>
  );
}

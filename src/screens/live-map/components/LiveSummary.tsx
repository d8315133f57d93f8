import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { isStay } from '../../../../domain/schedule';
import type { Instant } from '../../../../domain/time';
import type { Route } from '../../../../domain/tracking/route';
import {
  getElapsedMs,
  getPlannedEndTime,
  type ServiceTime,
} from '../../../../domain/tracking/serviceTime';
import { FigureRow } from '../../../components/tracking/FigureRow';
import { AppText } from '../../../components/ui/AppText';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { commonText } from '../../../i18n/common';
import { formatDuration } from '../../../i18n/format';
import { formatMoment, formatWalkDistance, trackingText } from '../../../i18n/tracking';

const { live: text, figures: labels } = trackingText;

interface LiveSummaryProps extends PropsWithChildren {
  booking: Booking;
  route: Route;
  serviceTime: ServiceTime;
  now: Instant;
}

/** The age of the last point and the service's figures. `children` go between the two. */
export function LiveSummary({ booking, route, serviceTime, now, children }: LiveSummaryProps) {
  const { lastPoint, distanceM } = route;
  const plannedEndAt = getPlannedEndTime(booking, serviceTime.startedAt);
  const distance = { label: labels.distance, value: formatWalkDistance(distanceM) };
  const times = [
    { label: labels.elapsed, value: formatDuration(getElapsedMs(serviceTime, now)) },
    { label: labels.endsAt, value: formatMoment(plannedEndAt, now) },
  ];

  return (
    <>
      <View accessible className="flex-row items-center gap-3">
        <UserThumbnail url={booking.caregiver.photoUrl} size={44} />
        <View className="flex-1">
          <AppText variant="smallStrong">
            {lastPoint ? commonText.lastUpdate(now - lastPoint.recordedAt) : text.noPoint}
          </AppText>
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {booking.caregiver.displayName}
            {lastPoint && ` · ${text.accuracy(lastPoint.accuracyM)}`}
          </AppText>
        </View>
      </View>
      {children}
      <FigureRow figures={isStay(booking.service) ? times : [distance, ...times]} />
    </>
  );
}

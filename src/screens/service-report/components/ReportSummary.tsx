import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import type { Instant } from '../../../../domain/time';
import { FigureRow } from '../../../components/tracking/FigureRow';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/FactRow';
import { Notice } from '../../../components/ui/Notice';
import { formatDateTime, formatDuration } from '../../../i18n/format';
import { formatWalkDistance, trackingText } from '../../../i18n/tracking';

const { report: text, figures: labels } = trackingText;

interface ReportSummaryProps {
  booking: Booking;
  startedAt: Instant;
  endedAt: Instant;
  /** Zero if no distance was recorded, which leaves the figure out. */
  distanceM: number;
}

export function ReportSummary({ booking, startedAt, endedAt, distanceM }: ReportSummaryProps) {
  const distance = { label: labels.distance, value: formatWalkDistance(distanceM) };
  const durations = [
    { label: labels.duration, value: formatDuration(endedAt - startedAt) },
    { label: labels.booked, value: formatDuration(booking.endAt - booking.startAt) },
  ];
  const wasEndedByCaregiver = booking.events.some(
    ({ status, actor }) => status === 'completed' && actor === 'caregiver',
  );

  return (
    <View className="gap-3">
      <FigureRow figures={distanceM > 0 ? [distance, ...durations] : durations} />
      <Card className="gap-3">
        <FactRow icon="person" label={text.caregiver} value={booking.caregiver.displayName} />
        <FactRow icon="play" label={text.startedAt} value={formatDateTime(startedAt)} />
        <FactRow icon="flag" label={text.endedAt} value={formatDateTime(endedAt)} />
      </Card>
      {!wasEndedByCaregiver && <Notice tone="neutral" icon="timer" text={text.automaticEnd} />}
    </View>
  );
}

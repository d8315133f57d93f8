import { View } from 'react-native';

import { findEventTime, type Booking } from '../../../../domain/booking';
import { SECOND_MS, type Instant } from '../../../../domain/time';
import { getPlannedEndTime } from '../../../../domain/tracking/serviceTime';
import { getAutoCompleteTime } from '../../../../domain/transitions';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { DogThumbnail } from '../../../components/ui/Thumbnail';
import { useServerTime } from '../../../hooks/useServerTime';
import { activeServiceText, formatCountdown } from '../../../i18n/activeService';
import { formatMoment } from '../../../i18n/tracking';

const text = activeServiceText.countdown;

/** `progress` is the elapsed fraction of the service, or null before it starts. */
function describeCountdown(booking: Booking, now: Instant) {
  const startedAt = findEventTime(booking, 'active');
  if (startedAt === null) {
    return {
      label: now < booking.startAt ? text.beforeStart : text.lateStart,
      durationMs: Math.abs(booking.startAt - now),
      caption: text.startsAt(formatMoment(booking.startAt, now)),
      progress: null,
    };
  }

  const plannedEndAt = getPlannedEndTime(booking, startedAt);
  if (now < plannedEndAt) {
    return {
      label: text.remaining,
      durationMs: plannedEndAt - now,
      caption: text.endsAt(formatMoment(plannedEndAt, now)),
      progress: Math.max(0, now - startedAt) / (plannedEndAt - startedAt),
    };
  }
  return {
    label: text.overtime,
    durationMs: now - plannedEndAt,
    caption: text.autoCompletesAt(formatMoment(getAutoCompleteTime(booking), now)),
    progress: 1,
  };
}

function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-muted">
      <View className="h-2 min-w-2 rounded-full bg-brand" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}

/** Has its own clock, so that only this card renders every second. */
export function ServiceCountdown({ booking }: { booking: Booking }) {
  const now = useServerTime(SECOND_MS);
  const { label, durationMs, caption, progress } = describeCountdown(booking, now);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <DogThumbnail url={booking.dogs[0]?.photoUrl ?? null} size={72} />
        <View accessible role="timer" className="flex-1">
          <AppText variant="small" color="secondary">
            {label}
          </AppText>
          <AppText variant="display" maxFontSizeMultiplier={1.2}>
            {formatCountdown(durationMs)}
          </AppText>
        </View>
      </View>
      {progress !== null && <ProgressBar fraction={progress} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {progress === null ? (
          <Chip icon="time" label={text.notStarted} />
        ) : (
          <Chip tone="live" icon="radio" label={text.inProgress} />
        )}
        <AppText variant="small" color="secondary" className="shrink">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

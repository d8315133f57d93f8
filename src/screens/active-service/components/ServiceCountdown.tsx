import { View } from 'react-native';

import { findEventTime, type Booking } from '../../../../domain/booking';
import { SECOND_MS, type Instant } from '../../../../domain/time';
import { getAutoCompleteTime } from '../../../../domain/transitions';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { DogThumbnail } from '../../../components/ui/Thumbnail';
import { useServerTime } from '../../../hooks/useServerTime';
import { activeServiceText, formatCountdown } from '../../../i18n/activeService';
import { formatSchedule } from '../../../i18n/schedule';
import { formatMoment } from '../../../i18n/tracking';

const text = activeServiceText.countdown;

function describeCountdown(booking: Booking, now: Instant) {
  if (booking.status === 'paid') {
    return {
      label: now < booking.startAt ? text.beforeStart : text.lateStart,
      durationMs: Math.abs(booking.startAt - now),
      caption: formatSchedule(booking),
    };
  }
  if (now < booking.endAt) {
    return {
      label: text.remaining,
      durationMs: booking.endAt - now,
      caption: text.endsAt(formatMoment(booking.endAt, now)),
    };
  }
  return {
    label: text.overtime,
    durationMs: now - booking.endAt,
    caption: text.autoCompletesAt(formatMoment(getAutoCompleteTime(booking), now)),
  };
}

function ProgressBar({ fraction }: { fraction: number }) {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-muted">
      <View className="h-2 min-w-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** Has its own clock, so that only this card renders every second. */
export function ServiceCountdown({ booking }: { booking: Booking }) {
  const now = useServerTime(SECOND_MS);
  const startedAt = findEventTime(booking, 'active');
  const { label, durationMs, caption } = describeCountdown(booking, now);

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
      {startedAt !== null && (
        <ProgressBar fraction={(now - startedAt) / (booking.endAt - startedAt)} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {startedAt === null ? (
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

import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { AppText } from '../../../src/components/ui/AppText';
import { ErrorNotice } from '../../../src/components/ui/Notice';
import { Pill } from '../../../src/components/ui/Pill';
import { Spinner } from '../../../src/components/ui/Spinner';
import { useServerTime } from '../../../src/hooks/useServerTime';
import { formatDateTime, formatDuration } from '../../../src/i18n/format';
import { callDevTools } from './devTools';

const STEPS_MS = [5 * MINUTE_MS, 30 * MINUTE_MS, HOUR_MS, 12 * HOUR_MS, DAY_MS, 7 * DAY_MS];

export function ClockControls() {
  const now = useServerTime();
  const { mutate, isPending, error } = useMutation({ mutationFn: callDevTools });

  return (
    <>
      <AppText variant="bodyStrong">Hora del servidor: {formatDateTime(now)}</AppText>
      <View className="flex-row flex-wrap items-center gap-2">
        {STEPS_MS.map((durationMs) => (
          <Pill
            key={durationMs}
            label={`+${formatDuration(durationMs)}`}
            onPress={() => mutate({ action: 'advanceClock', durationMs })}
          />
        ))}
        <Pill icon="refresh" label="Hora real" onPress={() => mutate({ action: 'resetClock' })} />
        {isPending && <Spinner />}
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

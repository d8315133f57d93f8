import { useEffect, useState } from 'react';

import { SECOND_MS, type Instant } from '../../domain/time';
import { isForeground, subscribeToForeground } from '../services/connectivity';
import { getServerTime, subscribeToServerClock } from '../services/serverClock';

/** Returns the server's time, and renders again every `intervalMs` in the foreground. */
export function useServerTime(intervalMs = 15 * SECOND_MS): Instant {
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const updateTime = () => setNow(getServerTime());
    // A walk keeps the app running in the background, where rendering would only drain the battery.
    const timer = setInterval(() => {
      if (isForeground()) updateTime();
    }, intervalMs);
    const unsubscribeFromClock = subscribeToServerClock(updateTime);
    const unsubscribeFromForeground = subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      unsubscribeFromForeground();
    };
  }, [intervalMs]);

  return now;
}

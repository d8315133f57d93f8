import type { LocationObject } from 'expo-location';

import type { Instant } from '../../../domain/time';
import { getNextPointTime, thinPoints } from '../../../domain/tracking/sampling';
import { MAX_ACCURACY_M, type LocationPoint } from '../../../domain/tracking/trail';
import { getServerTime, toServerTime } from '../serverClock';
import { updateTrackerState } from './trackerState';

// About 40 hours of points in 700 KB. Android cannot read an AsyncStorage row over 2 MB.
const MAX_QUEUE_LENGTH = 5000;

function toLocationPoint({ coords, timestamp }: LocationObject, now: Instant): LocationPoint {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.min(coords.accuracy ?? MAX_ACCURACY_M, MAX_ACCURACY_M),
    // The time of the fix and not of its delivery, because both systems can deliver a cached fix.
    recordedAt: Math.min(toServerTime(timestamp), now),
  };
}

/** Queues a point about every 30 s for each target. Returns true if it queued any. */
export function recordLocations(locations: readonly LocationObject[]): Promise<boolean> {
  const now = getServerTime();
  const candidates = locations
    .map((location) => toLocationPoint(location, now))
    // Core Location marks an invalid fix with a negative accuracy.
    .filter((point) => point.accuracyM >= 0);

  return updateTrackerState((state) => {
    const points = thinPoints(candidates, getNextPointTime(state.lastRecordedAt, now));
    const entries = points.flatMap((point) =>
      state.targets
        .filter((target) => point.recordedAt < target.stopAt)
        .map(({ bookingId }) => ({ bookingId, point })),
    );
    const lastEntry = entries.at(-1);
    if (!lastEntry) return state;

    return {
      ...state,
      lastRecordedAt: lastEntry.point.recordedAt,
      queue: [...state.queue, ...entries].slice(-MAX_QUEUE_LENGTH),
    };
  });
}

import type { Booking } from '../booking';
import { isStay } from '../schedule';
import { SECOND_MS, type Instant } from '../time';
import { getAutoCompleteTime, getEffectiveStatus } from '../transitions';
import { POINT_INTERVAL_MS, sortPoints, type LocationPoint } from './trail';

// Android's 30 s updates can arrive slightly early, and a strict limit would drop every other one.
const MIN_POINT_SPACING_MS = POINT_INTERVAL_MS - 2 * SECOND_MS;

/** A booking that receives the device's points. */
export interface TrackingTarget {
  bookingId: string;
  isWalk: boolean;
  /** The automatic completion, at which the device stops even with no connection. */
  stopAt: Instant;
}

/** Returns the active walks, or the active stays if there is no walk. */
export function selectTrackingTargets(
  bookings: readonly Booking[],
  now: Instant,
): TrackingTarget[] {
  const targets = bookings
    .filter((booking) => getEffectiveStatus(booking, now) === 'active')
    .map((booking) => ({
      bookingId: booking.id,
      isWalk: !isStay(booking.service),
      stopAt: getAutoCompleteTime(booking),
    }));
  const walks = targets.filter((target) => target.isWalk);
  return walks.length > 0 ? walks : targets;
}

/** Returns the earliest time of the next point. */
export function getNextPointTime(lastRecordedAt: Instant | null, now: Instant): Instant {
  // A last point in the future means that the clock was set back, which must not pause tracking.
  if (lastRecordedAt === null || lastRecordedAt > now + POINT_INTERVAL_MS) return 0;
  return lastRecordedAt + MIN_POINT_SPACING_MS;
}

/** Keeps a point about every 30 s, starting at `firstAllowedTime`. */
export function thinPoints(
  points: readonly LocationPoint[],
  firstAllowedTime: Instant,
): LocationPoint[] {
  const keptPoints: LocationPoint[] = [];
  let nextAllowedTime = firstAllowedTime;
  for (const point of sortPoints(points)) {
    if (point.recordedAt < nextAllowedTime) continue;
    keptPoints.push(point);
    nextAllowedTime = point.recordedAt + MIN_POINT_SPACING_MS;
  }
  return keptPoints;
}

import type { Booking } from '../booking';
import { calculateDistanceM, PUBLIC_PIN_RADIUS_M } from '../geo';
import { MINUTE_MS, type Instant } from '../time';
import { getEarliestStartTime } from '../transitions';
import { findServiceTime, isWithinService } from './serviceTime';
import type { LocationPoint } from './trail';

const HANDOVER_MS = 30 * MINUTE_MS;

/**
 * Returns true if the caregiver's stays must not receive `point`: it was recorded during `walk`,
 * or near the home of the walk's owner while picking up or returning the dog.
 */
export function isPrivateToWalk(point: LocationPoint, walk: Booking, now: Instant): boolean {
  const serviceTime = findServiceTime(walk, now);
  if (!serviceTime && walk.status !== 'paid') return false;
  if (serviceTime && isWithinService(point.recordedAt, serviceTime, now)) return true;

  return (
    point.recordedAt >= getEarliestStartTime(walk) &&
    point.recordedAt <= (serviceTime?.endedAt ?? walk.endAt) + HANDOVER_MS &&
    calculateDistanceM(point, walk.area.pin) <= PUBLIC_PIN_RADIUS_M
  );
}

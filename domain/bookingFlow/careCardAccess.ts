import { OPEN_STATUSES, POST_SERVICE_ACCESS_MS, type Booking } from '../booking';
import type { Instant } from '../time';
import { getAutoCompleteTime, getEffectiveStatus } from '../transitions';

/** Counts unrecorded timeouts, so that it also holds for a `booking` cached on an offline device. */
export function hasCareCardAccess(booking: Booking, now: Instant): boolean {
  const status = getEffectiveStatus(booking, now);
  if (status !== 'completed') return OPEN_STATUSES.includes(status);

  const completedAt = booking.completedAt ?? getAutoCompleteTime(booking);
  return now < completedAt + POST_SERVICE_ACCESS_MS;
}

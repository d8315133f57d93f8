import { findEventTime, type Booking } from '../booking';
import { isStay, type Schedule } from '../schedule';
import { HOUR_MS, SECOND_MS, type Instant } from '../time';
import { getAutoCompleteTime } from '../transitions';

/** How long after the end the server accepts what was recorded during the service. */
const UPLOAD_WINDOW_MS = 24 * HOUR_MS;
/** A device knows the server's time only to within network latency. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** When a service really ran, as opposed to when it was booked. */
export interface ServiceTime {
  startedAt: Instant;
  /** Null while the service is active. */
  endedAt: Instant | null;
}

/** Returns null if the service never started. Counts an automatic completion not yet recorded. */
export function findServiceTime(
  booking: Pick<Booking, 'events' | 'endAt'>,
  now: Instant,
): ServiceTime | null {
  const startedAt = findEventTime(booking, 'active');
  if (startedAt === null) return null;

  const autoCompleteAt = getAutoCompleteTime(booking);
  const automaticEnd = now >= autoCompleteAt ? autoCompleteAt : null;
  return { startedAt, endedAt: findEventTime(booking, 'completed') ?? automaticEnd };
}

/** A stay ends at its pick-up time. A walk lasts its booked length, however early or late it began. */
export function getPlannedEndTime(schedule: Schedule, startedAt: Instant): Instant {
  if (isStay(schedule.service)) return schedule.endAt;
  return Math.min(startedAt + schedule.endAt - schedule.startAt, getAutoCompleteTime(schedule));
}

export function getElapsedMs({ startedAt, endedAt }: ServiceTime, now: Instant): number {
  return Math.max(0, (endedAt ?? now) - startedAt);
}

export function isWithinService(
  instant: Instant,
  { startedAt, endedAt }: ServiceTime,
  now: Instant,
): boolean {
  return (
    instant >= startedAt - CLOCK_TOLERANCE_MS && instant <= (endedAt ?? now) + CLOCK_TOLERANCE_MS
  );
}

export function isUploadWindowOpen({ endedAt }: ServiceTime, now: Instant): boolean {
  return endedAt === null || now <= endedAt + UPLOAD_WINDOW_MS;
}

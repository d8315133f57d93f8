import { LIMITS } from './limits';
import {
  countDaysBetween,
  HOUR_MS,
  listDays,
  MINUTE_MS,
  toDay,
  type Day,
  type Instant,
  type Period,
} from './time';

export const SERVICES = ['boarding', 'daycare', 'walk'] as const;
export type Service = (typeof SERVICES)[number];

export interface Schedule extends Period {
  service: Service;
}

export type ScheduleErrorCode =
  | 'startTooSoon'
  | 'beyondCalendar'
  | 'boardingDurationInvalid'
  | 'daycareDurationInvalid'
  | 'walkDurationInvalid';

export const WALK_BLOCK_MS = 30 * MINUTE_MS;
export const MIN_LEAD_TIME_MS = 30 * MINUTE_MS;

export const UNIT_RANGES: Record<Service, { min: number; max: number }> = {
  boarding: { min: 1, max: LIMITS.calendarDays },
  daycare: { min: LIMITS.minDaycareHours, max: LIMITS.maxDaycareHours },
  walk: { min: 1, max: LIMITS.maxWalkBlocks },
};

/** A stay is a service in the caregiver's home: boarding or daycare. */
export function isStay(service: Service): boolean {
  return service !== 'walk';
}

/** Counts nights for boarding, hours for daycare and 30-minute blocks for a walk. */
export function countUnits({ service, startAt, endAt }: Schedule): number {
  switch (service) {
    case 'boarding':
      return countDaysBetween(toDay(startAt), toDay(endAt));
    case 'daycare':
      return (endAt - startAt) / HOUR_MS;
    case 'walk':
      return (endAt - startAt) / WALK_BLOCK_MS;
  }
}

/** Lists every date that `period` touches, the pick-up day included. */
export function listTouchedDays(period: Period): Day[] {
  return listDays(toDay(period.startAt), toDay(period.endAt));
}

export function findScheduleError(schedule: Schedule, now: Instant): ScheduleErrorCode | null {
  if (schedule.startAt < now + MIN_LEAD_TIME_MS) return 'startTooSoon';
  if (countDaysBetween(toDay(now), toDay(schedule.endAt)) > LIMITS.calendarDays) {
    return 'beyondCalendar';
  }

  const units = countUnits(schedule);
  const { min, max } = UNIT_RANGES[schedule.service];
  const isDurationValid = Number.isInteger(units) && units >= min && units <= max;
  return isDurationValid ? null : `${schedule.service}DurationInvalid`;
}

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar date in Mexico City, as `YYYY-MM-DD`. */
export type Day = string;
/** A wall-clock time in Mexico City, as `HH:mm`. */
export type TimeOfDay = string;

/** The half-open interval `[startAt, endAt)`. */
export interface Period {
  startAt: Instant;
  endAt: Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Fixed, because the time zone database of older phones still gives the city daylight saving time.
const MEXICO_CITY_OFFSET_MS = -6 * HOUR_MS;

function toWallClockIso(instant: Instant): string {
  return new Date(instant + MEXICO_CITY_OFFSET_MS).toISOString();
}

export function toDay(instant: Instant): Day {
  return toWallClockIso(instant).slice(0, 10);
}

export function toTimeOfDay(instant: Instant): TimeOfDay {
  return toWallClockIso(instant).slice(11, 16);
}

export function toInstant(day: Day, time: TimeOfDay = '00:00'): Instant {
  return Date.parse(`${day}T${time}:00Z`) - MEXICO_CITY_OFFSET_MS;
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(toInstant(day) + dayCount * DAY_MS);
}

export function countDaysBetween(firstDay: Day, lastDay: Day): number {
  return (toInstant(lastDay) - toInstant(firstDay)) / DAY_MS;
}

/** Lists the days from `firstDay` to `lastDay`, both included. */
export function listDays(firstDay: Day, lastDay: Day): Day[] {
  const length = Math.max(0, countDaysBetween(firstDay, lastDay) + 1);
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}

export function getDayPeriod(day: Day): Period {
  const startAt = toInstant(day);
  return { startAt, endAt: startAt + DAY_MS };
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function hasOverlap(first: Period, second: Period): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

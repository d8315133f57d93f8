import {
  countUnits,
  findScheduleError,
  MIN_LEAD_TIME_MS,
  WALK_BLOCK_MS,
  type Schedule,
  type Service,
} from '../schedule';
import {
  DAY_MS,
  HOUR_MS,
  listDays,
  MINUTE_MS,
  toDay,
  toInstant,
  toTimeOfDay,
  type Day,
  type Instant,
  type TimeOfDay,
} from '../time';

const SLOT_MS = 30 * MINUTE_MS;

/** Every half hour of a day, from `00:00` to `23:30`. */
export const TIME_SLOTS: readonly TimeOfDay[] = Array.from(
  { length: DAY_MS / SLOT_MS },
  (_, index) => toTimeOfDay(index * SLOT_MS),
).sort();

interface BoardingSelection {
  service: 'boarding';
  startDay: Day | null;
  startTime: TimeOfDay;
  endDay: Day | null;
  endTime: TimeOfDay;
}

interface SingleDaySelection {
  service: 'daycare' | 'walk';
  startDay: Day | null;
  startTime: TimeOfDay;
  units: number;
}

/** The state of the date picker: a schedule that may still lack its days. */
export type ScheduleSelection = BoardingSelection | SingleDaySelection;

export const DEFAULT_SELECTIONS: Record<Service, ScheduleSelection> = {
  boarding: {
    service: 'boarding',
    startDay: null,
    startTime: '10:00',
    endDay: null,
    endTime: '10:00',
  },
  daycare: { service: 'daycare', startDay: null, startTime: '09:00', units: 4 },
  walk: { service: 'walk', startDay: null, startTime: '09:00', units: 2 },
};

export function listStartTimes(day: Day, now: Instant): TimeOfDay[] {
  return TIME_SLOTS.filter((time) => toInstant(day, time) >= now + MIN_LEAD_TIME_MS);
}

/** Returns null while `selection` lacks a day. */
export function toSchedule(selection: ScheduleSelection): Schedule | null {
  const { service, startDay, startTime } = selection;
  if (!startDay) return null;

  const startAt = toInstant(startDay, startTime);
  if (service === 'boarding') {
    const { endDay, endTime } = selection;
    return endDay ? { service, startAt, endAt: toInstant(endDay, endTime) } : null;
  }
  const unitMs = service === 'walk' ? WALK_BLOCK_MS : HOUR_MS;
  return { service, startAt, endAt: startAt + selection.units * unitMs };
}

export function isSelectionValid(selection: ScheduleSelection, now: Instant): boolean {
  const schedule = toSchedule(selection);
  return schedule !== null && findScheduleError(schedule, now) === null;
}

export function clearDays(selection: ScheduleSelection): ScheduleSelection {
  return selection.service === 'boarding'
    ? { ...selection, startDay: null, endDay: null }
    : { ...selection, startDay: null };
}

/** Clears the days once `startDay` has no start time left. */
export function clearPastDays(selection: ScheduleSelection, now: Instant): ScheduleSelection {
  const isPast =
    selection.startDay !== null && listStartTimes(selection.startDay, now).length === 0;
  return isPast ? clearDays(selection) : selection;
}

/** The inverse of `toSchedule`. Times are rounded down to a slot. */
export function toSelection(schedule: Schedule): ScheduleSelection {
  const toTimeSlot = (instant: Instant) => toTimeOfDay(instant - (instant % SLOT_MS));
  const { service } = schedule;
  const start = { startDay: toDay(schedule.startAt), startTime: toTimeSlot(schedule.startAt) };
  return service === 'boarding'
    ? { service, ...start, endDay: toDay(schedule.endAt), endTime: toTimeSlot(schedule.endAt) }
    : { service, ...start, units: countUnits(schedule) };
}

/**
 * Applies a tap on `day`. It completes a boarding range if every day of the range is open.
 * Otherwise it becomes the start day, and a `startTime` that is too soon moves to the first slot.
 */
export function selectDay(
  selection: ScheduleSelection,
  day: Day,
  isDayOpen: (day: Day) => boolean,
  now: Instant,
): ScheduleSelection {
  const { service, startDay } = selection;
  if (service === 'boarding' && startDay && !selection.endDay) {
    if (day > startDay && listDays(startDay, day).every(isDayOpen)) {
      return { ...selection, endDay: day };
    }
  }
  const startTime = listStartTimes(day, now).find((time) => time >= selection.startTime);
  return { ...clearDays(selection), startDay: day, startTime: startTime ?? selection.startTime };
}

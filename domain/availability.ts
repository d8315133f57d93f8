import { countPeakGuestDogs, isHoldExpired, type Hold } from './capacity';
import {
  getBookableRates,
  isWalkerOnly,
  type Availability,
  type Caregiver,
  type CaregiverProfile,
} from './caregiver';
import type { PublicCaregiver } from './contract/caregivers';
import { AppError } from './errors';
import { LIMITS } from './limits';
import { isStay, listTouchedDays } from './schedule';
import { addDays, getDayPeriod, type Day, type Instant } from './time';

/** True is available, false is unavailable, and null is unmarked. */
export type DayMark = boolean | null;

const RUNNING_OUT_DAY_COUNT = 14;

/** A stored hold outlives its payment deadline until the sweep, so every reader applies this. */
export function dropExpiredHolds<Documents extends Caregiver>(
  documents: Documents,
  now: Instant,
): Documents {
  const { availability } = documents;
  const holds = Object.fromEntries(
    Object.entries(availability.holds).filter(([, hold]) => !isHoldExpired(hold, now)),
  );
  return { ...documents, availability: { ...availability, holds } };
}

/** Returns every day that one of `holds` touches, pick-up days included. */
export function getBookedDays(holds: readonly Hold[]): Set<Day> {
  return new Set(holds.flatMap(listTouchedDays));
}

/** Lists, in order, the days from `today` on whose mark equals `available`. */
export function listMarkedDays({ days }: Availability, available: boolean, today: Day): Day[] {
  return Object.keys(days)
    .filter((day) => day >= today && days[day] === available)
    .sort();
}

/** Returns the last available day if it is less than two weeks away, and null otherwise. */
export function findRunningOutDay(availability: Availability, today: Day): Day | null {
  const lastDay = listMarkedDays(availability, true, today).at(-1);
  return lastDay && lastDay < addDays(today, RUNNING_OUT_DAY_COUNT) ? lastDay : null;
}

/** Returns the mark that a tap sets: it cycles through those that differ for this caregiver. */
export function getNextDayMark(profile: CaregiverProfile, mark: DayMark): DayMark {
  if (isWalkerOnly(profile)) return mark === false ? null : false;
  if (mark === false && profile.offersWalks) return null;
  return !mark;
}

/** Marks `days`, or clears their mark if `available` is null. Marks before `today` are dropped. */
export function markDays(
  availability: Availability,
  days: readonly Day[],
  available: DayMark,
  today: Day,
): Availability {
  const lastDay = addDays(today, LIMITS.calendarDays);
  if (days.some((day) => day < today || day > lastDay)) throw new AppError('dayOutOfRange');

  // An unmarked day is closed for stays and open for walks.
  const conflictingHolds = Object.values(availability.holds).filter(
    (hold) => !(available ?? !isStay(hold.service)),
  );
  const bookedDays = getBookedDays(conflictingHolds);
  const bookedDay = days.find((day) => bookedDays.has(day));
  if (bookedDay) throw new AppError('dayBooked', { day: bookedDay });

  const marks = new Map(Object.entries(availability.days).filter(([day]) => day >= today));
  for (const day of days) {
    if (available === null) marks.delete(day);
    else marks.set(day, available);
  }
  return { ...availability, days: Object.fromEntries(marks) };
}

/** Counts the guest dogs that the home can still take for the whole of `day`. */
export function countFreeCapacity(holds: readonly Hold[], homeCapacity: number, day: Day): number {
  return Math.max(0, homeCapacity - countPeakGuestDogs(holds, getDayPeriod(day)));
}

/** Returns true if the home is at capacity at every moment of `day`. */
function isFullAllDay(holds: readonly Hold[], homeCapacity: number, day: Day): boolean {
  const { startAt, endAt } = getDayPeriod(day);
  // Occupancy falls only when a stay ends, so the minimum is at midnight or at a departure.
  const departures = holds
    .map((hold) => hold.endAt)
    .filter((instant) => instant > startAt && instant < endAt);
  return [startAt, ...departures].every(
    (instant) =>
      countPeakGuestDogs(holds, { startAt: instant, endAt: instant + 1 }) >= homeCapacity,
  );
}

/** Reduces a caregiver to what owners see. Holds, which name other people's bookings, stay out. */
export function toPublicCaregiver(caregiver: Caregiver, today: Day): PublicCaregiver {
  const { profile, rates, availability } = caregiver;
  const holds = Object.values(availability.holds);
  const openStayDays = listMarkedDays(availability, true, today).filter(
    (day) => !isFullAllDay(holds, profile.homeCapacity, day),
  );
  return {
    profile,
    rates: getBookableRates(profile, rates),
    openStayDays,
    partlyFullDays: openStayDays.filter(
      (day) => countFreeCapacity(holds, profile.homeCapacity, day) === 0,
    ),
    closedDays: listMarkedDays(availability, false, today),
  };
}

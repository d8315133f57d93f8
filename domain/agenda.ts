import type { Booking, BookingStatus } from './booking';
import { isStay } from './schedule';
import { getDayPeriod, toDay, type Instant } from './time';
import { getEarliestStartTime, getEffectiveStatus, getResponseDeadline } from './transitions';

export interface AgendaEvent {
  kind: 'arrival' | 'departure' | 'walk';
  occursAt: Instant;
  booking: Booking;
}

export interface Agenda {
  /** Unanswered requests, the one that expires first on top. */
  requests: Booking[];
  active: Booking[];
  /** What is still to be done today, overdue events included, in order. */
  events: AgendaEvent[];
  /** Accepted or paid bookings that have no event today. */
  upcoming: Booking[];
}

/** Sorts a caregiver's open bookings by what each one asks of them at `now`. */
export function buildAgenda(bookings: readonly Booking[], now: Instant): Agenda {
  const { endAt: midnight } = getDayPeriod(toDay(now));
  const filterByStatus = (...statuses: BookingStatus[]) =>
    bookings.filter((booking) => statuses.includes(getEffectiveStatus(booking, now)));

  const active = filterByStatus('active');
  // Includes a booking just after midnight that can already be started.
  const starting = filterByStatus('paid').filter(
    (booking) =>
      now < booking.endAt && (booking.startAt < midnight || getEarliestStartTime(booking) <= now),
  );
  const ending = [...active, ...starting].filter(
    (booking) => isStay(booking.service) && booking.endAt < midnight,
  );

  const events = [
    ...starting.map((booking): AgendaEvent => ({
      kind: isStay(booking.service) ? 'arrival' : 'walk',
      occursAt: booking.startAt,
      booking,
    })),
    ...ending.map((booking): AgendaEvent => ({
      kind: 'departure',
      occursAt: booking.endAt,
      booking,
    })),
  ];
  return {
    requests: filterByStatus('requested').sort(
      (first, second) => getResponseDeadline(first) - getResponseDeadline(second),
    ),
    active,
    events: events.sort((first, second) => first.occursAt - second.occursAt),
    upcoming: filterByStatus('accepted', 'paid').filter(
      (booking) => now < booking.startAt && !starting.includes(booking),
    ),
  };
}

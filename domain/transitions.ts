import {
  findEventTime,
  OPEN_STATUSES,
  type Actor,
  type Booking,
  type BookingStatus,
} from './booking';
import { HOUR_MS, type Instant } from './time';

const RESPONSE_TIMEOUT_MS = 24 * HOUR_MS;
const PAYMENT_TIMEOUT_MS = 12 * HOUR_MS;
const EARLY_START_MS = HOUR_MS;
const AUTO_COMPLETE_DELAY_MS = 2 * HOUR_MS;

type BookingState = Pick<Booking, 'status' | 'startAt' | 'endAt' | 'createdAt' | 'events'>;

export type TransitionName =
  | 'accept'
  | 'decline'
  | 'expireUnanswered'
  | 'pay'
  | 'expireUnpaid'
  | 'start'
  | 'end'
  | 'autoComplete'
  | 'cancel';

export type TransitionErrorCode = 'forbidden' | 'statusConflict' | 'tooEarly' | 'deadlinePassed';

interface Transition {
  from: readonly BookingStatus[];
  to: BookingStatus;
  actors: readonly Actor[];
  /** The server refuses the transition while the caregiver is suspended. */
  requiresActiveCaregiver?: true;
  /** The first instant at which the transition is allowed. */
  getOpeningTime?: (booking: BookingState) => Instant;
  /** The first instant at which it is no longer allowed. */
  getDeadline?: (booking: BookingState) => Instant;
}

export function getResponseDeadline(booking: BookingState): Instant {
  return Math.min(booking.createdAt + RESPONSE_TIMEOUT_MS, booking.startAt);
}

export function getPaymentDeadline(booking: BookingState): Instant {
  const acceptedAt = findEventTime(booking, 'accepted') ?? Infinity;
  return Math.min(acceptedAt + PAYMENT_TIMEOUT_MS, booking.startAt);
}

export function getEarliestStartTime(booking: Pick<Booking, 'startAt'>): Instant {
  return booking.startAt - EARLY_START_MS;
}

export function getAutoCompleteTime(booking: Pick<Booking, 'endAt'>): Instant {
  return booking.endAt + AUTO_COMPLETE_DELAY_MS;
}

/** The booking state machine. The server, the sweep and the buttons on screen all read it. */
export const TRANSITIONS: Record<TransitionName, Transition> = {
  accept: {
    from: ['requested'],
    to: 'accepted',
    actors: ['caregiver'],
    requiresActiveCaregiver: true,
    getDeadline: getResponseDeadline,
  },
  decline: {
    from: ['requested'],
    to: 'declined',
    actors: ['caregiver'],
    getDeadline: getResponseDeadline,
  },
  expireUnanswered: {
    from: ['requested'],
    to: 'expired',
    actors: ['system'],
    getOpeningTime: getResponseDeadline,
  },
  pay: {
    from: ['accepted'],
    to: 'paid',
    actors: ['owner'],
    requiresActiveCaregiver: true,
    getDeadline: getPaymentDeadline,
  },
  expireUnpaid: {
    from: ['accepted'],
    to: 'expired',
    actors: ['system'],
    getOpeningTime: getPaymentDeadline,
  },
  start: {
    from: ['paid'],
    to: 'active',
    actors: ['caregiver'],
    requiresActiveCaregiver: true,
    getOpeningTime: getEarliestStartTime,
    getDeadline: (booking) => booking.endAt,
  },
  end: { from: ['active'], to: 'completed', actors: ['caregiver'] },
  autoComplete: {
    from: ['active'],
    to: 'completed',
    actors: ['system'],
    getOpeningTime: getAutoCompleteTime,
  },
  cancel: {
    from: ['requested', 'accepted', 'paid'],
    to: 'cancelled',
    actors: ['owner', 'caregiver', 'operator', 'system'],
  },
};

const TIMEOUT_TRANSITIONS: readonly TransitionName[] = [
  'expireUnanswered',
  'expireUnpaid',
  'autoComplete',
];

export function findTransitionError(
  booking: BookingState,
  name: TransitionName,
  actor: Actor,
  now: Instant,
): TransitionErrorCode | null {
  const { from, actors, getOpeningTime, getDeadline } = TRANSITIONS[name];
  if (!actors.includes(actor)) return 'forbidden';
  if (!from.includes(booking.status)) return 'statusConflict';
  if (getOpeningTime && now < getOpeningTime(booking)) return 'tooEarly';
  if (getDeadline && now >= getDeadline(booking)) return 'deadlinePassed';
  return null;
}

export function canApplyTransition(
  booking: BookingState,
  name: TransitionName,
  actor: Actor,
  now: Instant,
): boolean {
  return findTransitionError(booking, name, actor, now) === null;
}

/** Returns true if the timeline shows that `actor` has already applied the transition. */
export function hasAppliedTransition(
  booking: BookingState,
  name: TransitionName,
  actor: Actor,
): boolean {
  return booking.events.some(
    (event) => event.status === TRANSITIONS[name].to && event.actor === actor,
  );
}

/** Returns the transition that happens by itself if nobody acts, and when. */
export function findTimeout(
  booking: BookingState,
): { name: TransitionName; dueAt: Instant } | null {
  for (const name of TIMEOUT_TRANSITIONS) {
    const { from, getOpeningTime } = TRANSITIONS[name];
    if (getOpeningTime && from.includes(booking.status)) {
      return { name, dueAt: getOpeningTime(booking) };
    }
  }
  return null;
}

/** Returns the status at `now`, counting a timeout that the sweep has not yet recorded. */
export function getEffectiveStatus(booking: BookingState, now: Instant): BookingStatus {
  const timeout = findTimeout(booking);
  return timeout && now >= timeout.dueAt ? TRANSITIONS[timeout.name].to : booking.status;
}

export function isBookingOpen(booking: BookingState, now: Instant): boolean {
  return OPEN_STATUSES.includes(getEffectiveStatus(booking, now));
}

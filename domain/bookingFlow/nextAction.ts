import { canReviewBooking, CLOSED_STATUSES, isNoShow, type Booking } from '../booking';
import type { Party } from '../party';
import { findScheduleError } from '../schedule';
import type { Instant } from '../time';
import { canApplyTransition, findTransitionError, getEffectiveStatus } from '../transitions';

export type NextAction =
  | 'respond'
  | 'pay'
  | 'openService'
  | 'followService'
  | 'reportNoShow'
  | 'review'
  | 'searchAgain'
  | 'bookAgain';

function findCaregiverAction(booking: Booking, now: Instant): NextAction | null {
  if (canApplyTransition(booking, 'accept', 'caregiver', now)) return 'respond';

  const startError = findTransitionError(booking, 'start', 'caregiver', now);
  const isStartPending = startError === null || startError === 'tooEarly';
  return isStartPending || getEffectiveStatus(booking, now) === 'active' ? 'openService' : null;
}

/** Returns true if the caregiver declined, cancelled or never answered. */
function isClosedByCaregiver(booking: Booking, now: Instant): boolean {
  const status = getEffectiveStatus(booking, now);
  if (status === 'expired') return !wasAccepted(booking);
  return status === 'declined' || booking.cancelledBy === 'caregiver';
}

function findOwnerAction(booking: Booking, now: Instant): NextAction | null {
  if (canApplyTransition(booking, 'pay', 'owner', now)) return 'pay';
  if (isNoShow(booking, now)) return 'reportNoShow';

  const status = getEffectiveStatus(booking, now);
  if (status === 'active') return 'followService';
  if (isClosedByCaregiver(booking, now) && !findScheduleError(booking, now)) return 'searchAgain';
  return CLOSED_STATUSES.includes(status) ? 'bookAgain' : null;
}

export function wasAccepted(booking: Booking): boolean {
  return booking.events.some((event) => event.status === 'accepted');
}

/** Returns the main action of `party`, or null while they have nothing to do. */
export function findNextAction(booking: Booking, party: Party, now: Instant): NextAction | null {
  if (canReviewBooking(booking, party, now)) return 'review';
  return party === 'owner' ? findOwnerAction(booking, now) : findCaregiverAction(booking, now);
}

export function canCancelBooking(booking: Booking, party: Party, now: Instant): boolean {
  const status = getEffectiveStatus(booking, now);
  return canApplyTransition({ ...booking, status }, 'cancel', party, now);
}

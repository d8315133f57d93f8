import {
  HOLDING_STATUSES,
  isEarlyEnd,
  NO_SHOW_DELAY_MS,
  type Actor,
  type Booking,
  type BookingEvent,
} from '../../../domain/booking';
import type { Caregiver } from '../../../domain/caregiver';
import { AppError, type ErrorCode } from '../../../domain/errors';
import type { Instant } from '../../../domain/time';
import {
  findTimeout,
  findTransitionError,
  getEffectiveStatus,
  TRANSITIONS,
  type TransitionName,
} from '../../../domain/transitions';
import { syncThreadWithBooking } from '../chat/bookingSync';
import { syncTrailWithBooking } from '../tracking/bookingSync';
import { syncCareCard } from './careCards';
import { openBookingIncident } from './incidents';
import { notifyOfEvent } from './notifications';
import { isCaregiverSuspended, saveBooking } from './store';
import { loadCaregiver, saveCaregiver, type UnitOfWork } from './unitOfWork';

interface TransitionRequest {
  name: TransitionName;
  actor: Actor;
  reason?: string;
  /** Defaults to now. Earlier for a timeout, or for a call that waited for a connection. */
  occurredAt?: Instant;
}

/** Returns why the transition is not allowed, or null if it is. */
export async function findRefusal(
  unit: UnitOfWork,
  booking: Booking,
  { name, actor, occurredAt = unit.now }: TransitionRequest,
): Promise<ErrorCode | null> {
  const { to, requiresActiveCaregiver } = TRANSITIONS[name];
  if (to !== 'expired' && getEffectiveStatus(booking, occurredAt) === 'expired') {
    return 'deadlinePassed';
  }
  const error = findTransitionError(booking, name, actor, occurredAt);
  if (error) return error;

  const isBlocked = requiresActiveCaregiver && (await isCaregiverSuspended(unit, booking));
  return isBlocked ? 'caregiverSuspended' : null;
}

export async function assertTransition(
  unit: UnitOfWork,
  booking: Booking,
  request: TransitionRequest,
): Promise<void> {
  const refusal = await findRefusal(unit, booking, request);
  if (refusal) throw new AppError(refusal);
}

function getDueTime(booking: Booking): Instant | null {
  if (booking.status === 'paid') return booking.startAt + NO_SHOW_DELAY_MS;
  return findTimeout(booking)?.dueAt ?? null;
}

/** Takes or frees the caregiver's capacity, and counts a completed booking. */
async function syncCaregiver(unit: UnitOfWork, booking: Booking): Promise<void> {
  const caregiver = await loadCaregiver(unit, booking.caregiverId);
  if (!caregiver) return;

  const { profile, availability } = caregiver;
  const { [booking.id]: currentHold, ...otherHolds } = availability.holds;
  const needsHold = HOLDING_STATUSES.includes(booking.status);
  if (needsHold === Boolean(currentHold)) return;

  const { service, startAt, endAt, dogIds } = booking;
  const hold = { service, startAt, endAt, dogCount: dogIds.length };
  const holds = needsHold ? { ...otherHolds, [booking.id]: hold } : otherHolds;
  const changes: Partial<Caregiver> = { availability: { ...availability, holds } };
  if (booking.status === 'completed') {
    changes.profile = { ...profile, completedBookingCount: profile.completedBookingCount + 1 };
  }
  saveCaregiver(unit, caregiver, changes);
}

/** Adds `event` to the timeline, with every effect of the status that the booking enters. */
export async function recordEvent(
  unit: UnitOfWork,
  previous: Booking,
  event: BookingEvent,
): Promise<Booking> {
  const { status, actor, occurredAt } = event;
  const next: Booking = {
    ...previous,
    status,
    events: [...previous.events, event],
    cancelledBy: status === 'cancelled' ? actor : null,
    completedAt: status === 'completed' ? occurredAt : null,
  };
  const booking = saveBooking(unit, { ...next, dueAt: getDueTime(next) });

  await syncCaregiver(unit, booking);
  await syncCareCard(unit, booking, occurredAt);
  unit.deferWrite(() => syncThreadWithBooking(unit.context, unit.transaction, booking));
  unit.deferWrite(() => syncTrailWithBooking(unit.context, unit.transaction, booking));
  if (isEarlyEnd(booking)) openBookingIncident(unit, booking, { kind: 'earlyEnd' });
  notifyOfEvent(unit, booking, event);
  return booking;
}

/** The only way in which a booking changes status. Returns the changed booking. */
export async function applyTransition(
  unit: UnitOfWork,
  booking: Booking,
  request: TransitionRequest,
): Promise<Booking> {
  await assertTransition(unit, booking, request);
  return recordEvent(unit, booking, {
    status: TRANSITIONS[request.name].to,
    actor: request.actor,
    occurredAt: request.occurredAt ?? unit.now,
    reason: request.reason || null,
  });
}

import {
  isEarlyEnd,
  NO_SHOW_DELAY_MS,
  type Actor,
  type Booking,
  type BookingEvent,
} from '../../../domain/booking';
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
import { syncHold } from './holds';
import { openBookingIncident } from './incidents';
import { notifyOfEvent } from './notifications';
import { syncOpenBookingIndex } from './openBookingIndex';
import { isCaregiverSuspended, saveBooking } from './store';
import type { UnitOfWork } from './unitOfWork';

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

  await Promise.all([
    syncHold(unit, previous, booking),
    syncOpenBookingIndex(unit, booking),
    syncCareCard(unit, booking, occurredAt),
  ]);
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

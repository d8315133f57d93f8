import type { Booking } from '../../../domain/booking';
import type { Instant } from '../../../domain/time';
import { findTimeout } from '../../../domain/transitions';
import type { ServerContext } from '../core/context';
import { getCollection, sweepQuery } from '../core/firestore';
import { applyTransition } from './applyTransition';
import { openBookingIncident } from './incidents';
import { notifyOfMissedStart } from './notifications';
import { saveBooking } from './store';
import { loadRequiredDocument, runUnitOfWork, type UnitOfWork } from './unitOfWork';

export function isDue({ dueAt }: Booking, now: Instant): boolean {
  return dueAt !== null && dueAt <= now;
}

/** Applies a deadline that has passed: a timeout, or a paid booking that was not started. */
export async function applyDeadline(unit: UnitOfWork, booking: Booking): Promise<Booking> {
  if (!isDue(booking, unit.now)) return booking;

  const timeout = findTimeout(booking);
  if (timeout) {
    const { name, dueAt } = timeout;
    return applyTransition(unit, booking, { name, actor: 'system', occurredAt: dueAt });
  }
  openBookingIncident(unit, booking, { kind: 'notStarted' });
  notifyOfMissedStart(unit, booking);
  return saveBooking(unit, { ...booking, dueAt: null });
}

export async function commitDeadline(context: ServerContext, booking: Booking): Promise<void> {
  await runUnitOfWork(context, async (unit) =>
    applyDeadline(unit, await loadRequiredDocument(unit, 'bookings', booking.id)),
  );
}

export function commitDueDeadlines(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const dueBookings = getCollection(db, 'bookings').where('dueAt', '<=', clock.now());
  return sweepQuery(dueBookings, (booking) => commitDeadline(context, booking));
}

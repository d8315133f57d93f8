import { findEventTime, type Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { DAY_MS, type Instant } from '../../../domain/time';
import {
  getEarliestStartTime,
  getEffectiveStatus,
  hasAppliedTransition,
} from '../../../domain/transitions';
import type { Handler } from '../core/handlers';
import { applyTransition, assertTransition } from './applyTransition';
import { runPartyCommand } from './commands';
import { applyDeadline, isDue } from './deadlines';
import { matchCaregiver } from './quote';
import { loadBooking, requireParty } from './store';
import { loadCaregiver, loadRequiredDocument, runUnitOfWork, type UnitOfWork } from './unitOfWork';

// Bounded, because the owner's time to review or report runs from the recorded end.
const MAX_END_BACKDATING_MS = DAY_MS;

export const acceptBooking: Handler<'bookings.accept'> = (context, { bookingId }, caller) =>
  runPartyCommand(context, bookingId, caller, async (unit, booking, actor) => {
    if (hasAppliedTransition(booking, 'accept', actor)) return;
    await assertTransition(unit, booking, { name: 'accept', actor });
    // Capacity, calendar and home may have changed since the request. The price stays frozen.
    matchCaregiver(await loadCaregiver(unit, booking.caregiverId), booking);
    await applyTransition(unit, booking, { name: 'accept', actor });
  });

export const declineBooking: Handler<'bookings.decline'> = (context, input, caller) =>
  runPartyCommand(context, input.bookingId, caller, async (unit, booking, actor) => {
    if (hasAppliedTransition(booking, 'decline', actor)) return;
    await applyTransition(unit, booking, { name: 'decline', actor, reason: input.reason });
  });

/** Two active walks would share their points, and show each owner the other's door. */
async function assertNoActiveWalk(unit: UnitOfWork, caregiverId: string): Promise<void> {
  const caregiver = await loadCaregiver(unit, caregiverId);
  for (const [bookingId, hold] of Object.entries(caregiver?.availability.holds ?? {})) {
    if (hold.service !== 'walk' || unit.now < getEarliestStartTime(hold)) continue;
    const walk = await loadRequiredDocument(unit, 'bookings', bookingId);
    if (getEffectiveStatus(walk, unit.now) === 'active') throw new AppError('walkInProgress');
  }
}

export const startBooking: Handler<'bookings.start'> = (context, { bookingId }, caller) =>
  runPartyCommand(context, bookingId, caller, async (unit, booking, actor) => {
    if (hasAppliedTransition(booking, 'start', actor)) return;
    await assertTransition(unit, booking, { name: 'start', actor });
    if (booking.service === 'walk') await assertNoActiveWalk(unit, booking.caregiverId);
    await applyTransition(unit, booking, { name: 'start', actor });
  });

function clampEndTime(booking: Booking, endedAt: Instant, now: Instant): Instant {
  const startedAt = findEventTime(booking, 'active') ?? now;
  return Math.min(now, Math.max(endedAt, startedAt, now - MAX_END_BACKDATING_MS));
}

/** Checks the deadline against `endedAt`: an End tapped in time stands, however late it arrives. */
export const endBooking: Handler<'bookings.end'> = (context, input, caller) =>
  runUnitOfWork(context, async (unit) => {
    const booking = await loadBooking(unit, input.bookingId);
    const party = requireParty(booking, caller.id);
    if (party !== 'caregiver') throw new AppError('forbidden');
    if (booking.status === 'completed') return;

    const occurredAt = clampEndTime(booking, input.endedAt ?? unit.now, unit.now);
    if (booking.status === 'active' && isDue(booking, occurredAt)) {
      await applyDeadline(unit, booking);
    } else {
      await applyTransition(unit, booking, { name: 'end', actor: party, occurredAt });
    }
  });

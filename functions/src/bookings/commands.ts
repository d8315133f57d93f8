import type { Booking } from '../../../domain/booking';
import type { Party } from '../../../domain/party';
import type { User } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { applyDeadline, isDue } from './deadlines';
import { loadBooking, requireParty } from './store';
import { runUnitOfWork, type UnitOfWork } from './unitOfWork';

/**
 * Runs `command` on the booking's current state. A deadline that has passed is first committed in
 * a transaction of its own, so that the command's refusal does not roll it back.
 */
export async function runBookingCommand<Result>(
  context: ServerContext,
  { id }: Pick<Booking, 'id'>,
  command: (unit: UnitOfWork, booking: Booking) => Promise<Result>,
): Promise<Result> {
  const outcome = await runUnitOfWork(context, async (unit) => {
    const booking = await loadBooking(unit, id);
    if (!isDue(booking, unit.now)) return { result: await command(unit, booking) };

    await applyDeadline(unit, booking);
    return 'deadlineApplied';
  });
  return outcome === 'deadlineApplied'
    ? runBookingCommand(context, { id }, command)
    : outcome.result;
}

/** Runs a command for `caller`, who must be the booking's owner or caregiver. */
export function runPartyCommand<Result>(
  context: ServerContext,
  bookingId: string,
  caller: User,
  command: (unit: UnitOfWork, booking: Booking, party: Party) => Promise<Result>,
): Promise<Result> {
  return runBookingCommand(context, { id: bookingId }, (unit, booking) =>
    command(unit, booking, requireParty(booking, caller.id)),
  );
}

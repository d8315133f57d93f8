import type { Booking } from '../../../domain/booking';
import type { Party } from '../../../domain/party';
import type { User } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { commitDeadline } from './deadlines';
import { readOwnBooking } from './store';
import { loadRequiredDocument, runUnitOfWork, type UnitOfWork } from './unitOfWork';

/** Commits any deadline that has passed, then runs `command` on the booking's current state. */
export async function runBookingCommand<Result>(
  context: ServerContext,
  booking: Booking,
  command: (unit: UnitOfWork, booking: Booking) => Promise<Result>,
): Promise<Result> {
  await commitDeadline(context, booking);
  return runUnitOfWork(context, async (unit) =>
    command(unit, await loadRequiredDocument(unit, 'bookings', booking.id)),
  );
}

/** Runs a command for `caller`, who must be the booking's owner or caregiver. */
export async function runPartyCommand<Result>(
  context: ServerContext,
  bookingId: string,
  caller: User,
  command: (unit: UnitOfWork, booking: Booking, party: Party) => Promise<Result>,
): Promise<Result> {
  const { booking, party } = await readOwnBooking(context, bookingId, caller.id);
  return runBookingCommand(context, booking, (unit, current) => command(unit, current, party));
}

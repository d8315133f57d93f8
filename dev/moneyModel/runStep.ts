import { randomUUID } from 'node:crypto';

import type { Booking, BookingStatus } from '../../domain/booking';
import type { ActionInput, ActionName } from '../../domain/contract';
import { AppError } from '../../domain/errors';
import { calculatePercentage } from '../../domain/money';
import type { Instant } from '../../domain/time';
import type { Role } from '../../domain/user';
import { bookingSweeps } from '../../functions/src/bookings/sweeps';
import { getCollection, readDocument, readQuery } from '../../functions/src/core/firestore';
import { dispatchAction } from '../../functions/src/dispatch';
import type { ChargeRequest } from '../../functions/src/ports/paymentGateway';
import { buildSchedule } from '../factories/bookings';
import { createLedgerGateway } from '../server/ledgerGateway';
import { createCrashingContext, createFaultyGateway, SimulatedCrash } from './faults';
import type { Fixture, ModelServer } from './fixture';
import type { Command, Step } from './steps';

export interface SequenceState extends Fixture {
  server: ModelServer;
  delayedCharges: ChargeRequest[];
  crashCount: number;
}

const NEXT_COMMANDS: Partial<Record<BookingStatus, Command>> = {
  requested: 'accept',
  accepted: 'pay',
  paid: 'start',
  active: 'end',
};

function createStepContext({ server, delayedCharges }: SequenceState, step: Step) {
  const gateway = createLedgerGateway(server.ledger);
  const faultyGateway = createFaultyGateway(gateway, step.gatewayFault, delayedCharges);
  return createCrashingContext(server.context, faultyGateway, step.operationLimit);
}

/** Refusals and simulated crashes are expected. Any other error fails the run. */
function absorbExpectedError(state: SequenceState, error: unknown): void {
  if (error instanceof SimulatedCrash) state.crashCount += 1;
  else if (!(error instanceof AppError)) throw error;
}

/** Delayed charges arrive before time moves on, as the PaymentGateway contract demands. */
export async function moveClock({ server, delayedCharges }: SequenceState, instant: Instant) {
  const gateway = createLedgerGateway(server.ledger);
  for (const request of delayedCharges.splice(0)) await gateway.charge(request).catch(() => null);
  server.clock.setTime(Math.max(instant, server.clock.now()));
}

async function requestBooking({ server, userIds, dogIds }: SequenceState, step: Step) {
  const request = {
    ...buildSchedule(step.service, server.clock.now() + step.leadTimeMs, 3),
    caregiverId: userIds.caregiver,
    dogIds: dogIds.slice(0, step.dogCount),
  };
  const { totalCents } = await server.callAction(userIds.owner, 'bookings.getQuote', request);
  const bookingId = randomUUID();
  const input = { ...request, bookingId, expectedTotalCents: totalCents };
  await server.callAction(userIds.owner, 'bookings.request', input);
  if (step.isAcceptedAtOnce) {
    await server.callAction(userIds.caregiver, 'bookings.accept', { bookingId });
  }
}

async function runCommand(state: SequenceState, step: Step, booking: Booking): Promise<void> {
  const { server, userIds } = state;
  const bookingId = booking.id;
  const reason = 'Prueba del modelo';

  async function callAs<Name extends ActionName>(
    role: Role,
    action: Name,
    input: ActionInput<Name>,
  ) {
    await dispatchAction(createStepContext(state, step), { action, input }, userIds[role]).catch(
      (error) => absorbExpectedError(state, error),
    );
    if (step.isRepeated) await server.callAction(userIds[role], action, input);
  }

  switch (step.command) {
    case 'advance': {
      const command = NEXT_COMMANDS[booking.status] ?? 'request';
      return runCommand(state, { ...step, command }, booking);
    }
    case 'request':
      return requestBooking(state, step);
    case 'accept':
      return callAs('caregiver', 'bookings.accept', { bookingId });
    case 'decline':
      return callAs('caregiver', 'bookings.decline', { bookingId, reason });
    case 'pay':
      return callAs('owner', 'bookings.pay', { bookingId, walletToken: step.walletToken });
    case 'start':
      if (booking.status === 'paid') await moveClock(state, booking.startAt);
      return callAs('caregiver', 'bookings.start', { bookingId });
    case 'end':
      return callAs('caregiver', 'bookings.end', { bookingId, endedAt: null });
    case 'cancel': {
      const userId = userIds[step.party];
      const quote = await server.callAction(userId, 'bookings.getRefundQuote', { bookingId });
      const expectedRefundCents = quote.refundCents;
      return callAs(step.party, 'bookings.cancel', { bookingId, expectedRefundCents, reason });
    }
    case 'operatorCancel':
      return callAs('operator', 'admin.cancelBooking', { bookingId, reason, refundCents: null });
    case 'refund': {
      const amountCents = calculatePercentage(booking.totalCents, step.refundPercent);
      const input = { bookingId, refundId: randomUUID(), amountCents, reason };
      return callAs('operator', 'admin.refundBooking', input);
    }
    case 'toggleSuspension': {
      const profile = await readDocument(server.context.db, 'caregiverProfiles', userIds.caregiver);
      const action = profile?.suspended ? 'admin.reinstateCaregiver' : 'admin.suspendCaregiver';
      return callAs('operator', action, { caregiverId: userIds.caregiver, reason });
    }
    case 'jumpClock':
      return moveClock(state, server.clock.now() + step.jumpMs);
    case 'sweep': {
      const context = createStepContext(state, step);
      for (const runSweep of Object.values(bookingSweeps)) await runSweep(context);
    }
  }
}

/** A refund goes to a charged booking if there is one, since any other only refuses it. */
async function selectBooking({ server }: SequenceState, step: Step): Promise<Booking | undefined> {
  const query = getCollection(server.context.db, 'bookings').orderBy('createdAt', 'desc');
  const bookings = await readQuery(query);
  const candidates = bookings.filter(({ paymentId }) => step.command !== 'refund' || paymentId);
  return candidates[step.bookingOffset] ?? candidates[0] ?? bookings[0];
}

export async function runStep(state: SequenceState, step: Step): Promise<void> {
  const booking = await selectBooking(state, step);
  try {
    if (booking) await runCommand(state, step, booking);
    else await requestBooking(state, step);
  } catch (error) {
    absorbExpectedError(state, error);
  }
}

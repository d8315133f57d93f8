import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import type { Party } from '../../../domain/party';
import { calculateRefund, type RefundQuote } from '../../../domain/refunds';
import { hasAppliedTransition } from '../../../domain/transitions';
import type { Handler } from '../core/handlers';
import { refundCancellation } from '../payments/refunds';
import { applyTransition, assertTransition } from './applyTransition';
import { runPartyCommand } from './commands';
import { isCaregiverSuspended } from './store';
import type { UnitOfWork } from './unitOfWork';

async function quoteRefund(unit: UnitOfWork, booking: Booking, actor: Party): Promise<RefundQuote> {
  await assertTransition(unit, booking, { name: 'cancel', actor });
  return calculateRefund(booking, {
    actor,
    cancelledAt: unit.now,
    isCaregiverSuspended: await isCaregiverSuspended(unit, booking),
  });
}

export const getRefundQuote: Handler<'bookings.getRefundQuote'> = (context, input, caller) =>
  runPartyCommand(context, input.bookingId, caller, quoteRefund);

export const cancelBooking: Handler<'bookings.cancel'> = (context, input, caller) =>
  runPartyCommand(context, input.bookingId, caller, async (unit, booking, actor) => {
    if (hasAppliedTransition(booking, 'cancel', actor)) return;

    const { percent, refundCents } = await quoteRefund(unit, booking, actor);
    if (refundCents !== input.expectedRefundCents) {
      throw new AppError('refundChanged', { percent, refundCents });
    }
    const { reason } = input;
    const cancelled = await applyTransition(unit, booking, { name: 'cancel', actor, reason });
    await refundCancellation(unit, cancelled, refundCents);
  });

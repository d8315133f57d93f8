import type { adminBookingActions } from '../../../domain/contract/adminBookings';
import { AppError } from '../../../domain/errors';
import { getRefundableCents } from '../../../domain/refunds';
import { hasAppliedTransition } from '../../../domain/transitions';
import { applyTransition } from '../bookings/applyTransition';
import { runBookingCommand } from '../bookings/commands';
import { closeIncident } from '../bookings/incidents';
import { readBooking } from '../bookings/store';
import { loadDocument, runUnitOfWork, type UnitOfWork } from '../bookings/unitOfWork';
import type { Handler, Handlers } from '../core/handlers';
import {
  buildRefundId,
  grantRefund,
  loadCapturedPayment,
  refundCancellation,
} from '../payments/refunds';
import { writeAuditEntry, type AuditedChange } from './auditLog';

function auditChange(unit: UnitOfWork, change: AuditedChange): void {
  unit.deferWrite(() => writeAuditEntry(unit.context, unit.transaction, change));
}

const cancelAsOperator: Handler<'admin.cancelBooking'> = async (context, input, operator) =>
  runBookingCommand(context, await readBooking(context, input.bookingId), async (unit, booking) => {
    const { reason } = input;
    const isRepeat =
      hasAppliedTransition(booking, 'cancel', 'operator') &&
      booking.events.at(-1)?.reason === reason;
    if (isRepeat) return;

    const amountCents = input.refundCents ?? getRefundableCents(booking);
    const transition = { name: 'cancel', actor: 'operator', reason } as const;
    await refundCancellation(unit, await applyTransition(unit, booking, transition), amountCents);
    const subjectId = booking.id;
    auditChange(unit, { action: 'cancelBooking', operator, subjectId, reason, amountCents });
  });

const refundAsOperator: Handler<'admin.refundBooking'> = async (context, input, operator) =>
  runBookingCommand(context, await readBooking(context, input.bookingId), async (unit, booking) => {
    const { refundId, amountCents, reason } = input;
    const payment = await loadCapturedPayment(unit, booking);
    const existing = payment.refunds.find(({ id }) => id === buildRefundId(payment, refundId));
    if (existing?.amountCents === amountCents) return;
    if (existing) throw new AppError('refundAlreadyGranted');

    grantRefund(unit, booking, payment, { key: refundId, cause: 'operator', amountCents });
    const subjectId = booking.id;
    auditChange(unit, { action: 'refundBooking', operator, subjectId, reason, amountCents });
  });

const resolveIncident: Handler<'admin.closeIncident'> = (context, input, operator) =>
  runUnitOfWork(context, async (unit) => {
    const { incidentId, resolution } = input;
    const incident = await loadDocument(unit, 'incidents', incidentId);
    if (!incident) throw new AppError('notFound');
    if (incident.resolution === resolution) return;
    if (incident.status === 'closed') throw new AppError('incidentAlreadyClosed');
    if (incident.kind === 'refundOwed') throw new AppError('refundStillOwed');

    closeIncident(unit, incident, resolution);
    auditChange(unit, {
      action: 'closeIncident',
      operator,
      subjectId: incidentId,
      reason: resolution,
    });
  });

export const adminBookingHandlers: Handlers<typeof adminBookingActions> = {
  'admin.cancelBooking': cancelAsOperator,
  'admin.refundBooking': refundAsOperator,
  'admin.closeIncident': resolveIncident,
};

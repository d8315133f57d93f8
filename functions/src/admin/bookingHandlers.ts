import { BOOKING_STATUSES, type Booking } from '../../../domain/booking';
import type { ParsedInput } from '../../../domain/contract';
import {
  BOOKING_COUNT_LIMIT,
  type adminBookingActions,
} from '../../../domain/contract/adminBookings';
import { AppError } from '../../../domain/errors';
import { findParty, type PartyIds } from '../../../domain/party';
import { getRefundableCents } from '../../../domain/refunds';
import { hasAppliedTransition } from '../../../domain/transitions';
import type { User } from '../../../domain/user';
import { applyTransition } from '../bookings/applyTransition';
import { runBookingCommand } from '../bookings/commands';
import { closeIncident } from '../bookings/incidents';
import { loadDocument, runUnitOfWork, type UnitOfWork } from '../bookings/unitOfWork';
import { getCollection, readQuery } from '../core/firestore';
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

/** Operators are users too, and must not refund themselves or close a report about themselves. */
function assertNotParty(operator: User, partyIds: PartyIds): void {
  if (findParty(partyIds, operator.id)) throw new AppError('selfDecision');
}

const countBookings: Handler<'admin.countBookings'> = async ({ db }) => {
  const entries = BOOKING_STATUSES.map(async (status) => {
    const query = getCollection(db, 'bookings').where('status', '==', status);
    const snapshot = await query.limit(BOOKING_COUNT_LIMIT).count().get();
    return [status, snapshot.data().count];
  });
  return Object.fromEntries(await Promise.all(entries));
};

/** A second cancellation succeeds only if the first one refunded what it asks for. */
async function isRepeatedCancellation(
  unit: UnitOfWork,
  booking: Booking,
  { refundCents }: ParsedInput<'admin.cancelBooking'>,
): Promise<boolean> {
  if (!hasAppliedTransition(booking, 'cancel', 'operator')) return false;
  if (refundCents === null) return getRefundableCents(booking) === 0;

  const payment = booking.paymentId ? await loadCapturedPayment(unit, booking) : null;
  const refund = payment?.refunds.find(({ cause }) => cause === 'cancellation');
  return (refund?.amountCents ?? 0) === refundCents;
}

const cancelAsOperator: Handler<'admin.cancelBooking'> = async (context, input, operator) =>
  runBookingCommand(context, { id: input.bookingId }, async (unit, booking) => {
    assertNotParty(operator, booking);
    if (await isRepeatedCancellation(unit, booking, input)) return;

    const { reason } = input;
    const amountCents = input.refundCents ?? getRefundableCents(booking);
    const transition = { name: 'cancel', actor: 'operator', reason } as const;
    await refundCancellation(unit, await applyTransition(unit, booking, transition), amountCents);
    const subjectId = booking.id;
    auditChange(unit, { action: 'cancelBooking', operator, subjectId, reason, amountCents });
  });

const refundAsOperator: Handler<'admin.refundBooking'> = async (context, input, operator) =>
  runBookingCommand(context, { id: input.bookingId }, async (unit, booking) => {
    assertNotParty(operator, booking);
    const { refundId, amountCents, reason } = input;
    const payment = await loadCapturedPayment(unit, booking);
    const existing = payment.refunds.find(({ id }) => id === buildRefundId(payment, refundId));
    if (existing?.amountCents === amountCents) return;
    if (existing) throw new AppError('refundAlreadyGranted');

    grantRefund(unit, booking, payment, { key: refundId, cause: 'operator', amountCents });
    const subjectId = booking.id;
    auditChange(unit, { action: 'refundBooking', operator, subjectId, reason, amountCents });
  });

async function loadResolution(unit: UnitOfWork, incidentId: string): Promise<string | null> {
  const query = getCollection(unit.context.db, 'auditLog').where('subjectId', '==', incidentId);
  const [entry] = await readQuery(query.limit(1), unit.transaction);
  return entry?.reason ?? null;
}

const resolveIncident: Handler<'admin.closeIncident'> = (context, input, operator) =>
  runUnitOfWork(context, async (unit) => {
    const { incidentId, resolution } = input;
    const incident = await loadDocument(unit, 'incidents', incidentId);
    if (!incident) throw new AppError('notFound');
    assertNotParty(operator, incident);
    if (incident.status === 'closed') {
      if ((await loadResolution(unit, incidentId)) === resolution) return;
      throw new AppError('incidentAlreadyClosed');
    }
    if (incident.kind === 'refundOwed') throw new AppError('refundStillOwed');

    closeIncident(unit, incident);
    auditChange(unit, {
      action: 'closeIncident',
      operator,
      subjectId: incidentId,
      reason: resolution,
    });
  });

export const adminBookingHandlers: Handlers<typeof adminBookingActions> = {
  'admin.countBookings': countBookings,
  'admin.cancelBooking': cancelAsOperator,
  'admin.refundBooking': refundAsOperator,
  'admin.closeIncident': resolveIncident,
};

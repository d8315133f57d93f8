import { canReportProblem } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { MAX_REPORTS_PER_BOOKING } from '../../../domain/incident';
import { getCollection, readQuery } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { runPartyCommand } from './commands';
import { openBookingIncident } from './incidents';

export const reportProblem: Handler<'bookings.reportProblem'> = (
  context,
  { bookingId, kind, description },
  caller,
) =>
  runPartyCommand(context, bookingId, caller, async (unit, booking, party) => {
    if (party !== 'owner') throw new AppError('forbidden');
    if (!canReportProblem(booking, unit.now)) {
      throw new AppError(
        booking.status === 'completed' ? 'feedbackWindowClosed' : 'statusConflict',
      );
    }

    const query = getCollection(context.db, 'incidents')
      .where('bookingId', '==', bookingId)
      .where('reporterId', '==', caller.id)
      .limit(MAX_REPORTS_PER_BOOKING);
    const reports = await readQuery(query, unit.transaction);
    const isRepeat = reports.some(
      (report) =>
        report.status === 'open' && report.kind === kind && report.description === description,
    );
    if (isRepeat) return;
    if (reports.length >= MAX_REPORTS_PER_BOOKING) throw new AppError('tooManyReports');

    const id = `report_${bookingId}_${reports.length}`;
    openBookingIncident(unit, booking, { id, kind, description, reporterId: caller.id });
  });

import type { Booking } from '../../../domain/booking';
import type { Incident } from '../../../domain/incident';
import { openIncident } from '../admin/incidents';
import { saveDocument, type UnitOfWork } from './unitOfWork';

type IncidentDetails = Pick<Incident, 'kind'> &
  Partial<Pick<Incident, 'id' | 'reporterId' | 'description'>>;

/** Puts `booking` on the operator's list: by default once per kind, on behalf of the server. */
export function openBookingIncident(
  unit: UnitOfWork,
  booking: Booking,
  details: IncidentDetails,
): void {
  unit.deferWrite(() =>
    openIncident(unit.context, unit.transaction, {
      id: `${details.kind}_${booking.id}`,
      ownerId: booking.ownerId,
      caregiverId: booking.caregiverId,
      bookingId: booking.id,
      reporterId: null,
      description: '',
      ...details,
    }),
  );
}

export function closeIncident(unit: UnitOfWork, incident: Incident): void {
  saveDocument(unit, 'incidents', incident.id, {
    ...incident,
    status: 'closed',
    closedAt: unit.now,
  });
}

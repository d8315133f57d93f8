import type { Transaction } from 'firebase-admin/firestore';

import type { Incident } from '../../../domain/incident';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

type NewIncident = Pick<
  Incident,
  'id' | 'kind' | 'ownerId' | 'caregiverId' | 'bookingId' | 'reporterId' | 'description'
>;

/** Puts an entry on the operator's list. A derived `id` keeps a repeated call from adding two. */
export function openIncident(
  { db, clock }: ServerContext,
  transaction: Transaction,
  incident: NewIncident,
): void {
  transaction.set(getDocumentRef(db, 'incidents', incident.id), {
    ...incident,
    status: 'open',
    participantIds: [incident.ownerId, incident.caregiverId],
    createdAt: clock.now(),
    closedAt: null,
  });
}

import type { DocumentData, Firestore, Query, UpdateData } from 'firebase-admin/firestore';

import { getResidentId, type Booking, type CareArea } from '../../../domain/booking';
import { EMPTY_RATING } from '../../../domain/review';
import { DELETED_IDENTITY } from '../../../domain/user';
import { getCollection, readPages } from '../core/firestore';

const ANONYMOUS_DOG_NAME = 'Perro';
const MAX_IN_FILTER_VALUES = 30;

async function updateQueryResults<Data extends DocumentData>(
  query: Query<Data, Data>,
  changes: UpdateData<Data>,
): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    for (const document of page) batch.update(document.ref, changes);
    await batch.commit();
  }
}

async function eraseAuditReasons(db: Firestore, subjectIds: string[]): Promise<void> {
  const updates: Promise<void>[] = [];
  for (let startIndex = 0; startIndex < subjectIds.length; startIndex += MAX_IN_FILTER_VALUES) {
    const chunk = subjectIds.slice(startIndex, startIndex + MAX_IN_FILTER_VALUES);
    const entries = getCollection(db, 'auditLog').where('subjectId', 'in', chunk);
    updates.push(updateQueryResults(entries, { reason: null }));
  }
  await Promise.all(updates);
}

/** Keeps the borough, and rounds the pin to a tenth of a degree (about 10 km). */
function anonymizeArea({ borough, pin }: CareArea): CareArea {
  const roundedPin = { lat: Number(pin.lat.toFixed(1)), lng: Number(pin.lng.toFixed(1)) };
  return { borough, neighborhood: null, pin: roundedPin };
}

function buildBookingChanges(booking: Booking, userId: string): Partial<Booking> {
  const changes = {
    events: booking.events.map((event) => ({ ...event, reason: null })),
    ...(getResidentId(booking) === userId && { area: anonymizeArea(booking.area) }),
  };
  if (userId === booking.caregiverId) return { ...changes, caregiver: DELETED_IDENTITY };

  const dogs = booking.dogs.map((dog) => ({ ...dog, name: ANONYMOUS_DOG_NAME, photoUrl: null }));
  return { ...changes, dogs, owner: DELETED_IDENTITY, ownerRating: EMPTY_RATING };
}

async function anonymizeBookings(db: Firestore, userId: string): Promise<void> {
  const bookings = getCollection(db, 'bookings').where('participantIds', 'array-contains', userId);
  for await (const page of readPages(bookings)) {
    const batch = db.batch();
    for (const booking of page) {
      batch.update(booking.ref, buildBookingChanges(booking.data(), userId));
    }
    const bookingIds = page.map(({ id }) => id);
    await Promise.all([batch.commit(), eraseAuditReasons(db, bookingIds)]);
  }
}

async function anonymizeIncidents(db: Firestore, userId: string): Promise<void> {
  const query = getCollection(db, 'incidents').where('participantIds', 'array-contains', userId);
  for await (const page of readPages(query.where('status', '==', 'closed'))) {
    const batch = db.batch();
    for (const incident of page) batch.update(incident.ref, { description: '' });
    const incidentIds = page.map(({ id }) => id);
    await Promise.all([batch.commit(), eraseAuditReasons(db, incidentIds)]);
  }
}

/**
 * Removes `userId`'s identity from the records that outlive the account. Free text by either party
 * or an operator is removed too, because it can name the person or the dog. Repeating it is safe.
 */
export async function anonymizeSharedRecords(db: Firestore, userId: string): Promise<void> {
  const { displayName } = DELETED_IDENTITY;
  const reviews = getCollection(db, 'reviews');
  await Promise.all([
    anonymizeBookings(db, userId),
    anonymizeIncidents(db, userId),
    eraseAuditReasons(db, [userId]),
    updateQueryResults(reviews.where('authorId', '==', userId), {
      authorName: displayName,
      comment: null,
    }),
    updateQueryResults(reviews.where('targetId', '==', userId), { comment: null }),
    updateQueryResults(getCollection(db, 'auditLog').where('operator.id', '==', userId), {
      operator: { id: userId, displayName },
    }),
  ]);
}

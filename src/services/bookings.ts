import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { CLOSED_STATUSES, OPEN_STATUSES, type Booking } from '../../domain/booking';
import { MAX_REPORTS_PER_BOOKING } from '../../domain/incident';
import type { Party } from '../../domain/party';
import { buildReviewId } from '../../domain/review';
import { getCollection, runFirestoreRequest } from './firestore';
import { createDocumentSource, createQuerySource } from './listeners';

const MAX_CHARGES_PER_BOOKING = 10;

const LIST_DEFINITIONS = {
  open: { statuses: OPEN_STATUSES, orderField: 'startAt', direction: 'asc', pageSize: 100 },
  past: { statuses: CLOSED_STATUSES, orderField: 'endAt', direction: 'desc', pageSize: 20 },
} as const;

/** The open or past bookings in which `userId` is the `party`. */
export interface BookingListQuery {
  scope: keyof typeof LIST_DEFINITIONS;
  party: Party;
  userId: string;
}

function buildListConstraints({ scope, party, userId }: BookingListQuery) {
  const { statuses, orderField, direction, pageSize } = LIST_DEFINITIONS[scope];
  return [
    where(`${party}Id`, '==', userId),
    where('status', 'in', statuses),
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    limit(pageSize),
  ];
}

/** Listens to the first page of a list. */
export function createBookingListSource(listQuery: BookingListQuery) {
  const { scope, party, userId } = listQuery;
  return createQuerySource(
    'bookings',
    `${scope}:${party}:${userId}`,
    buildListConstraints(listQuery),
  );
}

/** Returns the booking after which the list continues, or undefined if `page` is the last page. */
export function findPageCursor({ scope }: BookingListQuery, page: Booking[]): Booking | undefined {
  return page[LIST_DEFINITIONS[scope].pageSize - 1];
}

export async function fetchBookingPage(
  listQuery: BookingListQuery,
  cursor: Booking,
): Promise<Booking[]> {
  const { orderField } = LIST_DEFINITIONS[listQuery.scope];
  const pageQuery = query(
    getCollection('bookings'),
    ...buildListConstraints(listQuery),
    startAfter(cursor[orderField], cursor.id),
  );
  const { docs } = await runFirestoreRequest(() => getDocsFromServer(pageQuery));
  return docs.map((document) => document.data());
}

export function createBookingSource(bookingId: string) {
  return createDocumentSource('bookings', bookingId);
}

export function createCareCardSource(bookingId: string) {
  return createDocumentSource('careCards', bookingId);
}

export function createReviewSource(bookingId: string, authorId: string) {
  return createDocumentSource('reviews', buildReviewId(bookingId, authorId));
}

/** The payments of `booking` that moved money, including a late capture that was refunded. */
export function createChargesSource({ id, ownerId }: Booking) {
  return createQuerySource('payments', `charges:${id}`, [
    where('ownerId', '==', ownerId),
    where('bookingId', '==', id),
    where('status', 'in', ['captured', 'refunded']),
    limit(MAX_CHARGES_PER_BOOKING),
  ]);
}

export function createProblemReportsSource({ id, ownerId }: Booking) {
  return createQuerySource('incidents', `reports:${id}`, [
    where('reporterId', '==', ownerId),
    where('bookingId', '==', id),
    limit(MAX_REPORTS_PER_BOOKING),
  ]);
}

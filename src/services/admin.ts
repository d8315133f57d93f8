import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type OrderByDirection,
} from 'firebase/firestore';

import type { BookingStatus } from '../../domain/booking';
import type { CollectionName, Collections } from '../../domain/collections';
import type { Cursor } from '../../domain/contract/action';
import type { Incident } from '../../domain/incident';
import { disableCache, OPERATOR_LIST_LIMIT } from './operatorSources';
import { createQuerySource } from './listeners';

export const ADMIN_PAGE_SIZE = 20;

/** A page ordered by creation. It holds one extra document if another page follows. */
function createPageSource<Name extends CollectionName>(
  name: Name,
  status: string | null,
  direction: OrderByDirection,
  cursor: Cursor,
) {
  return disableCache(
    createQuerySource(name, `status=${status}&after=${cursor?.id}`, [
      ...(status ? [where('status', '==', status)] : []),
      orderBy('createdAt', direction),
      orderBy(documentId(), direction),
      ...(cursor ? [startAfter(cursor.instant, cursor.id)] : []),
      limit(ADMIN_PAGE_SIZE + 1),
    ]),
  );
}

export function createBookingPageSource(status: BookingStatus, cursor: Cursor) {
  return createPageSource('bookings', status, 'desc', cursor);
}

/** Open incidents are a queue, oldest first. Closed ones are a history, newest first. */
export function createIncidentPageSource(status: Incident['status'], cursor: Cursor) {
  return createPageSource('incidents', status, status === 'open' ? 'asc' : 'desc', cursor);
}

export function createAuditPageSource(cursor: Cursor) {
  return createPageSource('auditLog', null, 'desc', cursor);
}

/** The documents whose `field` equals `value`, newest first. */
export function createMatchSource<Name extends 'bookings' | 'payments' | 'incidents' | 'auditLog'>(
  name: Name,
  field: keyof Collections[Name] & string,
  value: string,
) {
  return disableCache(
    createQuerySource(name, `${field}=${value}`, [
      where(field, '==', value),
      orderBy('createdAt', 'desc'),
      limit(OPERATOR_LIST_LIMIT),
    ]),
  );
}

import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type OrderByDirection,
  type WhereFilterOp,
} from 'firebase/firestore';

import { OPEN_STATUSES } from '../../domain/booking';
import type { CollectionName, Collections } from '../../domain/collections';
import type { Incident } from '../../domain/incident';
import { createDocumentSource, createQuerySource, type ListenerSource } from './listeners';

export const ADMIN_PAGE_SIZE = 20;

type DatedCollection = 'auditLog' | 'bookings' | 'incidents' | 'payments';
type ListedCollection = DatedCollection | 'caregiverProfiles' | 'verifications';
type FieldName<Name extends ListedCollection> = keyof Collections[Name] & string;

export type ListedDocument = Collections[ListedCollection];

interface QueryDefinition<Name extends ListedCollection> {
  filters: [field: FieldName<Name>, operator: WhereFilterOp, value: unknown][];
  order: [field: FieldName<Name>, direction: OrderByDirection];
}

export interface PagedQuery<Item> {
  key: string;
  /** The page after `cursor`, or the first. It holds one extra item if another page follows. */
  createPageSource(cursor?: Item): ListenerSource<Item[]>;
}

/** What an operator reads about other people is never saved on the device. */
function disableCache<Data>(source: ListenerSource<Data>): ListenerSource<Data> {
  return { ...source, cacheKey: null };
}

export function getDocumentId(document: ListedDocument): string {
  return 'id' in document ? document.id : document.userId;
}

export function createOperatorDocumentSource<Name extends CollectionName>(name: Name, id: string) {
  return disableCache(createDocumentSource(name, id));
}

function createPagedQuery<Name extends ListedCollection>(
  name: Name,
  { filters, order: [orderField, direction] }: QueryDefinition<Name>,
): PagedQuery<Collections[Name]> {
  const key = JSON.stringify([name, filters, orderField, direction]);
  return {
    key,
    createPageSource(cursor) {
      const cursorId = cursor && getDocumentId(cursor);
      return disableCache(
        createQuerySource(name, `${key}&after=${cursorId}`, [
          ...filters.map((filter) => where(...filter)),
          orderBy(orderField, direction),
          orderBy(documentId(), direction),
          ...(cursor ? [startAfter(cursor[orderField], cursorId)] : []),
          limit(ADMIN_PAGE_SIZE + 1),
        ]),
      );
    },
  };
}

/** The documents whose `field` equals `value`, newest first. */
export function createMatchQuery<Name extends DatedCollection>(
  name: Name,
  field: FieldName<Name>,
  value: string,
) {
  return createPagedQuery(name, { filters: [[field, '==', value]], order: ['createdAt', 'desc'] });
}

/** Open incidents are a queue, oldest first. Closed ones are a history, newest first. */
export function createIncidentsQuery(status: Incident['status']) {
  return createPagedQuery('incidents', {
    filters: [['status', '==', status]],
    order: ['createdAt', status === 'open' ? 'asc' : 'desc'],
  });
}

export function createAuditLogQuery() {
  return createPagedQuery('auditLog', { filters: [], order: ['createdAt', 'desc'] });
}

export function createPendingVerificationsQuery() {
  return createPagedQuery('verifications', {
    filters: [['status', '==', 'pending']],
    order: ['submittedAt', 'asc'],
  });
}

export function createSuspendedCaregiversQuery() {
  return createPagedQuery('caregiverProfiles', {
    filters: [['suspended', '==', true]],
    order: ['displayName', 'asc'],
  });
}

export function createOpenBookingsQuery(caregiverId: string) {
  return createPagedQuery('bookings', {
    filters: [
      ['caregiverId', '==', caregiverId],
      ['status', 'in', OPEN_STATUSES],
    ],
    order: ['startAt', 'asc'],
  });
}

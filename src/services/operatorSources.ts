import { limit, orderBy, where } from 'firebase/firestore';

import type { CollectionName } from '../../domain/collections';
import { createBookingListSource } from './bookings';
import { createDocumentSource, createQuerySource, type ListenerSource } from './listeners';

export const OPERATOR_LIST_LIMIT = 50;

/** What an operator reads about other people is never saved on the device. */
export function disableCache<Data>(source: ListenerSource<Data>): ListenerSource<Data> {
  return { ...source, cacheKey: null };
}

export function createOperatorDocumentSource<Name extends CollectionName>(name: Name, id: string) {
  return disableCache(createDocumentSource(name, id));
}

export function createPendingVerificationsSource() {
  return disableCache(
    createQuerySource('verifications', 'pending', [
      where('status', '==', 'pending'),
      orderBy('submittedAt'),
      limit(OPERATOR_LIST_LIMIT),
    ]),
  );
}

export function createSuspendedCaregiversSource() {
  return disableCache(
    createQuerySource('caregiverProfiles', 'suspended', [
      where('suspended', '==', true),
      limit(OPERATOR_LIST_LIMIT),
    ]),
  );
}

export function createCaregiverOpenBookingsSource(userId: string) {
  return disableCache(createBookingListSource({ scope: 'open', party: 'caregiver', userId }));
}

import { limit, orderBy, where } from 'firebase/firestore';

import type { Booking } from '../../../domain/booking';
import { MAP_CHUNK_LIMIT } from '../../../domain/tracking/chunks';
import { createDocumentSource, createQuerySource } from '../listeners';

const FEED_TIME_FIELDS = { photos: 'takenAt', serviceNotes: 'notedAt' } as const;

export function createTrailSource(bookingId: string) {
  return createDocumentSource('trails', bookingId);
}

export function createChunksSource(bookingId: string) {
  return createQuerySource('locationPoints', bookingId, [
    where('bookingId', '==', bookingId),
    orderBy('index', 'desc'),
    limit(MAP_CHUNK_LIMIT),
  ]);
}

/** The newest `count` photos or notes of `booking`. */
export function createFeedSource<Name extends keyof typeof FEED_TIME_FIELDS>(
  name: Name,
  booking: Pick<Booking, 'id' | 'participantIds'>,
  userId: string,
  count: number,
) {
  // Rules are not filters: a party's query must prove that they are one. An operator's need not.
  const participantFilter = booking.participantIds.includes(userId)
    ? [where('participantIds', 'array-contains', userId)]
    : [];
  const source = createQuerySource(name, `${booking.id}:${count}`, [
    where('bookingId', '==', booking.id),
    ...participantFilter,
    orderBy(FEED_TIME_FIELDS[name], 'desc'),
    limit(count),
  ]);
  // One cache entry for every `count`, so that the list stays on screen while more loads.
  return { ...source, cacheKey: `${name}?${booking.id}` };
}

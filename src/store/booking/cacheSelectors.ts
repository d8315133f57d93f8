import type { Booking, CareCard } from '../../../domain/booking';
import type { Instant } from '../../../domain/time';
import type { RootState } from '../createStore';

interface Cached<Data> {
  data: Data;
  updatedAt: Instant;
}

function selectCacheEntries<Data>(state: RootState, keyPrefix: string): Cached<Data>[] {
  return Object.entries(state.cache.entries)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, entry]) => entry as Cached<Data>);
}

/** Returns the copy of a booking that has the most events among all cached booking lists. */
export function selectListedBooking(
  state: RootState,
  bookingId: string,
): Cached<Booking> | undefined {
  const copies = selectCacheEntries<Booking[]>(state, 'bookings?').flatMap(({ data, updatedAt }) =>
    data.filter(({ id }) => id === bookingId).map((booking) => ({ data: booking, updatedAt })),
  );
  return copies.sort((first, second) => second.data.events.length - first.data.events.length)[0];
}

export function selectCachedCareCardIds(state: RootState): string[] {
  return selectCacheEntries<CareCard | null>(state, 'careCards/').flatMap(({ data }) =>
    data ? [data.bookingId] : [],
  );
}

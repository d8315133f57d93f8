import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { createCareCardSource } from '../../services/bookings';
import { subscribeWithRetry } from '../../services/resilientSubscription';
import { getServerTime } from '../../services/serverClock';
import { selectCachedCareCardIds } from '../../store/booking/cacheSelectors';
import { cacheEntryRemoved, cacheEntrySaved } from '../../store/cache';
import type { AppDispatch } from '../../store/createStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useDogs } from '../useDogs';
import { useOpenBookings } from './useOpenBookings';

const PREFETCHED_CARE_CARDS_PER_PARTY = 20;

function subscribeToCareCard(bookingId: string, dispatch: AppDispatch): () => void {
  const source = createCareCardSource(bookingId);
  const { key } = source;
  return subscribeWithRetry(source, {
    onData: (data) => dispatch(cacheEntrySaved({ key, data, updatedAt: getServerTime() })),
    onSyncLost: () => {},
    onError(error) {
      if (error.code === 'forbidden') dispatch(cacheEntryRemoved(key));
    },
  });
}

/** Keeps dogs, open bookings and their care cards cached, whichever screens the user opens. */
export function useOfflineBookings(): void {
  const dispatch = useAppDispatch();
  useDogs();
  const ownerBookings = useOpenBookings('owner');
  const caregiverBookings = useOpenBookings('caregiver');
  const soonestIds = [ownerBookings, caregiverBookings].flatMap(({ data = [] }) =>
    data.slice(0, PREFETCHED_CARE_CARDS_PER_PARTY).map((booking) => booking.id),
  );

  // Cached cards stay subscribed, so that one whose access has ended is erased from the device.
  const bookingIds = useAppSelector(
    (state) => [...new Set([...soonestIds, ...selectCachedCareCardIds(state)])].sort(),
    shallowEqual,
  );

  useEffect(() => {
    const subscriptions = bookingIds.map((bookingId) => subscribeToCareCard(bookingId, dispatch));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [bookingIds, dispatch]);
}

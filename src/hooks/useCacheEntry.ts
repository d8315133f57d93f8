import { useCallback } from 'react';

import type { Instant } from '../../domain/time';
import { getServerTime } from '../services/serverClock';
import { cacheEntryRemoved, cacheEntrySaved } from '../store/cache';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Reads and writes one entry of the device cache. A null `key` disables it. */
export function useCacheEntry<Data>(key: string | null) {
  const dispatch = useAppDispatch();
  const entry = useAppSelector((state) => (key === null ? undefined : state.cache.entries[key]));

  const saveEntry = useCallback(
    (data: Data) => {
      if (key !== null) dispatch(cacheEntrySaved({ key, data, updatedAt: getServerTime() }));
    },
    [dispatch, key],
  );
  const removeEntry = useCallback(() => {
    if (key !== null) dispatch(cacheEntryRemoved(key));
  }, [dispatch, key]);

  return { entry: entry as { data: Data; updatedAt: Instant } | undefined, saveEntry, removeEntry };
}

import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import type { AppError } from '../../domain/errors';
import type { Instant } from '../../domain/time';
import type { ListenerSource } from '../services/listeners';
import { subscribeWithRetry } from '../services/resilientSubscription';
import { getServerTime } from '../services/serverClock';
import { OFFLINE_ERROR, type Resource } from './resource';
import { useCacheEntry } from './useCacheEntry';
import { useIsOnline } from './useIsOnline';

interface ListenerState<Data> {
  key: string | null;
  data?: Data;
  updatedAt?: Instant;
  error?: AppError | null;
}

/**
 * Subscribes to `source`, or to nothing if it is null. Saved data shows until the server answers.
 * After an error it keeps its data and subscribes again; only data that rules deny is dropped.
 */
export function useListener<Data>(source: ListenerSource<Data> | null): Resource<Data> {
  const key = source?.key ?? null;
  const cache = useCacheEntry<Data>(source?.cacheKey === undefined ? key : source.cacheKey);
  const isOnline = useIsOnline();
  const [state, setState] = useState<ListenerState<Data>>({ key });
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);

  const subscribe = useEffectEvent(() => {
    if (!source) return undefined;

    function updateState(changes: Partial<ListenerState<Data>>) {
      setState((previous) => ({ ...(previous.key === key ? previous : { key }), ...changes }));
    }

    return subscribeWithRetry(source, {
      onData(data) {
        updateState({ data, updatedAt: getServerTime(), error: null });
        cache.saveEntry(data);
      },
      onSyncLost: () => updateState({ updatedAt: getServerTime() }),
      onError(error) {
        if (error.code !== 'forbidden') return updateState({ error });
        updateState({ error, data: undefined });
        cache.removeEntry();
      },
    });
  });
  useEffect(() => subscribe(), [key, retryCount]);

  const current = state.key === key ? state : { key };
  const latest = current.data === undefined ? cache.entry : current;
  return {
    data: latest?.data,
    updatedAt: latest?.updatedAt ?? null,
    error: source && !isOnline ? OFFLINE_ERROR : (current.error ?? null),
    retry,
  };
}

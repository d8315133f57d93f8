import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ActionInput, ActionName, ActionOutput } from '../../domain/contract';
import { isTransientError } from '../../domain/errors';
import { callAction } from '../services/actions';
import { toServerTime } from '../services/serverClock';
import { OFFLINE_ERROR, type Resource } from './resource';
import { useCacheEntry } from './useCacheEntry';
import { useIsOnline } from './useIsOnline';

interface ActionQueryOptions {
  /** Saves the result on the device, to be shown after a start with no connection. */
  persist?: boolean;
  staleTime?: number;
}

/** Calls a read-only action, unless `input` is null. The query key is `[action, input]`. */
export function useActionQuery<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name> | null,
  { persist = false, staleTime }: ActionQueryOptions = {},
): Resource<ActionOutput<Name>> {
  const isOnline = useIsOnline();
  const queryKey = [action, input];
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey,
    queryFn: input === null ? skipToken : () => callAction(action, input),
    staleTime,
  });

  const { entry, saveEntry } = useCacheEntry<ActionOutput<Name>>(
    persist ? JSON.stringify(queryKey) : null,
  );
  useEffect(() => {
    if (data !== undefined) saveEntry(data);
  }, [data, saveEntry]);

  const latest = data === undefined ? entry : { data, updatedAt: toServerTime(dataUpdatedAt) };
  // After a refusal, the earlier result no longer holds.
  const isRefused = error !== null && !isTransientError(error);
  return {
    data: isRefused ? undefined : latest?.data,
    updatedAt: latest?.updatedAt ?? null,
    error: input !== null && !isOnline && !isRefused ? OFFLINE_ERROR : error,
    retry: () => void refetch(),
  };
}

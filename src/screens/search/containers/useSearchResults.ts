import { hashKey, skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AppError, isTransientError } from '../../../../domain/errors';
import type { SortKey } from '../../../../domain/search/order';
import type { SearchPage, SearchQuery } from '../../../../domain/search/search';
import type { Instant } from '../../../../domain/time';
import { useRefetchOnFocus } from '../../../hooks/search/useRefetchOnFocus';
import { useCacheEntry } from '../../../hooks/useCacheEntry';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { callAction } from '../../../services/actions';
import { toServerTime } from '../../../services/serverClock';
import type { SearchResults } from '../components/types';

const ACTION = 'search.findCaregivers';
const PAGE_SIZE = 20;
/** A longer list would evict bookings and messages from the device cache. */
const MAX_SAVED_RESULTS = 3 * PAGE_SIZE;
const OFFLINE_ERROR = new AppError('offline');

interface SavedSearch {
  queryHash: string;
  page: SearchPage;
  updatedAt: Instant;
}

/** A caregiver whose price or rating changes between two pages can be on both. */
function mergePages({ pages }: InfiniteData<SearchPage>): SearchPage {
  return pages.reduce((merged, page) => {
    const shownIds = new Set(merged.results.map(({ caregiver }) => caregiver.caregiverId));
    const added = page.results.filter(({ caregiver }) => !shownIds.has(caregiver.caregiverId));
    return { ...page, results: [...merged.results, ...added] };
  });
}

/** The pages loaded so far. The last search is saved on the device, to be read offline. */
export function useSearchResults(query: SearchQuery | null): SearchResults {
  const queryKey = [ACTION, query];
  const queryHash = hashKey(queryKey);
  const search = useInfiniteQuery({
    queryKey,
    queryFn: query
      ? ({ pageParam }) => callAction(ACTION, { ...query, cursor: pageParam, pageSize: PAGE_SIZE })
      : skipToken,
    initialPageParam: null as SortKey | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: mergePages,
  });
  useRefetchOnFocus(ACTION);

  const { data: page, dataUpdatedAt } = search;
  const { entry, saveEntry } = useCacheEntry<SavedSearch>(ACTION);
  useEffect(() => {
    if (!page || page.results.length > MAX_SAVED_RESULTS) return;
    saveEntry({ queryHash, page, updatedAt: toServerTime(dataUpdatedAt) });
  }, [queryHash, page, dataUpdatedAt, saveEntry]);

  const saved = entry?.data.queryHash === queryHash ? entry.data : undefined;
  const latest = page ? { page, updatedAt: toServerTime(dataUpdatedAt) } : saved;
  const error = useIsOnline() ? search.error : OFFLINE_ERROR;
  return {
    queryHash,
    data: error && !isTransientError(error) ? undefined : latest?.page,
    updatedAt: latest?.updatedAt ?? null,
    error,
    retry: () => void search.refetch(),
    refresh: () => search.refetch(),
    isLoadingMore: search.isFetchingNextPage,
    loadMore() {
      if (latest?.page.nextCursor && !search.isFetchingNextPage) void search.fetchNextPage();
    },
  };
}

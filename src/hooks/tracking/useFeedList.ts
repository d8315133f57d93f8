import { useState } from 'react';

import type { Booking } from '../../../domain/booking';
import { createFeedSource } from '../../services/tracking/sources';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';

const FIRST_PAGE_SIZE = 7;
const PAGE_SIZE = 24;
// Rules refuse a limit over 500, and one document is read only to learn that more exist.
const MAX_VISIBLE_COUNT = 499;

/** The newest photos or notes of `booking`, kept current. */
export function useFeedList<Name extends 'photos' | 'serviceNotes'>(name: Name, booking: Booking) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const resource = useListener(createFeedSource(name, booking, useUserId(), visibleCount + 1));
  const hasMore = (resource.data?.length ?? 0) > visibleCount && visibleCount < MAX_VISIBLE_COUNT;

  return {
    ...resource,
    data: resource.data?.slice(0, visibleCount),
    /** Null once everything is visible. */
    loadNextPage: hasMore
      ? () => setVisibleCount(Math.min(visibleCount + PAGE_SIZE, MAX_VISIBLE_COUNT))
      : null,
  };
}

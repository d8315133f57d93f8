import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Booking } from '../../../domain/booking';
import type { Party } from '../../../domain/party';
import {
  createBookingListSource,
  fetchBookingPage,
  findPageCursor,
  type BookingListQuery,
} from '../../services/bookings';
import type { Resource } from '../resource';
import { useCurrentUser } from '../useCurrentUser';
import { useListener } from '../useListener';
import { useToast } from '../useToast';

const NO_BOOKINGS: Booking[] = [];
const NO_PAGES: Booking[][] = [];

export interface BookingList extends Resource<Booking[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** The first page is live and cached, and later pages are fetched on demand. */
export function useBookingList(scope: BookingListQuery['scope'], party: Party): BookingList {
  const { id: userId, roles } = useCurrentUser();
  const { showError } = useToast();
  const listQuery = { scope, party, userId };
  const hasRole = roles.includes(party);
  const listener = useListener(hasRole ? createBookingListSource(listQuery) : null);
  const firstPage = hasRole ? listener.data : NO_BOOKINGS;

  // Later pages are dropped when the first page's last booking changes, or they would leave a gap.
  const boundaryId = firstPage && findPageCursor(listQuery, firstPage)?.id;
  const [fetched, setFetched] = useState({ boundaryId, pages: NO_PAGES });
  const laterPages = fetched.boundaryId === boundaryId ? fetched.pages : NO_PAGES;
  const cursor = firstPage && findPageCursor(listQuery, laterPages.at(-1) ?? firstPage);

  const nextPage = useMutation({
    mutationFn: async (lastBooking: Booking) => {
      const page = await fetchBookingPage(listQuery, lastBooking);
      return { boundaryId, pages: [...laterPages, page] };
    },
    onSuccess: (result) => setFetched(result),
    onError: showError,
  });
  const data = useMemo(() => firstPage?.concat(...laterPages), [firstPage, laterPages]);

  return {
    ...listener,
    data,
    hasMore: cursor !== undefined,
    isLoadingMore: nextPage.isPending,
    loadMore: () => cursor && nextPage.mutate(cursor),
  };
}

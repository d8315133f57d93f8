import { useInfiniteQuery } from '@tanstack/react-query';

import type { Cursor } from '../../../domain/contract/action';
import { callAction } from '../../services/actions';

/** A caregiver's reviews, newest first, a page at a time. */
export function useCaregiverReviews(caregiverId: string) {
  return useInfiniteQuery({
    queryKey: ['caregivers.listReviews', 'pages', caregiverId],
    queryFn: ({ pageParam }) =>
      callAction('caregivers.listReviews', { caregiverId, cursor: pageParam }),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

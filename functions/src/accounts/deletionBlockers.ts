import type { Query, Transaction } from 'firebase-admin/firestore';

import { OPEN_STATUSES, POST_SERVICE_ACCESS_MS } from '../../../domain/booking';
import type { DeletionBlocker } from '../../../domain/user';
import { commitDeadline } from '../bookings/deadlines';
import type { ServerContext } from '../core/context';
import { getCollection, readQuery, sweepQuery } from '../core/firestore';

/** Applies passed deadlines, so that a request that has expired does not count as open. */
export function commitUserDeadlines(context: ServerContext, userId: string): Promise<void> {
  const dueBookings = getCollection(context.db, 'bookings')
    .where('participantIds', 'array-contains', userId)
    .where('dueAt', '<=', context.clock.now());
  return sweepQuery(dueBookings, (booking) => commitDeadline(context, booking));
}

function buildBlockerQueries(
  { db, clock }: ServerContext,
  userId: string,
): { blocker: DeletionBlocker; query: Query }[] {
  return [
    {
      blocker: 'openBooking',
      query: getCollection(db, 'bookings')
        .where('participantIds', 'array-contains', userId)
        .where('status', 'in', OPEN_STATUSES),
    },
    {
      // The dog may still be with the caregiver, whose address and chat the owner then needs.
      blocker: 'recentService',
      query: getCollection(db, 'bookings')
        .where('caregiverId', '==', userId)
        .where('completedAt', '>', clock.now() - POST_SERVICE_ACCESS_MS),
    },
    {
      blocker: 'openIncident',
      query: getCollection(db, 'incidents')
        .where('participantIds', 'array-contains', userId)
        .where('status', '==', 'open'),
    },
    {
      blocker: 'unsettledPayment',
      query: getCollection(db, 'payments')
        .where('ownerId', '==', userId)
        .where('dueAt', '!=', null),
    },
  ];
}

export async function findDeletionBlockers(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<DeletionBlocker[]> {
  const results = await Promise.all(
    buildBlockerQueries(context, userId).map(async ({ blocker, query }) => {
      const matches = await readQuery(query.limit(1), transaction);
      return matches.length > 0 ? [blocker] : [];
    }),
  );
  return results.flat();
}

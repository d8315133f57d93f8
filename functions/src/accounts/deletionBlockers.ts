import type { Query, Transaction } from 'firebase-admin/firestore';

import { OPEN_STATUSES, POST_SERVICE_ACCESS_MS } from '../../../domain/booking';
import type { DeletionBlocker, User } from '../../../domain/user';
import { commitDeadline } from '../bookings/deadlines';
import type { ServerContext } from '../core/context';
import { getCollection, readQuery, sweepQuery } from '../core/firestore';

function buildBlockerQueries({ db, clock }: ServerContext, user: User) {
  const queries: { blocker: DeletionBlocker; query: Query }[] = [
    {
      blocker: 'openBooking',
      query: getCollection(db, 'bookings')
        .where('participantIds', 'array-contains', user.id)
        .where('status', 'in', OPEN_STATUSES),
    },
    {
      blocker: 'openIncident',
      query: getCollection(db, 'incidents')
        .where('participantIds', 'array-contains', user.id)
        .where('status', '==', 'open'),
    },
    {
      blocker: 'unsettledPayment',
      query: getCollection(db, 'payments')
        .where('ownerId', '==', user.id)
        .where('dueAt', '!=', null),
    },
  ];
  if (user.roles.includes('caregiver')) {
    // The dog may still be with the caregiver, whose address and chat the owner then needs.
    queries.push({
      blocker: 'recentService',
      query: getCollection(db, 'bookings')
        .where('caregiverId', '==', user.id)
        .where('completedAt', '>', clock.now() - POST_SERVICE_ACCESS_MS),
    });
  }
  return queries;
}

/** `user` is null for an account with no profile, which nothing can block. */
export async function findDeletionBlockers(
  context: ServerContext,
  user: User | null,
  transaction?: Transaction,
): Promise<DeletionBlocker[]> {
  if (!user) return [];
  const results = await Promise.all(
    buildBlockerQueries(context, user).map(async ({ blocker, query }) => {
      const matches = await readQuery(query.limit(1), transaction);
      return matches.length > 0 ? [blocker] : [];
    }),
  );
  return results.flat();
}

/**
 * Runs `checkBlockers`. If it finds an open booking, which may have expired since the last sweep,
 * applies the deadlines that have passed and runs it again.
 */
export async function retryAfterDeadlines(
  context: ServerContext,
  userId: string,
  checkBlockers: () => Promise<DeletionBlocker[]>,
): Promise<DeletionBlocker[]> {
  const blockers = await checkBlockers();
  if (!blockers.includes('openBooking')) return blockers;

  const dueBookings = getCollection(context.db, 'bookings')
    .where('participantIds', 'array-contains', userId)
    .where('dueAt', '<=', context.clock.now());
  await sweepQuery(dueBookings, (booking) => commitDeadline(context, booking));
  return checkBlockers();
}

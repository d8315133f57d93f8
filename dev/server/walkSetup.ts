import type { Booking } from '../../domain/booking';
import { AppError } from '../../domain/errors';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, readQuery } from '../../functions/src/core/firestore';
import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../factories/bookings';
import type { UserClient } from '../factories/users';
import { PERSONAS } from '../seed/personas';
import { createLocalActionCaller } from './localActionCaller';

export async function findSeededUser(context: ServerContext, email: string): Promise<UserClient> {
  const [account] = await readQuery(
    getCollection(context.db, 'accounts').where('address', '==', email),
  );
  if (!account) throw new AppError('notFound');
  return { id: account.id, email, call: createLocalActionCaller(context, account.id) };
}

/** Returns the active walk of the seeded owner and walker, after booking one if there is none. */
export async function ensureActiveWalk(context: ServerContext): Promise<Booking> {
  const owner = await findSeededUser(context, PERSONAS.owner.email);
  const caregiver = await findSeededUser(context, PERSONAS.walker.email);

  const [activeWalk] = await readQuery(
    getCollection(context.db, 'bookings')
      .where('ownerId', '==', owner.id)
      .where('service', '==', 'walk')
      .where('status', '==', 'active'),
  );
  if (activeWalk) return activeWalk;

  const dogs = await readQuery(
    getCollection(context.db, 'dogs')
      .where('ownerId', '==', owner.id)
      .where('archived', '==', false)
      .limit(1),
  );
  const schedule = buildSchedule('walk', context.clock.now() + STARTABLE_LEAD_TIME_MS, 2);
  return createBooking(
    { context },
    { owner: { ...owner, dogs }, caregiver, schedule, status: 'active' },
  );
}

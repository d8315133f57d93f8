import { randomUUID } from 'node:crypto';

import type { Booking } from '../../domain/booking';
import { WALK_BLOCK_MS, type Schedule, type Service } from '../../domain/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../../domain/time';
import { readDocument } from '../../functions/src/core/firestore';
import type { LocalServer } from '../server/localServer';
import { WALLET_TOKENS } from '../walletTokens';
import type { OwnerClient, UserClient } from './users';

const LIFECYCLE = ['requested', 'accepted', 'paid', 'active', 'completed'] as const;
type LifecycleStatus = (typeof LIFECYCLE)[number];

const UNIT_DURATIONS_MS: Record<Service, number> = {
  boarding: DAY_MS,
  daycare: HOUR_MS,
  walk: WALK_BLOCK_MS,
};

/** Far enough ahead to be requested, and near enough to be started without moving the clock. */
export const STARTABLE_LEAD_TIME_MS = 45 * MINUTE_MS;

interface BookingOptions {
  owner: OwnerClient;
  caregiver: UserClient;
  status?: LifecycleStatus;
  /** By default: two nights, a week ahead, or 45 minutes ahead if the booking must be started. */
  schedule?: Schedule;
  /** By default, all the owner's dogs. */
  dogIds?: string[];
}

export function buildSchedule(service: Service, startAt: Instant, units: number): Schedule {
  return { service, startAt, endAt: startAt + units * UNIT_DURATIONS_MS[service] };
}

export async function readBooking(
  server: Pick<LocalServer, 'context'>,
  bookingId: string,
): Promise<Booking> {
  const booking = await readDocument(server.context.db, 'bookings', bookingId);
  if (!booking) throw new Error(`No booking exists for bookingId=${bookingId}`);
  return booking;
}

/** Requests a booking and takes it through the real actions until it has `status`. */
export async function createBooking(
  server: Pick<LocalServer, 'context'>,
  options: BookingOptions,
): Promise<Booking> {
  const { owner, caregiver, status = 'requested' } = options;
  const mustReach = (step: LifecycleStatus) => LIFECYCLE.indexOf(status) >= LIFECYCLE.indexOf(step);

  const leadTimeMs = mustReach('active') ? STARTABLE_LEAD_TIME_MS : 7 * DAY_MS;
  const request = {
    ...(options.schedule ?? buildSchedule('boarding', server.context.clock.now() + leadTimeMs, 2)),
    caregiverId: caregiver.id,
    dogIds: options.dogIds ?? owner.dogs.map((dog) => dog.id),
  };
  const { totalCents } = await owner.call('bookings.getQuote', request);
  const bookingId = randomUUID();
  await owner.call('bookings.request', { ...request, bookingId, expectedTotalCents: totalCents });

  if (mustReach('accepted')) await caregiver.call('bookings.accept', { bookingId });
  if (mustReach('paid'))
    await owner.call('bookings.pay', { bookingId, walletToken: WALLET_TOKENS.approve });
  if (mustReach('active')) await caregiver.call('bookings.start', { bookingId });
  if (mustReach('completed')) await caregiver.call('bookings.end', { bookingId, endedAt: null });
  return readBooking(server, bookingId);
}

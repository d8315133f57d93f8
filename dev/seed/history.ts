import { buildCareRequest, buildOffer, matchOffer } from '../../domain/offer';
import { SERVICES, type Schedule } from '../../domain/schedule';
import { DAY_MS, HOUR_MS, type Instant } from '../../domain/time';
import { readCaregiver } from '../../functions/src/caregivers/store';
import { readDocument } from '../../functions/src/core/firestore';
import { buildSchedule, createBooking } from '../factories/bookings';
import type { OwnerClient, UserClient } from '../factories/users';
import { createRandom, getCyclicItem } from '../random';
import type { LocalServer } from '../server/localServer';
import type { ManualClock } from '../server/manualClock';
import { CAREGIVER_REVIEWS, OWNER_REVIEWS } from './texts';

export interface SeedServer extends LocalServer {
  clock: ManualClock;
}

interface Pair {
  owner: OwnerClient;
  caregiver: UserClient;
}

const ROUND_COUNT = 10;
const ROUND_INTERVAL_MS = 5 * DAY_MS;
const UNITS_BY_SERVICE = { boarding: 2, daycare: 6, walk: 2 };

async function canBook({ context }: LocalServer, pair: Pair, schedule: Schedule): Promise<boolean> {
  const caregiver = await readCaregiver(context.db, pair.caregiver.id);
  const owner = await readDocument(context.db, 'users', pair.owner.id);
  const offer = caregiver && buildOffer(caregiver);
  if (!offer || !owner) return false;

  const dogSizes = pair.owner.dogs.map((dog) => dog.size);
  return matchOffer(offer, buildCareRequest(schedule, dogSizes, owner.borough)).error === null;
}

/** Takes one booking per pair from request to completion, moving the clock through `schedule`. */
export async function seedCompletedBookings(server: SeedServer, pairs: Pair[], schedule: Schedule) {
  server.clock.setTime(schedule.startAt - 2 * DAY_MS);
  const bookings: (Pair & { bookingId: string })[] = [];
  for (const pair of pairs) {
    const booking = await createBooking(server, { ...pair, schedule, status: 'paid' });
    bookings.push({ ...pair, bookingId: booking.id });
  }

  server.clock.setTime(schedule.startAt);
  for (const { caregiver, bookingId } of bookings) {
    await caregiver.call('bookings.start', { bookingId });
  }

  server.clock.setTime(schedule.endAt);
  for (const { caregiver, bookingId } of bookings) {
    await caregiver.call('bookings.end', { bookingId, endedAt: null });
  }
  return bookings;
}

/** Seeds reviewed bookings in rounds. In each round, an owner books at most one caregiver. */
export async function seedHistory(
  server: SeedServer,
  owners: OwnerClient[],
  caregivers: UserClient[],
  firstStartAt: Instant,
): Promise<void> {
  const random = createRandom(1);

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const service = getCyclicItem(SERVICES, round);
    const schedule = buildSchedule(
      service,
      firstStartAt + round * ROUND_INTERVAL_MS,
      UNITS_BY_SERVICE[service],
    );

    // The first caregivers are booked more often, so that review counts vary.
    const chosenCaregivers = caregivers.filter((_, index) =>
      random.pickBoolean(index < 4 ? 100 : 30),
    );
    const pairs: Pair[] = [];
    for (const [index, caregiver] of chosenCaregivers.slice(0, owners.length).entries()) {
      const pair = { caregiver, owner: getCyclicItem(owners, index + 7 * round) };
      if (await canBook(server, pair, schedule)) pairs.push(pair);
    }

    const bookings = await seedCompletedBookings(server, pairs, schedule);
    server.clock.advanceTime(3 * HOUR_MS);
    for (const [index, { owner, caregiver, bookingId }] of bookings.entries()) {
      const review = getCyclicItem(CAREGIVER_REVIEWS, round + 3 * caregivers.indexOf(caregiver));
      await owner.call('bookings.submitReview', { bookingId, ...review });
      if (index % 4 > 0) continue;
      await caregiver.call('bookings.submitReview', {
        bookingId,
        ...getCyclicItem(OWNER_REVIEWS, round),
      });
    }
  }
}

import { MIN_LEAD_TIME_MS } from '../../domain/schedule';
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toDay,
  toInstant,
  type Instant,
  type TimeOfDay,
} from '../../domain/time';
import { buildSchedule, createBooking } from '../factories/bookings';
import type { OwnerClient } from '../factories/users';
import { addServicePhoto, recordWalk } from '../walk/recordWalk';
import { seedCompletedBookings, type SeedServer } from './history';
import type { PersonaUsers } from './personaUsers';

/** The personas, another owner, and the moment at which the seed is handed over. */
interface StoryContext extends PersonaUsers {
  server: SeedServer;
  neighbor: OwnerClient;
  now: Instant;
}

// Illustration variants that share the coat of variant 0.
const CANELA_PHOTO_VARIANTS = [0, 6, 12];

function getRelativeTime(now: Instant, dayOffset: number, time: TimeOfDay): Instant {
  return toInstant(addDays(toDay(now), dayOffset), time);
}

async function seedReviewedStay({ server, now, owner, host }: StoryContext) {
  const schedule = buildSchedule('boarding', getRelativeTime(now, -11, '10:00'), 3);
  for (const { bookingId } of await seedCompletedBookings(
    server,
    [{ owner, caregiver: host }],
    schedule,
  )) {
    const comment =
      'Canela volvió feliz. Mariana le dio su medicina puntual y me mandó fotos diario.';
    await owner.call('bookings.submitReview', { bookingId, stars: 5, comment });
    await host.call('bookings.submitReview', {
      bookingId,
      stars: 5,
      comment: 'Canela es un amor.',
    });
  }
}

async function seedHalfRefund({ server, now, twoDogOwner: owner, host }: StoryContext) {
  const schedule = buildSchedule('boarding', getRelativeTime(now, -6, '18:00'), 3);
  server.clock.setTime(schedule.startAt - 30 * HOUR_MS);
  const { id: bookingId } = await createBooking(server, {
    owner,
    caregiver: host,
    schedule,
    status: 'paid',
  });

  server.clock.advanceTime(2 * HOUR_MS);
  const { refundCents } = await owner.call('bookings.getRefundQuote', { bookingId });
  await owner.call('bookings.cancel', {
    bookingId,
    expectedRefundCents: refundCents,
    reason: 'Se pospuso mi viaje.',
  });
}

async function seedProblemReport({ server, now, neighbor, walker }: StoryContext) {
  const schedule = buildSchedule('walk', getRelativeTime(now, -4, '08:00'), 1);
  for (const { bookingId } of await seedCompletedBookings(
    server,
    [{ owner: neighbor, caregiver: walker }],
    schedule,
  )) {
    const description = 'El mapa no mostró la ruta del paseo.';
    await neighbor.call('bookings.reportProblem', { bookingId, kind: 'other', description });
  }
}

async function seedRecentDaycare({ server, now, twoDogOwner: owner, host }: StoryContext) {
  const schedule = buildSchedule('daycare', getRelativeTime(now, -3, '09:00'), 8);
  for (const { bookingId } of await seedCompletedBookings(
    server,
    [{ owner, caregiver: host }],
    schedule,
  )) {
    await host.call('bookings.submitReview', { bookingId, stars: 5, comment: '' });
  }
}

async function seedUnreviewedWalk({ server, now, owner, walker }: StoryContext) {
  const schedule = buildSchedule('walk', getRelativeTime(now, -2, '17:00'), 1);
  for (const { bookingId } of await seedCompletedBookings(
    server,
    [{ owner, caregiver: walker }],
    schedule,
  )) {
    await recordWalk(server, walker, bookingId, CANELA_PHOTO_VARIANTS);
  }
}

async function seedActiveStay({ server, now, neighbor, host }: StoryContext) {
  const schedule = buildSchedule('boarding', getRelativeTime(now, -1, '10:00'), 3);
  server.clock.setTime(schedule.startAt - MIN_LEAD_TIME_MS);
  const booking = await createBooking(server, {
    owner: neighbor,
    caregiver: host,
    schedule,
    status: 'active',
  });

  server.clock.advanceTime(6 * HOUR_MS);
  await addServicePhoto(server, host, {
    bookingId: booking.id,
    takenAt: server.clock.now(),
    variant: 4,
  });
}

async function seedUpcomingBookings({ server, now, owner, twoDogOwner, host }: StoryContext) {
  server.clock.setTime(now - 2 * HOUR_MS);
  const bookings = [
    {
      owner,
      status: 'paid',
      schedule: buildSchedule('boarding', getRelativeTime(now, 26, '18:00'), 2),
    },
    {
      owner: twoDogOwner,
      status: 'accepted',
      schedule: buildSchedule('daycare', getRelativeTime(now, 3, '09:00'), 8),
    },
    {
      owner: twoDogOwner,
      status: 'requested',
      schedule: buildSchedule('boarding', getRelativeTime(now, 20, '10:00'), 3),
    },
  ] as const;
  for (const booking of bookings) await createBooking(server, { ...booking, caregiver: host });
}

async function seedActiveWalk({ server, now, owner, walker }: StoryContext) {
  const startAt = now - (now % MINUTE_MS) - 12 * MINUTE_MS;
  const schedule = buildSchedule('walk', startAt, 2);
  server.clock.setTime(startAt - 5 * HOUR_MS);
  const { id: bookingId } = await createBooking(server, {
    owner,
    caregiver: walker,
    schedule,
    status: 'paid',
  });

  server.clock.setTime(startAt);
  await walker.call('bookings.start', { bookingId });
  server.clock.setTime(now);
  await recordWalk(server, walker, bookingId, CANELA_PHOTO_VARIANTS);
}

/** Gives each persona something to see and to do. */
export async function seedStories(context: StoryContext): Promise<void> {
  await seedReviewedStay(context);
  await seedHalfRefund(context);
  await seedProblemReport(context);
  await seedRecentDaycare(context);
  await seedUnreviewedWalk(context);
  await seedActiveStay(context);
  await seedUpcomingBookings(context);
  await seedActiveWalk(context);
}

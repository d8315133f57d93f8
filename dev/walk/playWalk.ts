import { findEventTime, type Booking } from '../../domain/booking';
import type { CallAction } from '../../domain/contract';
import { AppError } from '../../domain/errors';
import { SECOND_MS, type Instant } from '../../domain/time';
import { MAX_POINTS_PER_BATCH, type LocationPoint } from '../../domain/tracking/trail';
import { buildWalkPoint, buildWalkPoints } from './parkRoute';

// More frequent than a phone, so that the map visibly moves.
const PLAYBACK_INTERVAL_MS = 3 * SECOND_MS;

/** Uploads `points` in batches, as a phone does. Returns whether the service is still active. */
export async function sendPoints(
  callAsCaregiver: CallAction,
  bookingId: string,
  points: LocationPoint[],
): Promise<boolean> {
  let isActive = true;
  for (let index = 0; index < points.length; index += MAX_POINTS_PER_BATCH) {
    ({ isActive } = await callAsCaregiver('tracking.addPoints', {
      bookingId,
      mode: 'background',
      points: points.slice(index, index + MAX_POINTS_PER_BATCH),
    }));
  }
  return isActive;
}

interface PlaybackOptions {
  callAsCaregiver: CallAction;
  booking: Pick<Booking, 'id' | 'events'>;
  getServerTime: () => Instant;
  signal: AbortSignal;
}

/** Fills in the trail up to now, then keeps walking until `signal` aborts or the walk ends. */
export async function playWalk(options: PlaybackOptions): Promise<void> {
  const { callAsCaregiver, booking, getServerTime, signal } = options;
  const startedAt = findEventTime(booking, 'active');
  if (startedAt === null) throw new AppError('outsideServiceTime');

  let points = buildWalkPoints(startedAt, getServerTime());
  while (!signal.aborted && (await sendPoints(callAsCaregiver, booking.id, points))) {
    await new Promise((resolve) => setTimeout(resolve, PLAYBACK_INTERVAL_MS));
    points = [buildWalkPoint(startedAt, getServerTime())];
  }
}

import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { isStay } from '../../../domain/schedule';
import { HOUR_MS } from '../../../domain/time';
import {
  appendToChunks,
  buildChunkId,
  decodeChunk,
  excludeStoredPoints,
} from '../../../domain/tracking/chunks';
import { buildRoute } from '../../../domain/tracking/route';
import { isWithinService } from '../../../domain/tracking/serviceTime';
import type { LocationPoint, TrackingMode } from '../../../domain/tracking/trail';
import { isPrivateToWalk } from '../../../domain/tracking/walkPrivacy';
import type { ServerContext } from '../core/context';
import {
  getCollection,
  getDocumentRef,
  readDocument,
  readQuery,
  runTransaction,
} from '../core/firestore';
import type { Handler } from '../core/handlers';
import { requireWritableService } from './serviceAccess';

// No point is private to a walk whose `endAt` is further away: 3 h of walk, started 1 h early.
const WALK_QUERY_MARGIN_MS = 4 * HOUR_MS;
const WALK_QUERY_LIMIT = 500;
// More than the chunks of a stay that shared a point every 30 s for the whole retention period.
const CHUNK_QUERY_LIMIT = 50;

async function excludeWalkPoints(
  { db, clock }: ServerContext,
  caregiverId: string,
  points: LocationPoint[],
): Promise<LocationPoint[]> {
  if (points.length === 0) return points;

  const times = points.map((point) => point.recordedAt);
  const walks = await readQuery(
    getCollection(db, 'bookings')
      .where('caregiverId', '==', caregiverId)
      .where('service', '==', 'walk')
      .where('endAt', '>=', Math.min(...times) - WALK_QUERY_MARGIN_MS)
      .where('endAt', '<=', Math.max(...times) + WALK_QUERY_MARGIN_MS)
      .limit(WALK_QUERY_LIMIT),
  );
  const now = clock.now();
  return points.filter((point) => !walks.some((walk) => isPrivateToWalk(point, walk, now)));
}

/** Returns how many of `points` were new. A null `mode` keeps the stored one. */
function storePoints(
  { db }: ServerContext,
  booking: Booking,
  points: LocationPoint[],
  mode: TrackingMode | null,
): Promise<number> {
  const isWalk = !isStay(booking.service);
  // A walk's distance needs every point. A stay needs only the chunks that can hold a duplicate.
  const earliestTime = isWalk ? 0 : Math.min(...points.map((point) => point.recordedAt));
  const overlappingChunksQuery = getCollection(db, 'locationPoints')
    .where('bookingId', '==', booking.id)
    .where('lastRecordedAt', '>=', earliestTime)
    .limit(CHUNK_QUERY_LIMIT);

  return runTransaction(db, async (transaction) => {
    const trail = await readDocument(db, 'trails', booking.id, transaction);
    if (!trail) throw new AppError('notFound');
    const lastChunkId = buildChunkId(booking.id, trail.lastChunkIndex);
    const lastChunk = await readDocument(db, 'locationPoints', lastChunkId, transaction);
    // The query needs no lock: every append changes `lastChunk` or `trail`, which are locked.
    const overlappingChunks = await readQuery(overlappingChunksQuery);

    const storedPoints = overlappingChunks.flatMap(decodeChunk);
    const newPoints = excludeStoredPoints(points, storedPoints);
    const chunks = newPoints.length > 0 ? appendToChunks(booking.id, lastChunk, newPoints) : [];
    for (const chunk of chunks) {
      transaction.set(
        getDocumentRef(db, 'locationPoints', buildChunkId(booking.id, chunk.index)),
        chunk,
      );
    }

    // Measured after encoding, so that the report and the live map use the same coordinates.
    const addedPoints = excludeStoredPoints(chunks.flatMap(decodeChunk), storedPoints);
    const distanceM = isWalk ? buildRoute([...storedPoints, ...addedPoints], 'walk').distanceM : 0;
    // Firestore does not notify listeners of a write that changes nothing.
    transaction.update(getDocumentRef(db, 'trails', booking.id), {
      mode: mode ?? trail.mode,
      distanceM,
      lastChunkIndex: chunks.at(-1)?.index ?? trail.lastChunkIndex,
    });
    return newPoints.length;
  });
}

export const addPoints: Handler<'tracking.addPoints'> = async (context, input, caller) => {
  const { booking, serviceTime } = await requireWritableService(
    context,
    input.bookingId,
    caller.id,
  );
  const now = context.clock.now();
  const servicePoints = input.points.filter((point) =>
    isWithinService(point.recordedAt, serviceTime, now),
  );
  const points = isStay(booking.service)
    ? await excludeWalkPoints(context, caller.id, servicePoints)
    : servicePoints;

  const isActive = serviceTime.endedAt === null;
  const addedCount = await storePoints(context, booking, points, isActive ? input.mode : null);
  return { isActive, addedCount };
};

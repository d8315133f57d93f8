import { isTransientError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time';
import {
  MAX_POINTS_PER_BATCH,
  type LocationPoint,
  type TrackingMode,
} from '../../../domain/tracking/trail';
import { callAction } from '../actions';
import { createMutex } from './mutex';
import { readTrackerState, updateTrackerState, type TrackerState } from './trackerState';

export const UPLOAD_TIMEOUT_MS = 10 * SECOND_MS;

interface PointBatch {
  bookingId: string;
  mode: TrackingMode;
  points: LocationPoint[];
}

const runExclusive = createMutex();

/** Builds a batch for each booking that has queued points or does not know the current mode. */
function buildBatches({ queue, targets, mode, reportedModes }: TrackerState): PointBatch[] {
  const unreportedTargets = targets.filter(({ bookingId }) => reportedModes[bookingId] !== mode);
  const bookingIds = new Set([...queue, ...unreportedTargets].map(({ bookingId }) => bookingId));

  return [...bookingIds].map((bookingId) => ({
    bookingId,
    mode,
    // The newest first, so that the owner sees the current position before a backlog.
    points: queue
      .filter((entry) => entry.bookingId === bookingId)
      .slice(-MAX_POINTS_PER_BATCH)
      .map((entry) => entry.point),
  }));
}

/** Returns whether the booking takes more points. Rejects only if a retry may succeed. */
async function sendBatch(batch: PointBatch): Promise<boolean> {
  try {
    const { isActive } = await callAction('tracking.addPoints', batch, UPLOAD_TIMEOUT_MS);
    return isActive;
  } catch (error) {
    if (isTransientError(error)) throw error;
    return false;
  }
}

async function uploadBatch(userId: string, batch: PointBatch): Promise<void> {
  const isActive = await sendBatch(batch);
  const sentTimes = new Set(batch.points.map((point) => point.recordedAt));

  await updateTrackerState((state) => {
    if (state.userId !== userId) return state;
    return {
      ...state,
      targets: state.targets.filter(({ bookingId }) => isActive || bookingId !== batch.bookingId),
      reportedModes: { ...state.reportedModes, [batch.bookingId]: batch.mode },
      queue: state.queue.filter(
        ({ bookingId, point }) => bookingId !== batch.bookingId || !sentTimes.has(point.recordedAt),
      ),
    };
  });
}

/** Sends one batch per booking of `userId`. Points stay queued until the server answers. */
export function uploadQueuedPoints(userId: string): Promise<void> {
  return runExclusive(async () => {
    const state = await readTrackerState();
    if (state.userId !== userId) return;
    await Promise.all(buildBatches(state).map((batch) => uploadBatch(userId, batch)));
  });
}

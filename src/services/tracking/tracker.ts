import type { TrackingTarget } from '../../../domain/tracking/sampling';
import type { TrackingMode } from '../../../domain/tracking/trail';
import { reportUnexpectedError } from '../crashReports';
import { getServerTime } from '../serverClock';
import { setBackgroundUpdates } from './locationUpdates';
import { createMutex } from './mutex';
import { EMPTY_TRACKER_STATE, readTrackerState, updateTrackerState } from './trackerState';

export interface TrackingPlan {
  userId: string;
  targets: TrackingTarget[];
  mode: TrackingMode;
}

const runExclusive = createMutex();

/** Returns the mode in effect, which is `foreground` if the background task could not start. */
export function applyTrackingPlan(plan: TrackingPlan): Promise<TrackingMode> {
  return runExclusive(async () => {
    // Stored first, because a task that finds no walk stops itself.
    await updateTrackerState((state) => ({
      ...(state.userId === plan.userId ? state : EMPTY_TRACKER_STATE),
      ...plan,
      reportedModes: {},
    }));

    const needsBackground = plan.mode === 'background';
    const isRunning = await setBackgroundUpdates(needsBackground).catch(reportUnexpectedError);
    if (!needsBackground || isRunning) return plan.mode;

    await updateTrackerState((state) => ({ ...state, mode: 'foreground' }));
    return 'foreground';
  });
}

/** Returns true if it stopped them. A registration outlives both the walk and the app's process. */
export function stopBackgroundUpdatesIfIdle(): Promise<boolean> {
  return runExclusive(async () => {
    const { mode, targets } = await readTrackerState();
    const hasWalk = targets.some(({ isWalk, stopAt }) => isWalk && getServerTime() < stopAt);
    if (hasWalk && mode === 'background') return false;

    await setBackgroundUpdates(false);
    return true;
  });
}

/** Stops recording for one booking. Its queued points are still uploaded. */
export async function stopTrackingBooking(bookingId: string): Promise<void> {
  await updateTrackerState((state) => ({
    ...state,
    targets: state.targets.filter((target) => target.bookingId !== bookingId),
  }));
  await stopBackgroundUpdatesIfIdle();
}

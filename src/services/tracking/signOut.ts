import { stopBackgroundUpdatesIfIdle } from './tracker';
import { clearTrackerState, readTrackerState } from './trackerState';

export async function countUnsentPoints(): Promise<number> {
  return (await readTrackerState()).queue.length;
}

export async function stopAndClearTracking(): Promise<void> {
  await clearTrackerState();
  await stopBackgroundUpdatesIfIdle();
}

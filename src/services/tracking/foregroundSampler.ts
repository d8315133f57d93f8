import { SECOND_MS } from '../../../domain/time';
import { getNextPointTime } from '../../../domain/tracking/sampling';
import { POINT_INTERVAL_MS } from '../../../domain/tracking/trail';
import { reportUnexpectedError } from '../crashReports';
import { getServerTime } from '../serverClock';
import { raceTimeout } from '../timeout';
import { readCurrentLocation } from './locationUpdates';
import { recordLocations } from './pointRecorder';
import { uploadQueuedPoints } from './pointUploader';
import { readTrackerState } from './trackerState';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

async function isPointDue(): Promise<boolean> {
  const { targets, lastRecordedAt } = await readTrackerState();
  const now = getServerTime();
  return targets.length > 0 && now >= getNextPointTime(lastRecordedAt, now);
}

/**
 * Requests a position whenever a point is due, until the returned function is called.
 * It polls because a position watcher reports nothing while the device stands still.
 */
export function startForegroundSampling(userId: string): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function samplePosition(): Promise<void> {
    if (!(await isPointDue())) return;
    // Having no fix is normal indoors, and the next poll tries again.
    const location = await raceTimeout(readCurrentLocation(), POINT_INTERVAL_MS).catch(() => null);
    if (!location || isStopped) return;

    const hasNewPoints = await recordLocations([location]);
    if (hasNewPoints) uploadQueuedPoints(userId).catch(reportUnexpectedError);
  }

  async function pollPosition(): Promise<void> {
    await samplePosition().catch(reportUnexpectedError);
    if (!isStopped) timer = setTimeout(pollPosition, POLL_INTERVAL_MS);
  }

  void pollPosition();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

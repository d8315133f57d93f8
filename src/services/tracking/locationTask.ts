/** Imported by the entry point: the system can launch the app for this task alone, with no UI. */
import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { reportUnexpectedError } from '../crashReports';
import { getFirebaseClients } from '../firebase';
import { restoreServerClock } from '../serverClock';
import { raceTimeout } from '../timeout';
import { LOCATION_TASK_NAME } from './locationUpdates';
import { recordLocations } from './pointRecorder';
import { UPLOAD_TIMEOUT_MS, uploadQueuedPoints } from './pointUploader';
import { stopAndClearTracking } from './signOut';
import { stopBackgroundUpdatesIfIdle } from './tracker';

let isClockRestored = false;

async function uploadAsCurrentUser(): Promise<void> {
  const { auth } = getFirebaseClients();
  await auth.authStateReady();
  if (!auth.currentUser) return stopAndClearTracking();

  await uploadQueuedPoints(auth.currentUser.uid);
  // The reply may have said that the walk is over.
  await stopBackgroundUpdatesIfIdle();
}

async function handleLocations(locations: LocationObject[]): Promise<void> {
  if (!isClockRestored) await restoreServerClock();
  isClockRestored = true;

  const isStopped = await stopBackgroundUpdatesIfIdle();
  if (isStopped) return;

  // Stored before any network call, because the system can suspend the app at any moment.
  const hasNewPoints = await recordLocations(locations);
  if (hasNewPoints) await raceTimeout(uploadAsCurrentUser(), UPLOAD_TIMEOUT_MS);
}

TaskManager.defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, ({ data, error }) =>
  // iOS reports a missing fix as an error, and keeps trying.
  handleLocations(error ? [] : data.locations).catch(reportUnexpectedError),
);

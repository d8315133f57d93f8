import { SECOND_MS } from '../../../domain/time';
import { signOutOfFirebase } from '../../services/auth';
import { getConfiguration } from '../../services/configuration';
import { reportUnexpectedError } from '../../services/crashReports';
import { clearImageCaches } from '../../services/imageCache';
import { raceTimeout } from '../../services/timeout';
import { stopAndClearTracking } from '../../services/tracking/signOut';
import type { AppThunk } from '../createStore';
import { discardOutbox } from '../outbox/thunks';

const UNREGISTER_TIMEOUT_MS = 5 * SECOND_MS;

async function unregisterNotifier(): Promise<void> {
  const { notifier } = getConfiguration();
  if (notifier) await raceTimeout(notifier.unregister(), UNREGISTER_TIMEOUT_MS);
}

/** Never rejects, so that no failed cleanup keeps the user signed in. */
async function settleCleanups(cleanups: Promise<unknown>[]): Promise<void> {
  await Promise.all(cleanups.map((cleanup) => cleanup.catch(reportUnexpectedError)));
}

/** Removes what a session leaves outside the store. `useSessionSync` resets the store itself. */
export function clearDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    await settleCleanups([stopAndClearTracking(), dispatch(discardOutbox()), clearImageCaches()]);
    await flushStorage();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await settleCleanups([stopAndClearTracking(), dispatch(discardOutbox()), unregisterNotifier()]);
    await signOutOfFirebase();
    // Open screens can store data until the session has ended.
    await dispatch(clearDeviceData());
  };
}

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

/**
 * Works offline, and no failed cleanup keeps the user signed in. The slices and the query cache
 * are reset by `useSessionSync`, when Firebase reports the sign-out.
 */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    const cleanups = [stopAndClearTracking(), dispatch(discardOutbox()), unregisterNotifier()];
    await Promise.all(cleanups.map((cleanup) => cleanup.catch(reportUnexpectedError)));

    await signOutOfFirebase();
    await clearImageCaches().catch(reportUnexpectedError);
    await flushStorage();
  };
}

import { useEffect } from 'react';

import { clearDeviceData } from '../../store/account/signOut';
import { useAppStore } from '../../store/hooks';
import { useUserId } from '../useCurrentUser';

/** Clears the device when Firebase itself ends the session, as after a deletion on another phone. */
export function useSessionCleanup(): void {
  const store = useAppStore();
  const userId = useUserId();

  useEffect(
    () => () => {
      // The app also unmounts after a crash, when the session and its outbox must survive.
      const hasSessionEnded = store.getState().session.userId !== userId;
      if (hasSessionEnded) void store.dispatch(clearDeviceData());
    },
    [store, userId],
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToUserId } from '../services/auth';
import { useAppStore } from '../store/hooks';
import { sessionEnded, sessionStarted } from '../store/session';

/** Mirrors Firebase Auth into the store, and clears one user's data before the next one's loads. */
export function useSessionSync(): void {
  const store = useAppStore();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToUserId((userId) => {
        const previousUserId = store.getState().session.userId;
        if (userId === previousUserId) return;

        if (previousUserId) {
          store.dispatch(sessionEnded());
          queryClient.clear();
        }
        if (userId) store.dispatch(sessionStarted(userId));
      }),
    [store, queryClient],
  );
}

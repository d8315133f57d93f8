import { useEffect } from 'react';

import { subscribeToConnectivity, subscribeToForeground } from '../../services/connectivity';
import { reportUnexpectedError } from '../../services/crashReports';
import { outboxPhotos } from '../../services/outboxPhotos';
import { getServerTime } from '../../services/serverClock';
import { useAppStore } from '../../store/hooks';
import { startOutboxSender } from '../../store/outbox/sender';
import { createOutboxTransport } from '../../store/outbox/transport';
import { useUserId } from '../useCurrentUser';

/** Sends the outbox for as long as the user is signed in. */
export function useOutboxSender(): void {
  const store = useAppStore();
  const userId = useUserId();

  useEffect(() => {
    const sender = startOutboxSender({
      store,
      transport: createOutboxTransport(userId),
      photoStorage: outboxPhotos,
      getTime: getServerTime,
      reportError: reportUnexpectedError,
    });
    const unsubscribeFromConnectivity = subscribeToConnectivity(sender.retryNow);
    const unsubscribeFromForeground = subscribeToForeground(sender.retryNow);

    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      sender.stop();
    };
  }, [store, userId]);
}
